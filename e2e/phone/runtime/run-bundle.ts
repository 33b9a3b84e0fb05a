import { readFile } from 'node:fs/promises';
import { createContext, runInContext, type Context } from 'node:vm';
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
 * Runs a Metro bundle in a context that has none of Node's globals, and returns its global object.
 * Stand-ins replace only native modules, so all of React Native's JavaScript is real.
 */
export async function runBundle(bundlePath: string, libraryModules: object): Promise<Context> {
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
    __nativeComponentRegistry__hasComponent: () => true,
    HermesInternal: { hasPromise: () => true },
    nativeModuleProxy: {
      ...coreModules,
      ...createNetworkingModules(emitEvent),
      ...libraryModules,
      WebSocketModule: createWebSocketModule(emitEvent),
    },
  });
  runInContext(await readFile(bundlePath, 'utf8'), context, { filename: bundlePath });
  return context;
}
