import type { Ports, PushGateway } from '@quadlet/app/ports';
import type { AppLink } from '@quadlet/core/links';
import type { PushNotification } from '@quadlet/core/notifications/notification';

const TOKEN_KEY = 'local-push-token';
const RECONNECT_DELAY_MS = 2000;

export interface LocalPushGateway extends PushGateway {
  /** Reports a tap on a notification to the app. */
  openNotification: (link: AppLink) => void;
}

interface LocalPushOptions extends Pick<Ports, 'storage' | 'createId'> {
  mailboxUrl: string;
  showNotification: (notification: PushNotification) => void;
}

/** Raises notifications while the app runs, from the mailbox's push relay in place of FCM. */
export function createLocalPushGateway({
  mailboxUrl,
  storage,
  createId,
  showNotification,
}: LocalPushOptions): LocalPushGateway {
  const linkHandlers = new Set<(link: AppLink) => void>();
  let tokenPromise: Promise<string> | undefined;
  let currentSocket: WebSocket | undefined;

  function connectToRelay(token: string): WebSocket {
    const socket = new WebSocket(`${mailboxUrl.replace(/^http/, 'ws')}/push/${token}`);
    currentSocket = socket;
    // The relay forwards the server's notification unchanged.
    socket.onmessage = ({ data }) => showNotification(JSON.parse(String(data)) as PushNotification);
    socket.onclose = () => {
      setTimeout(() => {
        if (currentSocket === socket) connectToRelay(token);
      }, RECONNECT_DELAY_MS);
    };
    return socket;
  }

  async function registerDevice(): Promise<string> {
    const token = (await storage.getItem(TOKEN_KEY)) ?? createId();
    await storage.setItem(TOKEN_KEY, token);
    const socket = connectToRelay(token);
    // The relay drops a push for a token that is registered before its socket is open.
    await new Promise((resolve) => {
      socket.onopen = resolve;
      socket.onerror = resolve;
    });
    return token;
  }

  return {
    getDeviceToken: () => (tokenPromise ??= registerDevice()),
    // A local token changes only through `deleteDeviceToken`.
    onDeviceTokenChanged: () => () => undefined,
    async deleteDeviceToken() {
      currentSocket?.close();
      currentSocket = undefined;
      tokenPromise = undefined;
      await storage.removeItem(TOKEN_KEY);
    },
    onNotificationOpened(handleLink) {
      linkHandlers.add(handleLink);
      return () => linkHandlers.delete(handleLink);
    },
    openNotification(link) {
      for (const handleLink of linkHandlers) handleLink(link);
    },
  };
}
