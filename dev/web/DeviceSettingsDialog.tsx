import { useStore } from 'zustand';
import type { DeviceStore } from './device-state';

const toggles = [
  { name: 'isAirplaneMode', label: 'Airplane mode' },
  { name: 'isInBackground', label: 'App in the background' },
] as const;

const permissions = [
  { name: 'notifications', label: 'Allow notifications' },
  { name: 'photos', label: 'Allow photos' },
  { name: 'location', label: 'Allow location' },
] as const;

const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** Stands in for the phone's Settings app. */
export function DeviceSettingsDialog({ store }: { store: DeviceStore }) {
  const state = useStore(store);
  return (
    <dialog
      ref={showModal}
      className="device-settings"
      aria-label="Device settings"
      onClose={() => store.setState({ isSettingsOpen: false })}
    >
      <form method="dialog">
        <h2>Device settings</h2>
        {toggles.map(({ name, label }) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={state[name]}
              onChange={({ target }) => store.setState({ [name]: target.checked })}
            />
          </label>
        ))}
        {permissions.map(({ name, label }) => (
          <label key={name}>
            {label}
            <input
              type="checkbox"
              checked={state[name] !== 'denied'}
              onChange={({ target }) =>
                store.setState({ [name]: target.checked ? 'granted' : 'denied' })
              }
            />
          </label>
        ))}
        <button>Done</button>
      </form>
    </dialog>
  );
}
