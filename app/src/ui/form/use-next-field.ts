import { useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Returns a ref for a field, and the props that make the previous field's return key focus it. */
export function useNextField() {
  const fieldRef = useRef<TextInput>(null);
  const previousFieldProps: TextInputProps = {
    enterKeyHint: 'next',
    // Keeps the keyboard open while the focus moves.
    submitBehavior: 'submit',
    onSubmitEditing: () => fieldRef.current?.focus(),
  };
  return [fieldRef, previousFieldProps] as const;
}
