import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this fraction of its height from the end, the list follows new messages. */
export const END_THRESHOLD = 0.2;

/** Tracks whether the list shows its end, and scrolls there whenever `sendingId` is a new id. */
export function useThreadScroll<Item>(sendingId: string | undefined) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);

  useEffect(() => {
    if (sendingId) listRef.current?.scrollToEnd({ animated: false });
  }, [sendingId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsAtEnd(distanceToEnd <= layoutMeasurement.height * END_THRESHOLD);
  }

  const scrollToEnd = () => listRef.current?.scrollToEnd({ animated: false });

  return { listRef, isAtEnd, handleScroll, scrollToEnd };
}
