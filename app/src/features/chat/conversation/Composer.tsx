import type { Conversation } from '@quadlet/core/chat/conversation';
import { messageTextSchema, type MessageContent } from '@quadlet/core/chat/message';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { TextInput } from 'react-native';
import { Field } from '../../../ui/form/Field';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  typography,
  useColors,
} from '../../../ui/theme';
import { useToday } from '../../accounts/session';
import { useRequestPushPermission } from '../../notifications/use-request-push-permission';
import { useStay } from '../../search/use-stay';
import { useChatClient } from '../chat-context';
import { ProposeViewingButton } from '../viewings/ProposeViewingButton';
import { InsertAddressButton } from './InsertAddressButton';
import { suggestFirstMessage } from './suggest-first-message';
import { useCanSend } from './use-can-send';
import { useInputText } from './use-input-text';

const BORDER_WIDTH = 1;
const MAX_EXTRA_LINES = 4;

/** Owns the text, so that a keystroke renders nothing outside it. */
export function Composer({ conversation }: { conversation: Conversation }) {
  const { id, role, listing, restriction, lastMessage } = conversation;
  const styles = useStyles();
  const colors = useColors();
  const client = useChatClient();
  const canSend = useCanSend(conversation);
  const requestPushPermission = useRequestPushPermission();
  const suggestion = suggestFirstMessage(conversation, useStay(), useToday());
  const { text, setText, appendText } = useInputText(id, lastMessage ? '' : suggestion);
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
      <Row gap="none" style={styles.row}>
        <ProposeViewingButton isDisabled={!canSend} onPropose={sendContent} />
        {hasAddress && (
          <InsertAddressButton listingId={listing.id} isDisabled={!canSend} onInsert={appendText} />
        )}
        <TextInput
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textMuted}
          multiline
          readOnly={restriction !== null}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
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

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-end', marginLeft: -spacing.md },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: sizes.touchTarget + MAX_EXTRA_LINES * typography.body.lineHeight,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2 - BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.borderStrong,
    borderRadius: radii.xl,
    backgroundColor: colors.surface,
    color: colors.text,
    ...typography.body,
  },
}));
