import { Screen } from '../../ui/Screen';

// TODO: implement the screen.
export function VerifyEmailScreen() {
  return <Screen />;
}
