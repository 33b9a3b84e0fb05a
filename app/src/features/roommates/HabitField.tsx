import {
  answerDefinitions,
  getAnswerOptions,
  habitLabels,
  type Habit,
  type HabitAnswer,
} from '@quadlet/core/roommates/habits';
import { Card, Divider } from '../../ui/Card';
import { SingleChoice } from '../../ui/form/ChipGroup';
import { SwitchRow } from '../../ui/form/SwitchRow';

export interface HabitValue {
  answer: HabitAnswer | undefined;
  isDealBreaker: boolean;
}

interface HabitFieldProps extends HabitValue {
  habit: Habit;
  onChange: (value: HabitValue) => void;
}

export function HabitField({ habit, answer, isDealBreaker, onChange }: HabitFieldProps) {
  const conflict = answer && answerDefinitions[answer].conflict;
  return (
    <Card>
      <SingleChoice
        label={habitLabels[habit]}
        options={getAnswerOptions(habit)}
        getLabel={(option) => answerDefinitions[option].label}
        value={answer}
        // A deal-breaker belongs to one answer, so it does not carry over to another.
        onChange={(option) =>
          onChange({ answer: option === answer ? undefined : option, isDealBreaker: false })
        }
      />
      {conflict && (
        <>
          <Divider />
          <SwitchRow
            label={`Deal-breaker: ${conflict.description}`}
            value={isDealBreaker}
            onChange={(value) => onChange({ answer, isDealBreaker: value })}
          />
        </>
      )}
    </Card>
  );
}
