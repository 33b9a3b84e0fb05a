import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { sizes } from '../../../ui/theme';

const MAX_DISTANCE_TO_END = sizes.control;

/**
 * Keeps the list at its end as messages arrive and the keyboard opens, until the student scrolls
 * up. Each new `sendingId` returns it there. FlashList's own option misses a change of height.
 */
export function useThreadScroll<Item>(sendingId: string | undefined) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const previousOffsetRef = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [previousSendingId, setPreviousSendingId] = useState(sendingId);

  if (sendingId !== previousSendingId) {
    setPreviousSendingId(sendingId);
    if (sendingId) setIsAtEnd(true);
  }

  const keepScrollAtEnd = useCallback(() => {
    if (isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [isAtEnd]);
  useEffect(keepScrollAtEnd, [keepScrollAtEnd]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (distanceToEnd <= MAX_DISTANCE_TO_END) setIsAtEnd(true);
    else if (contentOffset.y < previousOffsetRef.current) setIsAtEnd(false);
    previousOffsetRef.current = contentOffset.y;
  }

  const listProps = {
    ref: listRef,
    onScroll: handleScroll,
    onLayout: keepScrollAtEnd,
    onContentSizeChange: keepScrollAtEnd,
  };
  return { listProps, isAtEnd, scrollToEnd: () => setIsAtEnd(true) };
}
