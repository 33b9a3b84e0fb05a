import type { CalendarDate } from '@quadlet/core/dates';
import type { Stay } from '@quadlet/core/search/stay';
import { listTermPresets } from '@quadlet/core/search/terms';
import { SingleChoice } from './ChipGroup';

interface TermChoiceProps {
  today: CalendarDate;
  from: CalendarDate | null | undefined;
  to: CalendarDate | null | undefined;
  /** Receives undefined when the selected term is pressed again. */
  onChange: (term: Stay | undefined) => void;
}

/** Sets both dates of a range to one of the coming terms. */
export function TermChoice({ today, from, to, onChange }: TermChoiceProps) {
  const terms = listTermPresets(today);
  const selectedTerm = terms.find((term) => term.from === from && term.to === to);
  return (
    <SingleChoice
      label="Dates"
      options={terms}
      getLabel={(term) => term.label}
      value={selectedTerm}
      onChange={(term) => onChange(term === selectedTerm ? undefined : term)}
    />
  );
}
