import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useDialogs } from '../../../ui/DialogProvider';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { sizes, spacing } from '../../../ui/theme';
import { useShowToast } from '../../../ui/ToastProvider';
import { Touchable } from '../../../ui/Touchable';
import { useChatClient } from '../chat-context';
import type { OutboxEntry } from '../client/chat-state';
import { Bubble } from './Bubble';

const viewingActionLabels = {
  propose_viewing: 'Proposing a viewing',
  accept_viewing: 'Accepting the viewing',
  decline_viewing: 'Declining the viewing',
  cancel_viewing: 'Cancelling the viewing',
};

interface OutboxRowProps {
  entry: OutboxEntry;
  canSend: boolean;
}

export const OutboxRow = memo(function OutboxRow({ entry, canSend }: OutboxRowProps) {
  const client = useChatClient();
  const showToast = useShowToast();
  const { askToConfirm } = useDialogs();
  const { id, content, status } = entry;
  const text = content.kind === 'text' ? content.text : viewingActionLabels[content.kind];
  const bubble = <Bubble text={text} isOwn isFirstInGroup hasLinks={false} />;

  function retryMessage() {
    if (canSend) client.retryMessage(id);
    else showToast("This can't be sent right now");
  }

  async function confirmAndDiscardMessage() {
    const isConfirmed = await askToConfirm({
      title: 'Delete this unsent message?',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) client.discardMessage(id);
  }

  if (status !== 'failed') {
    return (
      <Column style={[styles.row, styles.message]}>
        {bubble}
        <Text variant="caption" color="textMuted">
          Sending
        </Text>
      </Column>
    );
  }
  return (
    <Row style={styles.row}>
      <IconButton
        icon={Trash}
        color="textMuted"
        label="Delete unsent message"
        onPress={() => void confirmAndDiscardMessage()}
      />
      <Touchable onPress={retryMessage} style={[styles.message, styles.retryTarget]}>
        {bubble}
        <Row gap="xs">
          <Icon icon={CircleAlert} color="danger" size={sizes.iconSmall} />
          <Text variant="caption" color="danger" isStrong>
            Failed to send. Tap to retry
          </Text>
        </Row>
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  message: { alignItems: 'flex-end', gap: spacing.xs },
  retryTarget: { flex: 1 },
});
