import type { Conversation } from '@quadlet/core/chat/conversation';
import { messageTextSchema, type MessageContent } from '@quadlet/core/chat/message';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';
import { ChipScroller } from '../../../ui/ChipScroller';
import { Field } from '../../../ui/form/Field';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { spacing } from '../../../ui/theme';
import { useToday } from '../../accounts/session';
import { useRequestPushPermission } from '../../notifications/use-request-push-permission';
import { useStay } from '../../search/use-stay';
import { useChatClient, useChatState } from '../chat-context';
import { ProposeViewingChip } from '../viewings/ProposeViewingChip';
import { InsertAddressChip } from './InsertAddressChip';
import { MessageInput } from './MessageInput';
import { suggestFirstMessage } from './suggest-first-message';
import { useCanSend } from './use-can-send';
import { useInputText } from './use-input-text';

/** Owns the text, so that a keystroke renders nothing outside it. */
export function Composer({ conversation }: { conversation: Conversation }) {
  const { id, role, listing, restriction, lastMessage } = conversation;
  const client = useChatClient();
  const canSend = useCanSend(conversation);
  const requestPushPermission = useRequestPushPermission();
  const suggestion = suggestFirstMessage(conversation, useStay(), useToday());
  const hasUnsentMessage = useChatState(({ outbox }) =>
    outbox.some((entry) => entry.conversationId === id),
  );
  const isFirstMessage = lastMessage === null && !hasUnsentMessage;
  const { text, setText, appendText } = useInputText(id, isFirstMessage ? suggestion : '');
  const { data: validText, error } = messageTextSchema.safeParse(text);
  const hasAddress = role === 'poster' && listing.isViewable && !listing.needsRoom;

  function sendContent(content: MessageContent) {
    client.sendMessage(id, content);
    requestPushPermission();
  }

  function sendText() {
    if (!validText) return;
    sendContent({ kind: 'text', text: validText });
    setText('');
  }

  return (
    <Field error={text.trim() ? error?.issues[0]?.message : undefined}>
      {restriction === null && (
        <ChipScroller style={styles.shortcuts}>
          <ProposeViewingChip canSend={canSend} onPropose={sendContent} />
          {hasAddress && <InsertAddressChip listingId={listing.id} onInsert={appendText} />}
        </ChipScroller>
      )}
      <Row style={styles.inputRow}>
        <MessageInput readOnly={restriction !== null} value={text} onChangeText={setText} />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="filled"
          isDisabled={!canSend || !validText}
          onPress={sendText}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  shortcuts: { marginTop: -spacing.sm, marginHorizontal: -spacing.lg },
  inputRow: { alignItems: 'flex-end' },
});
