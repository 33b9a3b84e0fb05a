import type { ImageProps, MapProps, ObservableValue, Ports } from '@quadlet/app/ports';
import type { AppLink } from '@quadlet/core/links';
import { createMemoryStorage } from '@quadlet/dev/testing/memory-storage';
import { randomUUID } from 'node:crypto';
import { View } from 'react-native';

export interface DeviceOptions {
  launchUrl?: string;
  /** The link of the notification that launches the app. */
  launchNotification?: AppLink;
}

const alwaysTrue: ObservableValue<boolean> = { getValue: () => true, subscribe: () => () => {} };

function StandInMap({ label, markers }: MapProps) {
  return (
    <View aria-label={label}>
      {markers?.map(({ id, content }) => (
        <View key={id}>{content}</View>
      ))}
    </View>
  );
}

function StandInImage({ label, style }: ImageProps) {
  return <View role="img" aria-label={label} style={style} />;
}

export function createTestDevice({ launchUrl, launchNotification }: DeviceOptions) {
  const linkHandlers = new Set<(link: AppLink) => void>();
  const deviceToken = randomUUID();

  const ports: Ports = {
    Map: StandInMap,
    Image: StandInImage,
    photoPicker: {
      pickPhotos: async () => ({ status: 'cancelled' }),
      getUploadBody: async (uri) => ({ uri }),
      deletePhoto: async () => {},
    },
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    isOnline: alwaysTrue,
    isForeground: alwaysTrue,
    links: {
      onUrlOpened(handleUrl) {
        if (launchUrl) handleUrl(launchUrl);
        return () => {};
      },
      openExternalUrl: async () => {},
    },
    permissions: {
      checkPermission: async () => 'granted',
      requestPermission: async () => 'granted',
      openSettings: async () => {},
    },
    push: {
      getDeviceToken: async () => deviceToken,
      deleteDeviceToken: async () => {},
      onDeviceTokenChanged: () => () => {},
      onNotificationOpened(handleLink) {
        linkHandlers.add(handleLink);
        if (launchNotification) handleLink(launchNotification);
        return () => linkHandlers.delete(handleLink);
      },
    },
    createId: randomUUID,
    getCurrentLocation: () => Promise.reject(new Error('The test device has no location')),
    shareLink: async () => {},
  };

  return {
    ports,
    openNotification: (link: AppLink) => linkHandlers.forEach((handleLink) => handleLink(link)),
  };
}
