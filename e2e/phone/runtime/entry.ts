import 'react-native/Libraries/Core/InitializeCore';
import { createApiClient } from '@quadlet/app/client/api-client';
import { createChatClient } from '@quadlet/app/features/chat/client/chat-client';
import { putFile } from '@quadlet/app/features/photos/put-file';
import { photoPicker } from '@quadlet/app/native/photo-picker';
import { createId } from '@quadlet/app/native/random-id';

/** The app's own code, bundled by Metro over React Native's `fetch`, `URL` and `WebSocket`. */
const bundledApp = { createApiClient, createChatClient, createId, photoPicker, putFile, WebSocket };
export type BundledApp = typeof bundledApp;

Object.assign(globalThis, { bundledApp });
