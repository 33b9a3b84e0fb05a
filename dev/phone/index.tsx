import { App } from '@quadlet/app/App';
import { devicePorts } from '@quadlet/app/native/device-ports';
import { setUpLocalNotifications } from '@quadlet/app/native/local-notifications';
import type { Ports } from '@quadlet/app/ports';
import { APP_NAME } from '@quadlet/core/links';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { createLocalPushGateway } from '../local-push-gateway';

/** The default `MAILBOX_PORT` of `npm run dev`. */
const MAILBOX_PORT = 8025;

const { showNotification, onNotificationOpened } = setUpLocalNotifications();

function createPorts(serverUrl: string): Ports {
  const localGateway = createLocalPushGateway({
    mailboxUrl: serverUrl.replace(/(:\d+)?$/, `:${MAILBOX_PORT}`),
    storage: devicePorts.storage,
    createId: devicePorts.createId,
    showNotification,
  });
  return { ...devicePorts, push: { ...localGateway, onNotificationOpened } };
}

/** The root of debug builds: the phone's real ports, with local push in place of Firebase. */
function DevRoot({ serverUrl }: { serverUrl: string }) {
  const [ports] = useState(() => createPorts(serverUrl));
  return <App serverUrl={serverUrl} ports={ports} />;
}

AppRegistry.registerComponent(APP_NAME, () => DevRoot);
