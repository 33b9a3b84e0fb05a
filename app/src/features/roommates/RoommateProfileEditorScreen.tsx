import { Screen } from '../../ui/Screen';

// TODO: implement the screen.
export function RoommateProfileEditorScreen() {
  return <Screen />;
}
