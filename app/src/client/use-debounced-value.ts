import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

/** Returns `value` once it has stopped changing. An object must keep its identity until it changes. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
