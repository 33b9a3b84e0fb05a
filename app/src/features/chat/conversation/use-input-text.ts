import { useEffect, useState } from 'react';
import { useAccountStorage } from '../../../services';

/** The text of a conversation's input, which outlasts the screen and a restart. */
export function useInputText(conversationId: string, suggestion: string) {
  const storage = useAccountStorage();
  const storageKey = `chat-input/${conversationId}`;
  // Null until the student edits the text or a stored text is restored.
  const [editedText, setText] = useState<string | null>(null);

  useEffect(() => {
    void storage.getItem(storageKey).then((stored) => setText((current) => current ?? stored));
  }, [storage, storageKey]);

  useEffect(() => {
    if (editedText) void storage.setItem(storageKey, editedText);
    if (editedText === '') void storage.removeItem(storageKey);
  }, [storage, storageKey, editedText]);

  function appendText(addition: string): void {
    setText((current) => `${(current ?? suggestion).trimEnd()} ${addition}`.trimStart());
  }

  return { text: editedText ?? suggestion, setText, appendText };
}
