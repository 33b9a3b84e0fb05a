import { Button } from '../../ui/Button';
import { useSignOut } from './use-sign-out';

export function SignOutButton() {
  const signOut = useSignOut();
  return <Button label="Sign Out" variant="plain" onPress={signOut} />;
}
