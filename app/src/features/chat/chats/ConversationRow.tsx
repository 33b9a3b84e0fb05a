import type { Conversation } from '@quadlet/core/chat/conversation';
import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Skeleton } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { createThemedStyles, maxFontScales, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { formatActivityTime } from '../format-time';
import { ListingThumbnail } from '../ListingThumbnail';
import { useShowConversation } from '../use-open-conversation';

const THUMBNAIL_SIZE = sizes.control + spacing.sm;
const AVATAR_SIZE = THUMBNAIL_SIZE / 2;

function getPreview({ lastMessage, otherUser }: Conversation): string {
  if (!lastMessage) return 'No messages yet';
  return lastMessage.senderId === otherUser.id ? lastMessage.text : `You: ${lastMessage.text}`;
}

export function ConversationRow({ conversation }: { conversation: Conversation }) {
  const styles = useStyles();
  const showConversation = useShowConversation();
  const { otherUser, listing, unreadCount, isMuted } = conversation;
  const isUnread = unreadCount > 0;
  const preview = getPreview(conversation);
  const time = formatActivityTime(conversation.lastActivityAt);
  const label = [
    otherUser.displayName,
    isUnread && `${unreadCount} unread`,
    isMuted && 'muted',
    listing.title,
    preview,
    time,
  ];

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => showConversation(conversation)}
      style={styles.row}
    >
      <View>
        <ListingThumbnail listing={listing} size={THUMBNAIL_SIZE} />
        <View style={styles.avatar}>
          <Avatar name={otherUser.displayName} size={AVATAR_SIZE} />
        </View>
      </View>
      <Column gap="none" isFlexible>
        <Row>
          <Text isStrong numberOfLines={1} style={styles.flexible}>
            {otherUser.displayName}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={maxFontScales.grid}
            color={isUnread ? 'accent' : 'textMuted'}
            isStrong={isUnread}
          >
            {time}
          </Text>
        </Row>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {listing.title}
        </Text>
        <Row>
          <Text variant="small" isStrong={isUnread} numberOfLines={1} style={styles.flexible}>
            {preview}
          </Text>
          {isMuted && <Icon icon={BellOff} color="textMuted" size={sizes.iconSmall} />}
          {isUnread && (
            <View style={styles.unreadCount}>
              <Text variant="caption" color="onAccent" isStrong isCentered>
                {unreadCount}
              </Text>
            </View>
          )}
        </Row>
      </Column>
    </Touchable>
  );
}

export function ConversationRowSkeleton() {
  return (
    <View style={useStyles().row}>
      <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius="md" />
      <Column gap="sm" isFlexible>
        <Skeleton width="40%" />
        <Skeleton width="85%" />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  avatar: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.round,
  },
  flexible: { flex: 1 },
  unreadCount: {
    justifyContent: 'center',
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
