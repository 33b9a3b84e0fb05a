import type { PropsWithChildren } from 'react';

// TODO: implement the provider.
export function SearchProvider({ children }: PropsWithChildren) {
  return children;
}
