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
import { SingleChoice } from '../../../ui/form/ChipGroup';
import { DateField } from '../../../ui/form/DateField';
import { Field } from '../../../ui/form/Field';
import { useForm } from '../../../ui/form/use-form';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { useCampus, useToday } from '../../accounts/session';
import { TimeSlotGrid } from './TimeSlotGrid';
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

  function toggleTime(time: string) {
    const newTimes = times.includes(time)
      ? times.filter((other) => other !== time)
      : [...times, time];
    // One more time than the limit replaces the one chosen first.
    form.setValue('times', newTimes.slice(-MAX_PROPOSED_TIMES));
  }

  const footer = (
    <>
      <Field error={form.getError('times')}>
        {[...times].sort().map((time) => (
          <Row key={time} isSpread>
            <ViewingTime time={time} />
            <IconButton
              icon={X}
              label={`Remove ${formatViewingTime(time, timeZone)}`}
              onPress={() => toggleTime(time)}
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
      <TimeSlotGrid date={date} times={times} onToggle={toggleTime} />
    </Sheet>
  );
}
