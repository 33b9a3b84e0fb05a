import { Screen } from '../../../ui/Screen';

// TODO: implement the screen.
export function MapScreen() {
  return <Screen />;
}
