import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(handleChange: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', handleChange);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', handleChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

export function useIsKeyboardVisible(): boolean {
  return useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
}
