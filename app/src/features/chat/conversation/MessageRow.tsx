import type { Message } from '@quadlet/core/chat/message';
import type { Viewing } from '@quadlet/core/chat/viewing';
import { viewingTitles } from '@quadlet/core/chat/viewing-text';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { MessageWarning } from '../../safety/MessageWarning';
import { formatClockTime, formatDay } from '../format-time';
import { ViewingCard } from '../viewings/ViewingCard';
import { Bubble } from './Bubble';
import type { MessageLayout } from './message-layout';

interface MessageRowProps extends MessageLayout {
  message: Message;
  isOwn: boolean;
  isViewingCard: boolean;
  receipt: 'Sent' | 'Read' | undefined;
  canSend: boolean;
  onReport: ((messageId: string) => void) | undefined;
}

/** For a message whose viewing has a newer card, which shows the times that still apply. */
const summarizeViewing = ({ mode, status }: Viewing) => `${viewingTitles[mode]} ${status}`;

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, isOwn, receipt, onReport } = props;
  const { id, conversationId, text, viewing, sentAt } = message;
  const time = formatClockTime(sentAt);
  return (
    <Column gap="xs" style={[styles.row, props.isLastInGroup && styles.groupEnd]}>
      {props.isFirstOfDay && (
        <Text variant="caption" color="textMuted" isStrong isCentered style={styles.day}>
          {formatDay(sentAt)}
        </Text>
      )}
      <Row gap="xs" style={isOwn && styles.ownContent}>
        {viewing && props.isViewingCard ? (
          <ViewingCard conversationId={conversationId} viewing={viewing} canSend={props.canSend} />
        ) : (
          <Bubble
            text={viewing ? summarizeViewing(viewing) : text}
            isOwn={isOwn}
            isFirstInGroup={props.isFirstInGroup}
          />
        )}
        {onReport && !isOwn && (
          <IconButton
            icon={Flag}
            color="danger"
            label="Report this message"
            onPress={() => onReport(id)}
          />
        )}
      </Row>
      {!isOwn && !viewing && <MessageWarning message={message} />}
      {props.isLastInGroup && (
        <Text variant="caption" color="textMuted" style={isOwn && styles.ownCaption}>
          {receipt ? `${time} · ${receipt}` : time}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  groupEnd: { paddingBottom: spacing.md },
  day: { paddingVertical: spacing.md },
  ownContent: { justifyContent: 'flex-end' },
  ownCaption: { textAlign: 'right' },
});
