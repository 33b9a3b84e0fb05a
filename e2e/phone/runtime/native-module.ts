/** Sends an event from a native module to JavaScript. */
export type EmitEvent = (eventName: string, payload: unknown) => void;

/** `NativeEventEmitter` requires these of every module that sends events. */
export const eventEmitterMethods = { addListener() {}, removeListeners() {} };

export function createConstantsModule(constants: object) {
  return { getConstants: () => constants };
}
