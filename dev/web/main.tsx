import { createRoot } from 'react-dom/client';
import { Device } from './Device';
import { claimDeviceName } from './device-name';
import { HOST_SETTINGS_PATH, hostSettingsSchema } from './host-settings';
import { Workbench } from './Workbench';

const MIN_WORKBENCH_WIDTH = 800;

const settings = hostSettingsSchema.parse(await (await fetch(HOST_SETTINGS_PATH)).json());
const deviceName = await claimDeviceName();
// The workbench shows this same page in a phone-sized frame, where it renders the device.
const Host = innerWidth >= MIN_WORKBENCH_WIDTH ? Workbench : Device;

const container = document.getElementById('root');
if (container) createRoot(container).render(<Host deviceName={deviceName} settings={settings} />);
