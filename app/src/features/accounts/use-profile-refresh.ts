// TODO: implement the hook.
export function useProfileRefresh(): void {}
