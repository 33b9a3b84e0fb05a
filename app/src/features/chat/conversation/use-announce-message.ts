import type { Message } from '@quadlet/core/chat/message';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak each new `message`. iOS has no live regions. */
export function useAnnounceMessage(senderName: string, message: Message | undefined): void {
  const isFocused = useIsFocused();
  const announcedIdRef = useRef(message?.id);
  useEffect(() => {
    if (!isFocused || !message || message.id === announcedIdRef.current) return;
    announcedIdRef.current = message.id;
    AccessibilityInfo.announceForAccessibility(`${senderName}: ${message.text}`);
  }, [isFocused, senderName, message]);
}
