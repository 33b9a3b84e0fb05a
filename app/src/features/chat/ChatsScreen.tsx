import { Screen } from '../../ui/Screen';

// TODO: implement the screen.
export function ChatsScreen() {
  return <Screen />;
}
