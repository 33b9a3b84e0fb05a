import { addDays, type CalendarDate } from '@quadlet/core/dates';

export const terms = [
  'openEnded',
  'nextMonths',
  'summer',
  'earlySummer',
  'lateSummer',
  'schoolYear',
] as const;
type Term = (typeof terms)[number];

interface TermDates {
  availableFrom: CalendarDate;
  availableTo: CalendarDate | null;
}

/** Returns the next occurrence of `term`. The two halves of the summer cover it without a gap. */
export function getTermDates(term: Term, today: CalendarDate, leadDayCount: number): TermDates {
  const currentYear = Number(today.slice(0, 4));
  const year = today < `${currentYear}-05-15` ? currentYear : currentYear + 1;
  const startDate = addDays(today, leadDayCount);
  const datesByTerm: Record<Term, TermDates> = {
    openEnded: { availableFrom: startDate, availableTo: null },
    nextMonths: { availableFrom: startDate, availableTo: addDays(startDate, 120) },
    summer: { availableFrom: `${year}-05-20`, availableTo: `${year}-08-15` },
    earlySummer: { availableFrom: `${year}-05-15`, availableTo: `${year}-06-30` },
    lateSummer: { availableFrom: `${year}-07-01`, availableTo: `${year}-08-20` },
    schoolYear: { availableFrom: `${year}-08-21`, availableTo: `${year + 1}-08-14` },
  };
  return datesByTerm[term];
}
