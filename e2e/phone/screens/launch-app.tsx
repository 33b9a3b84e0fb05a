import { App } from '@quadlet/app/App';
import type { Session } from '@quadlet/core/accounts/profile';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { WebSocket } from 'ws';
import { createTestDevice, type DeviceOptions } from './test-device';

const frame = { x: 0, y: 0, width: 390, height: 844 };
const insets = { top: 47, right: 0, bottom: 34, left: 0 };

configure({ asyncUtilTimeout: 30_000 });
// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });
// The preset's `measureLayout` never answers, and FlashList renders no row without a size.
jest
  .mocked(View.prototype.measureLayout)
  .mockImplementation((_ancestor, reportLayout) =>
    reportLayout(frame.x, frame.y, frame.width, frame.height),
  );

interface LaunchOptions extends DeviceOptions {
  /** The stored session. Without one the app starts signed out. */
  session?: Session;
}

export async function launchApp(serverUrl: string, { session, ...deviceOptions }: LaunchOptions) {
  // Responses from the real server arrive at any time, so not every update can be inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const device = createTestDevice(deviceOptions);
  if (session) await device.ports.secureStorage.setItem('session', JSON.stringify(session));
  render(<App serverUrl={serverUrl} ports={device.ports} />);
  // SafeAreaProvider renders its children once its native view has reported the insets.
  fireEvent(screen.root, 'insetsChange', { nativeEvent: { frame, insets } });
  return device;
}

export async function pressControl(name: string | RegExp) {
  fireEvent.press(await screen.findByRole(/^(button|link|tab)$/, { name }));
}

export async function confirmDialog(confirmLabel: string) {
  await screen.findByRole('button', { name: 'Cancel' });
  await pressControl(confirmLabel);
}

/** A browser renders a string outside a `Text` component. A phone does not. */
export function findStringsOutsideText(): string[] {
  return screen.root
    .findAll(({ type }: { type: unknown }) => typeof type === 'string' && String(type) !== 'Text')
    .flatMap(({ children }: { children: unknown[] }) =>
      children.filter((child) => typeof child === 'string'),
    );
}
