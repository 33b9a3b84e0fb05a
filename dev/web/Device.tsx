import { App } from '@quadlet/app/App';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createDeviceStore, onDeviceCommand } from './device-state';
import { DeviceSettingsDialog } from './DeviceSettingsDialog';
import type { HostSettings } from './host-settings';
import { createBrowserPorts } from './stand-ins/ports';

const NOTIFICATION_DURATION_MS = 10_000;

/** The app, with the parts of a phone's operating system that it meets. */
export function Device({ deviceName, settings }: { deviceName: string; settings: HostSettings }) {
  const [store] = useState(() => createDeviceStore(deviceName));
  const [ports] = useState(() => createBrowserPorts(deviceName, settings, store));
  const [app] = useState(() => <App serverUrl={settings.serverUrl} ports={ports} />);
  const { isSettingsOpen, notification } = useStore(store);

  useEffect(
    () =>
      onDeviceCommand((command) => {
        if (command.type === 'open-settings') store.setState({ isSettingsOpen: true });
        if (command.type === 'update-settings') store.setState(command.settings);
      }),
    [store],
  );

  useEffect(() => {
    const timer = setTimeout(
      () => store.setState({ notification: null }),
      NOTIFICATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [notification, store]);

  return (
    <>
      {app}
      {isSettingsOpen && <DeviceSettingsDialog store={store} />}
      {notification && (
        <button
          className="notification"
          aria-label={`Notification: ${notification.title}, ${notification.body}`}
          onClick={() => {
            store.setState({ notification: null });
            ports.push.openNotification(notification.link);
          }}
        >
          <strong>{notification.title}</strong>
          <span>{notification.body}</span>
        </button>
      )}
    </>
  );
}
