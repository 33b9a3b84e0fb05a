import {
  getViewingTimes,
  isViewingOpen,
  type Viewing,
  type ViewingAnswer,
} from '@quadlet/core/chat/viewing';
import { formatViewingTime, viewingTitles } from '@quadlet/core/chat/viewing-text';
import dayjs from 'dayjs';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useDialogs } from '../../../ui/DialogProvider';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing, type Tone } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useCampus, useProfile } from '../../accounts/session';
import { useChatClient, useChatState } from '../chat-context';
import { ViewingTime } from './ViewingTime';

const statusBadges: Record<Viewing['status'] | 'expired', { label: string; tone: Tone }> = {
  proposed: { label: 'Proposed', tone: 'warning' },
  accepted: { label: 'Confirmed', tone: 'accent' },
  expired: { label: 'Expired', tone: 'neutral' },
  declined: { label: 'Declined', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

interface ViewingCardProps {
  conversationId: string;
  viewing: Viewing;
  canSend: boolean;
}

const isUpcoming = (time: string) => dayjs().isBefore(time);

export function ViewingCard({ conversationId, viewing, canSend }: ViewingCardProps) {
  const { id: viewingId, mode, status, proposerId } = viewing;
  const styles = useStyles();
  const client = useChatClient();
  const { timeZone } = useCampus();
  const { askToConfirm } = useDialogs();
  const isInvitee = useProfile().uid !== proposerId;
  const isAnswering = useChatState(({ outbox }) =>
    outbox.some(({ content }) => 'viewingId' in content && content.viewingId === viewingId),
  );
  const times = getViewingTimes(viewing);
  const isActionable = isViewingOpen(viewing) && times.some(isUpcoming);
  const needsMyAnswer = isActionable && isInvitee && status === 'proposed';
  const isExpired = status === 'proposed' && !isActionable;
  const isDisabled = !canSend || isAnswering;

  const sendAnswer = (answer: ViewingAnswer) => client.sendMessage(conversationId, answer);

  async function confirmAndCancelViewing() {
    const isConfirmed = await askToConfirm({
      title: 'Cancel this viewing?',
      confirmLabel: 'Cancel viewing',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) sendAnswer({ kind: 'cancel_viewing', viewingId });
  }

  return (
    <View style={styles.container}>
      <Card>
        <Row isSpread isWrapping>
          <Row style={styles.title}>
            <Icon icon={mode === 'video' ? Video : DoorOpen} color="accent" />
            <Text isStrong>{viewingTitles[mode]}</Text>
          </Row>
          <Badge {...statusBadges[isExpired ? 'expired' : status]} />
        </Row>
        {times.map((time) => (
          <Row key={time} isSpread isWrapping>
            <ViewingTime time={time} isClosed={!isViewingOpen(viewing)} />
            {needsMyAnswer && (
              <Touchable
                aria-label={`Accept ${formatViewingTime(time, timeZone)}`}
                disabled={isDisabled || !isUpcoming(time)}
                onPress={() => sendAnswer({ kind: 'accept_viewing', viewingId, time })}
                style={styles.acceptButton}
              >
                <Text variant="small" color="accent" isStrong>
                  Accept
                </Text>
              </Touchable>
            )}
          </Row>
        ))}
        {needsMyAnswer && (
          <Button
            label="Decline"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => sendAnswer({ kind: 'decline_viewing', viewingId })}
          />
        )}
        {isActionable && !needsMyAnswer && (
          <Button
            label="Cancel viewing"
            variant="secondary"
            isDisabled={isDisabled}
            onPress={() => void confirmAndCancelViewing()}
          />
        )}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { width: '90%', flexShrink: 1 },
  title: { flexShrink: 1 },
  acceptButton: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
}));
