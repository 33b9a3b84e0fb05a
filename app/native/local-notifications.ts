import type { AppLink } from '@quadlet/core/links';
import {
  buildPushData,
  parsePushData,
  type PushNotification,
} from '@quadlet/core/notifications/notification';
import { lightColors } from '@quadlet/core/palette';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType, type Event } from 'react-native-notify-kit';
import firebaseConfig from '../firebase.json';
import type { PushGateway } from '../src/ports';

/** Firebase posts to the same channel while the app is in the background. */
const CHANNEL_ID = firebaseConfig['react-native'].messaging_android_notification_channel_id;

interface LocalNotifications extends Pick<PushGateway, 'onNotificationOpened'> {
  showNotification: (notification: PushNotification) => void;
}

/** On Android the library renders a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function showNotification({ title, body, link }: PushNotification): void {
  void notifee.displayNotification({
    id: link.id,
    title: escapeText(title),
    body: escapeText(body),
    data: buildPushData(link),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightColors.accent,
      pressAction: { id: 'default' },
    },
  });
}

/** Notifications that the running app raises itself. Call once, while the entry file loads. */
export function setUpLocalNotifications(): LocalNotifications {
  const linkHandlers = new Set<(link: AppLink) => void>();

  function openNotification(data: unknown): void {
    const link = parsePushData(data);
    if (link) for (const handleLink of linkHandlers) handleLink(link);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) openNotification(detail.notification?.data);
  }

  void notifee.createChannel({
    id: CHANNEL_ID,
    name: 'Messages and alerts',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });

  return {
    showNotification,
    onNotificationOpened(handleLink) {
      linkHandlers.add(handleLink);
      void notifee
        .getInitialNotification()
        .then((initial) => openNotification(initial?.notification.data));
      return () => linkHandlers.delete(handleLink);
    },
  };
}
