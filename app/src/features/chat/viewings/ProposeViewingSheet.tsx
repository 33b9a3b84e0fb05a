import {
  MAX_PROPOSED_TIMES,
  viewingModes,
  viewingProposalSchema,
  type ViewingMode,
  type ViewingProposal,
} from '@quadlet/core/chat/viewing';
import { addDays } from '@quadlet/core/dates';
import { useState } from 'react';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { SingleChoice } from '../../../ui/form/ChipGroup';
import { useForm } from '../../../ui/form/use-form';
import { Column } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { useToday } from '../../accounts/session';
import { ChosenTimes } from './ChosenTimes';
import { DayPicker } from './DayPicker';
import { TimeSlotGrid } from './TimeSlotGrid';

const modeLabels: Record<ViewingMode, string> = { in_person: 'In person', video: 'By video' };
const initialValues: ViewingProposal = { kind: 'propose_viewing', mode: 'in_person', times: [] };

interface ProposeViewingSheetProps {
  canSend: boolean;
  onPropose: (proposal: ViewingProposal) => void;
  onClose: () => void;
}

export function ProposeViewingSheet({ canSend, onPropose, onClose }: ProposeViewingSheetProps) {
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
      : [time, ...times];
    // One more time than the limit replaces the one chosen first.
    form.setValue('times', newTimes.slice(0, MAX_PROPOSED_TIMES));
  }

  const footer = (
    <>
      <Banner tone="danger" message={form.getError('times')} />
      <ChosenTimes times={times} onRemove={toggleTime} />
      <Button label="Send proposal" isDisabled={!canSend} onPress={form.submit} />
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
      <Column>
        <DayPicker value={date} minDate={today} onChange={setDate} />
        <TimeSlotGrid date={date} times={times} onToggle={toggleTime} />
      </Column>
    </Sheet>
  );
}
