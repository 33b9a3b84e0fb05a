import type { PropsWithChildren } from 'react';

// TODO: implement the provider.
export function ChatProvider({ children }: PropsWithChildren) {
  return children;
}
