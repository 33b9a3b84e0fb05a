import { defineSignal, defineWordSignal, joinAlternatives, listWords } from './pattern';
import { DAY, PAYMENT_APP, RESERVE } from './scam-vocabulary';

const URGENCY = joinAlternatives(
  listWords(`now, today, tonight, asap, immediately, right away, end of day, the hour, an hour,
    next hour, 24 hours, up front, in advance, beforehand, already`),
  `by ${DAY}|first(?! month| and| floor| of| week| day| year|-)`,
);
export const urgency = defineSignal(URGENCY);
/** One cue rather than two, since roommates also say "Venmo me today". */
export const speed = defineSignal(URGENCY, PAYMENT_APP);

export const reservation = defineSignal(
  RESERVE,
  listWords('take it off, take it down, listing down, ad down, off the market, dibs'),
);
export const competition = defineSignal(
  `(other|another|next|first) ${listWords('person, people, student, applicant, girl, guy')}`,
  listWords(`someone else, others, whoever, first one, first to, in line, lined up, people waiting,
    people asking, people interested, of interest, high demand, going fast, be gone, it's gone,
    lose it, lose the, miss out`),
);
export const trustAppeal = defineWordSignal(`serious, seriousness, commitment, good faith, trust,
  honest, promise, my word, god, kindly, dear, it's yours, is yours, fully refundable, full refund,
  money back, don't like it, time waster, no shows`);
export const absence = defineSignal(
  listWords(`abroad, overseas, out of the country, out of country, out of state, out of town,
    i'm away, am away, traveling, travelling, relocated, transferred to, moved to, sabbatical,
    deployed, deployment, stationed, missionary, mission, ministry, humanitarian, oil rig, offshore,
    at sea, vessel, in the hospital, remotely`),
  "(i'm|am|we're|we are) (currently )?in ~2 (for|until)",
);
export const postponement = defineWordSignal(`later, afterward, sometime, next week, next month,
  on arrival, when you arrive, when i'm back, when i get back, when i return, my return,
  after finals, after break`);
