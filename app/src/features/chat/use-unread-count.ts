// TODO: implement the hook.
export function useUnreadCount(): number {
  return 0;
}
