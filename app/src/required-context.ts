import { createContext, use, type Context } from 'react';

/** Creates a context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(RequiredContext);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
