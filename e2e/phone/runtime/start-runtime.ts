import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { buildBundle } from '../support/build-tools';
import type { BundledApp } from './entry';
import { createLibraryModules, type DeviceState } from './library-modules';
import { createConstantsModule, type EmitEvent } from './native-module';
import { createNetworkingModules } from './networking-modules';
import { createWebSocketModule } from './websocket-module';

const display = { width: 390, height: 844, scale: 3, fontScale: 1 };

const coreModules = {
  DeviceInfo: createConstantsModule({ Dimensions: { window: display, screen: display } }),
  PlatformConstants: createConstantsModule({ osVersion: '18.0', systemName: 'iOS' }),
  SourceCode: createConstantsModule({ scriptURL: null }),
  NativeMicrotasksCxx: { queueMicrotask },
  NativeReactNativeFeatureFlagsCxx: {},
  ExceptionsManager: {
    reportException({ message }: { message: string }) {
      throw new Error(`The bundle reported an exception: ${message}`);
    },
  },
};

/**
 * Bundles entry.ts for iOS and runs it in a context that has none of Node's globals. Stand-ins
 * replace only native modules, so all of React Native's JavaScript is real.
 */
export async function startRuntime(
  outputDirectory: string,
  device: DeviceState,
): Promise<BundledApp> {
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  await buildBundle('ios', path.join(__dirname, 'entry.ts'), bundlePath);

  const emitEvent: EmitEvent = (eventName, payload) =>
    context.__rctDeviceEventEmitter.emit(eventName, payload);
  const context = createContext({
    // Hermes and React Native's C++ provide these.
    TextEncoder,
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    HermesInternal: { hasPromise: () => true },
    nativeModuleProxy: {
      ...coreModules,
      ...createNetworkingModules(emitEvent),
      ...createLibraryModules(device),
      WebSocketModule: createWebSocketModule(emitEvent),
    },
  });
  runInContext(await readFile(bundlePath, 'utf8'), context, { filename: bundlePath });
  return context.bundledApp;
}
