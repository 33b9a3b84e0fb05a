// TODO: implement the hook.
export function usePushRegistration(): void {}
