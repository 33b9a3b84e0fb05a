import type { BoundingBox, Point } from '@quadlet/core/geo';
import type { AppLink } from '@quadlet/core/links';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

type Unsubscribe = () => void;

/** A device state that changes over time, in the shape that `useSyncExternalStore` takes. */
export interface ObservableValue<Value> {
  getValue: () => Value;
  subscribe: (handleChange: () => void) => Unsubscribe;
}

export interface MapMarker {
  id: string;
  point: Point;
  /** Read by screen readers. */
  label: string;
  /** Centered on `point`. */
  content: ReactNode;
  zIndex?: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void;
}

export interface MapCircle {
  id: string;
  center: Point;
  radiusMeters: number;
  strokeColor: string;
  fillColor?: string;
}

export interface MapHandle {
  showBounds: (bounds: BoundingBox) => void;
}

/** The map fills its parent. */
export interface MapProps {
  ref?: Ref<MapHandle>;
  label: string;
  initialBounds: BoundingBox;
  markers?: MapMarker[];
  circles?: MapCircle[];
  /** A static map ignores gestures, so the screen around it scrolls. */
  isStatic?: boolean;
  /** Called after the first layout and after each pan or zoom. */
  onBoundsChange?: (bounds: BoundingBox) => void;
  onPress?: (point: Point) => void;
}

export interface ImageProps {
  /** An http URL, or the `uri` of a picked photo. */
  uri: string;
  blurhash?: string;
  /** Omitted for a decorative image. */
  label?: string;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

export interface PickPhotosOptions {
  source: 'library' | 'camera';
  /** A hint: some pickers return more. */
  maxCount: number;
  maxSidePixels: number;
  jpegQuality: number;
}

export type PickPhotosResult =
  /** Each URI stays readable across restarts, until `deletePhoto`. */
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' | 'denied' }
  | { status: 'failed'; message: string };

export interface PhotoPicker {
  pickPhotos: (options: PickPhotosOptions) => Promise<PickPhotosResult>;
  /** Returns what this platform's `XMLHttpRequest.send` takes for the photo. */
  getUploadBody: (uri: string) => Promise<Blob | { uri: string }>;
  deletePhoto: (uri: string) => Promise<void>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface DeviceStorage extends KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
}

export type PermissionName = 'notifications' | 'location';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}

export interface Links {
  /** Also reports the URL that launched the app. */
  onUrlOpened: (handleUrl: (url: string) => void) => Unsubscribe;
  openExternalUrl: (url: string) => Promise<void>;
}

export interface PushGateway {
  /** Returns null when this build or device cannot receive push. */
  getDeviceToken: () => Promise<string | null>;
  onDeviceTokenChanged: (handleToken: (token: string) => void) => Unsubscribe;
  /** Also reports the notification that launched the app. */
  onNotificationOpened: (handleLink: (link: AppLink) => void) => Unsubscribe;
  /** Invalidates the token, so that nothing arrives for an account that signed out offline. */
  deleteDeviceToken: () => Promise<void>;
}

/** Everything that the app needs from the device. An entry file hands in the implementations. */
export interface Ports {
  Map: ComponentType<MapProps>;
  Image: ComponentType<ImageProps>;
  photoPicker: PhotoPicker;
  storage: DeviceStorage;
  secureStorage: KeyValueStorage;
  isOnline: ObservableValue<boolean>;
  isForeground: ObservableValue<boolean>;
  links: Links;
  permissions: Permissions;
  push: PushGateway;
  /** Returns a new UUID that cannot be guessed. */
  createId: () => string;
  /** Needs the location permission. Rejects when the device has no fix. */
  getCurrentLocation: () => Promise<Point>;
  shareLink: (link: { title: string; url: string }) => Promise<void>;
}
