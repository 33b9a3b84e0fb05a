import 'react-native/Libraries/Core/InitializeCore';
import { createApiClient } from '@quadlet/app/client/api-client';
import { createChatClient } from '@quadlet/app/features/chat/client/chat-client';
import { putFile } from '@quadlet/app/features/photos/put-file';
import { links } from '@quadlet/app/native/links';
import { permissions } from '@quadlet/app/native/permissions';
import { photoPicker } from '@quadlet/app/native/photo-picker';
import { createId } from '@quadlet/app/native/create-id';
import { secureStorage } from '@quadlet/app/native/storage';

/** The app's own code, bundled by Metro over React Native's `fetch`, `URL` and `WebSocket`. */
const bundledApp = {
  createApiClient,
  createChatClient,
  createId,
  links,
  permissions,
  photoPicker,
  putFile,
  secureStorage,
  WebSocket,
};
export type BundledApp = typeof bundledApp;

Object.assign(globalThis, { bundledApp });
