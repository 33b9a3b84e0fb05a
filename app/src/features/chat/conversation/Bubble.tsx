import { View } from 'react-native';
import { Text } from '../../../ui/Text';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { LinkedText } from './LinkedText';

const JOINED_CORNER_RADIUS = radii.sm / 2;

interface BubbleProps {
  text: string;
  isOwn: boolean;
  isFirstInGroup: boolean;
  /** False where the bubble is itself inside a pressable. */
  hasLinks?: boolean;
}

export function Bubble({ text, isOwn, isFirstInGroup, hasLinks = true }: BubbleProps) {
  const styles = useStyles();
  const color = isOwn ? 'onAccent' : 'text';
  const joinedStyle = isOwn ? styles.ownJoined : styles.incomingJoined;
  return (
    <View
      style={[styles.bubble, isOwn ? styles.own : styles.incoming, !isFirstInGroup && joinedStyle]}
    >
      {hasLinks ? (
        <LinkedText
          text={text}
          color={color}
          accessibilityHint={isOwn ? 'Your message' : 'Their message'}
        />
      ) : (
        <Text color={color}>{text}</Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  own: { borderBottomRightRadius: JOINED_CORNER_RADIUS, backgroundColor: colors.accent },
  incoming: { borderBottomLeftRadius: JOINED_CORNER_RADIUS, backgroundColor: colors.surfaceMuted },
  ownJoined: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  incomingJoined: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
}));
