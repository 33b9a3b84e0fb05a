import type { CalendarDate } from '../dates';
import type { Stay } from './stay';

/** Typical US semester dates as `MM-DD`. The student adjusts them on the calendar. */
const terms = [
  { name: 'Spring', start: '01-10', end: '05-15' },
  { name: 'Summer', start: '06-01', end: '08-15' },
  { name: 'Fall', start: '08-20', end: '12-20' },
  { name: 'Academic year', start: '08-20', end: '05-15' },
];

interface TermPreset extends Stay {
  label: string;
}

/** Returns the next occurrence of each term that starts on `today` or later, soonest first. */
export function listTermPresets(today: CalendarDate): TermPreset[] {
  const currentYear = Number(today.slice(0, 4));
  return terms
    .map(({ name, start, end }) => {
      const startYear = `${currentYear}-${start}` >= today ? currentYear : currentYear + 1;
      const endYear = end > start ? startYear : startYear + 1;
      const years = endYear === startYear ? startYear : `${startYear}–${String(endYear).slice(2)}`;
      return { label: `${name} ${years}`, from: `${startYear}-${start}`, to: `${endYear}-${end}` };
    })
    .sort((first, second) => first.from.localeCompare(second.from));
}
