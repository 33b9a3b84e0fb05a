import { Screen } from '../../ui/Screen';

// TODO: implement the screen.
export function SignUpScreen() {
  return <Screen />;
}
