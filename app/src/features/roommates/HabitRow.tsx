import type { FitNote } from '@quadlet/core/roommates/fit';
import {
  answerDefinitions,
  habitLabels,
  type Habit,
  type HabitAnswer,
} from '@quadlet/core/roommates/habits';
import type { LucideIcon } from 'lucide-react-native';
import Cigarette from 'lucide-react-native/icons/cigarette';
import Moon from 'lucide-react-native/icons/moon';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { spacing, type Tone } from '../../ui/theme';

const habitIcons: Record<Habit, LucideIcon> = {
  sleep: Moon,
  tidiness: Sparkles,
  noise: Volume2,
  guests: UsersRound,
  smoking: Cigarette,
  pets: PawPrint,
};

const outcomeBadges: Record<FitNote['outcome'], { label: string; tone: Tone }> = {
  shared: { label: 'Like you', tone: 'accent' },
  different: { label: 'Different', tone: 'neutral' },
  deal_breaker: { label: 'Clash', tone: 'warning' },
};

interface HabitRowProps {
  habit: Habit;
  answer: HabitAnswer;
  isDealBreaker: boolean;
  outcome: FitNote['outcome'] | undefined;
}

export function HabitRow({ habit, answer, isDealBreaker, outcome }: HabitRowProps) {
  const { label, conflict } = answerDefinitions[answer];
  return (
    <Row gap="md" style={styles.row}>
      <Icon icon={habitIcons[habit]} color="textMuted" />
      <Row isFlexible isSpread isWrapping>
        <Column gap="none" style={styles.answer}>
          <Text variant="small" color="textMuted">
            {habitLabels[habit]}
          </Text>
          <Text isStrong>{label}</Text>
          {isDealBreaker && conflict && (
            <Text variant="small" color="textMuted">
              Can't live with {conflict.description}
            </Text>
          )}
        </Column>
        {outcome && (
          <View>
            <Badge {...outcomeBadges[outcome]} />
          </View>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  answer: { flexShrink: 1 },
});
