import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../DialogProvider';

/** Asks before a screen with changes is left. Returns a function that leaves without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const { askToConfirm } = useDialogs();
  const isLeavingRef = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    if (isLeavingRef.current) return true;
    return askToConfirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return () => {
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
