import type { Links, ObservableValue, Permissions, Ports } from '@quadlet/app/ports';
import type { Point } from '@quadlet/core/geo';
import { createLocalPushGateway, type LocalPushGateway } from '../../local-push-gateway';
import { onDeviceCommand, type DeviceStore } from '../device-state';
import type { HostSettings } from '../host-settings';
import { BrowserImage } from './BrowserImage';
import { createLeafletMap } from './LeafletMap';
import { createPhotoPicker } from './photo-picker';
import { createStorage } from './storage';

function observeValue(
  store: DeviceStore,
  eventNames: string[],
  getValue: () => boolean,
): ObservableValue<boolean> {
  return {
    getValue,
    subscribe(handleChange) {
      const unsubscribeFromStore = store.subscribe(handleChange);
      for (const name of eventNames) addEventListener(name, handleChange);
      return () => {
        unsubscribeFromStore();
        for (const name of eventNames) removeEventListener(name, handleChange);
      };
    },
  };
}

function createPermissions(store: DeviceStore): Permissions {
  return {
    checkPermission: (name) => Promise.resolve(store.getState()[name]),
    requestPermission(name) {
      if (store.getState()[name] === 'undetermined') store.setState({ [name]: 'granted' });
      return Promise.resolve(store.getState()[name]);
    },
    openSettings() {
      store.setState({ isSettingsOpen: true });
      return Promise.resolve();
    },
  };
}

const links: Links = {
  onUrlOpened(handleUrl) {
    // `?link=` stands in for a link that launches the app.
    const launchUrl = new URLSearchParams(location.search).get('link');
    if (launchUrl) handleUrl(launchUrl);
    return onDeviceCommand((command) => {
      if (command.type === 'open-url') handleUrl(command.url);
    });
  },
  openExternalUrl(url) {
    open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
};

function getCurrentLocation(): Promise<Point> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      reject,
    );
  });
}

export function createBrowserPorts(
  deviceName: string,
  { mailboxUrl, mapTilesUrl }: HostSettings,
  store: DeviceStore,
): Ports & { push: LocalPushGateway } {
  const storage = createStorage(`${deviceName}/storage`);
  const createId = () => crypto.randomUUID();
  return {
    Map: createLeafletMap(mapTilesUrl),
    Image: BrowserImage,
    photoPicker: createPhotoPicker(store),
    storage,
    secureStorage: createStorage(`${deviceName}/secure-storage`),
    isOnline: observeValue(
      store,
      ['online', 'offline'],
      () => navigator.onLine && !store.getState().isAirplaneMode,
    ),
    isForeground: observeValue(
      store,
      ['visibilitychange'],
      () => !document.hidden && !store.getState().isInBackground,
    ),
    links,
    permissions: createPermissions(store),
    push: createLocalPushGateway({
      mailboxUrl,
      storage,
      createId,
      showNotification(notification) {
        const { notifications, isAirplaneMode } = store.getState();
        if (notifications === 'granted' && !isAirplaneMode) store.setState({ notification });
      },
    }),
    createId,
    getCurrentLocation,
    shareLink({ title, url }) {
      prompt(`Share "${title}"`, url);
      return Promise.resolve();
    },
  };
}
