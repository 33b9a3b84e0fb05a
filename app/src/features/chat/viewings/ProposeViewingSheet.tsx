import {
  MAX_PROPOSED_TIMES,
  viewingModes,
  viewingProposalSchema,
  type ViewingMode,
  type ViewingProposal,
} from '@quadlet/core/chat/viewing';
import { formatViewingTime } from '@quadlet/core/chat/viewing-text';
import { addDays } from '@quadlet/core/dates';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { MultipleChoice, SingleChoice } from '../../../ui/form/ChipGroup';
import { DateField } from '../../../ui/form/DateField';
import { Field } from '../../../ui/form/Field';
import { useForm } from '../../../ui/form/use-form';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { useCampus, useToday } from '../../accounts/session';
import { getTimeSlots } from './viewing-times';
import { ViewingTime } from './ViewingTime';

const modeLabels: Record<ViewingMode, string> = { in_person: 'In person', video: 'By video' };
const initialValues: ViewingProposal = { kind: 'propose_viewing', mode: 'in_person', times: [] };

interface ProposeViewingSheetProps {
  isDisabled: boolean;
  onPropose: (proposal: ViewingProposal) => void;
  onClose: () => void;
}

export function ProposeViewingSheet({ isDisabled, onPropose, onClose }: ProposeViewingSheetProps) {
  const { timeZone } = useCampus();
  const today = useToday();
  const [date, setDate] = useState(addDays(today, 1));
  const labelByTime = getTimeSlots(date, timeZone, new Date());
  const form = useForm({
    schema: viewingProposalSchema,
    initialValues,
    onSubmit(proposal) {
      onPropose(proposal);
      onClose();
      return Promise.resolve();
    },
  });
  const { mode, times } = form.values;
  const removeTime = (time: string) =>
    form.setValue(
      'times',
      times.filter((other) => other !== time),
    );

  const footer = (
    <>
      <Field
        hint={`Offer up to ${MAX_PROPOSED_TIMES} times, on any days.`}
        error={form.getError('times')}
      >
        {[...times].sort().map((time) => (
          <Row key={time} isSpread>
            <ViewingTime time={time} />
            <IconButton
              icon={X}
              label={`Remove ${formatViewingTime(time, timeZone)}`}
              onPress={() => removeTime(time)}
            />
          </Row>
        ))}
      </Field>
      <Button label="Send proposal" isDisabled={isDisabled} onPress={form.submit} />
    </>
  );

  return (
    <Sheet title="Propose a viewing" onClose={onClose} footer={footer}>
      <SingleChoice
        label="How"
        options={viewingModes}
        getLabel={(option) => modeLabels[option]}
        value={mode}
        onChange={(value) => form.setValue('mode', value)}
      />
      <DateField
        label="Day"
        value={date}
        minDate={today}
        onChange={(value) => setDate(value ?? today)}
      />
      <MultipleChoice
        label="Campus time"
        hint={labelByTime.size === 0 ? 'No times are left on this day.' : undefined}
        options={[...labelByTime.keys()]}
        getLabel={(time) => labelByTime.get(time) ?? time}
        values={times}
        // One more time than the limit replaces the one chosen first.
        onChange={(values) => form.setValue('times', values.slice(-MAX_PROPOSED_TIMES))}
      />
    </Sheet>
  );
}
