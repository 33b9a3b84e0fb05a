import { defineSignal, defineWords, listWords } from './pattern';
import { DAY, PAYMENT_APP, RESERVE } from './scam-vocabulary';

/** A deadline or an instant payment app: one cue, since roommates also say "Venmo me today". */
export const speed = defineSignal(
  PAYMENT_APP,
  listWords(`now, today, tonight, asap, immediately, right away, end of day, the hour, an hour,
    next hour, 24 hours, up front, in advance, beforehand, already, ahead of time, urgent, hurry,
    quickly, 48 hours, to get started, to proceed`),
  `by ${DAY}|first(?! month| and| floor| of| week| day| year|-)`,
);

export const reservation = defineSignal(
  RESERVE,
  listWords(`take it down, listing down, ad down, off the market, dibs, pull the ad,
    pull the listing, stop showing, mark it taken, mark it rented`),
);
export const competition = defineSignal(
  `(other|another|next|first) ${listWords('person, people, student, applicant, girl, guy')}`,
  listWords(`someone else, others, whoever, first one, first to, in line, lined up, people waiting,
    people asking, people interested, of interest, high demand, going fast, be gone, it's gone,
    lose it, lose the, miss out, first come, wait list, many messages, won't last, last chance,
    ready to pay`),
);
export const trustAppeal = defineWords(`serious, seriousness, commitment, good faith, trust, honest,
  promise, my word, god, kindly, dear, it's yours, is yours, fully refundable, full refund,
  money back, don't like it, time waster, no shows, genuine, sincere, assure, guaranteed, legit,
  no risk, a refundable, flake, bless, pastor, greetings`);
export const absence = defineSignal(
  listWords(`abroad, overseas, out of the country, out of country, out of state, out of town,
    i'm away, am away, traveling, travelling, relocated, transferred to, moved to, sabbatical,
    deployed, deployment, stationed, missionary, mission, ministry, humanitarian, oil rig, offshore,
    at sea, vessel, in the hospital, remotely, away on, away for, on assignment, on contract,
    military, peace corps, surgery, caring for, another state, another country, not local,
    hours away, not in town, had to move, look after the`),
  "(i'm|am|we're|we are) (currently )?in ~2 (for|until)",
);
export const postponement = defineWords(`later, afterward, sometime, next week, next month,
  on arrival, when you arrive, when i'm back, when i get back, when i return, my return,
  after finals, after break, at some point, eventually, once i'm back, when i'm home`);
