import { parsePushData } from '@quadlet/core/notifications/notification';
import { getApps } from '@react-native-firebase/app';
import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  isSupported,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import { Platform } from 'react-native';
import type { PushGateway } from '../src/ports';
import { setUpLocalNotifications } from './local-notifications';

const disabledGateway: PushGateway = {
  getDeviceToken: () => Promise.resolve(null),
  deleteDeviceToken: () => Promise.resolve(),
  onDeviceTokenChanged: () => () => undefined,
  onNotificationOpened: () => () => undefined,
};

/** Call once, while the entry file loads. A build without Firebase's files has push disabled. */
export function createFirebasePushGateway(): PushGateway {
  if (getApps().length === 0) return disabledGateway;
  const messaging = getMessaging();

  // Android shows nothing while the app is in the foreground. iOS does, as firebase.json tells it.
  const localNotifications = Platform.OS === 'android' ? setUpLocalNotifications() : undefined;
  onMessage(messaging, ({ notification, data }) => {
    const { title = '', body = '' } = notification ?? {};
    const link = parsePushData(data);
    if (link) localNotifications?.showNotification({ title, body, link });
  });
  // The system shows a background message itself, but Firebase warns unless there is a handler.
  setBackgroundMessageHandler(messaging, () => Promise.resolve());

  return {
    getDeviceToken: async () => ((await isSupported(messaging)) ? getToken(messaging) : null),
    deleteDeviceToken: () => deleteToken(messaging),
    onDeviceTokenChanged: (handleToken) => onTokenRefresh(messaging, handleToken),
    onNotificationOpened(handleLink) {
      function openMessage(message: RemoteMessage | null): void {
        const link = parsePushData(message?.data);
        if (link) handleLink(link);
      }
      void getInitialNotification(messaging).then(openMessage);
      const unsubscribeFromRemote = onNotificationOpenedApp(messaging, openMessage);
      const unsubscribeFromLocal = localNotifications?.onNotificationOpened(handleLink);
      return () => {
        unsubscribeFromRemote();
        unsubscribeFromLocal?.();
      };
    },
  };
}
