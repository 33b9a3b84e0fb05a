import { NOT } from './negation';
import { defineSignal, joinAlternatives, joinNearby, listWords } from './pattern';
import { ADVANCE, AMOUNT, DAY, KEYS, PAYMENT, SEND, VIEWING } from './scam-vocabulary';

const BEFORE = '(before|prior to|ahead of|in advance of)';
const THEN = '(then|after that|afterwards?|step 2)';
const AFTER =
  "(after(?! that| which)|once|when|as soon as|the (moment|minute)|upon|following|who('ve)?)";
const CONDITION = listWords(`provided, providing, as long as, so long as, on condition, only if,
  only with, subject to, contingent on, conditional on, depends on, in exchange for, pending`);
const UNLESS = `(until|unless|without|before|(who|that|if you) ~1 (${NOT}|ha(s|ve)n't))`;

/** Matches the ways to say that the event `earlier` comes before the event `later`. */
function joinInTimeOrder(earlier: string, later: string): string {
  return joinAlternatives(
    `(${earlier} ~9 (${BEFORE}|${THEN}) ~8 |${AFTER} ~5 ${earlier} ~9 )${later}`,
    `(${later} ~6 ${AFTER} ~6 |${BEFORE} ~5 ${later} ~9 )${earlier}`,
    `${later} ~9 ${earlier} ~3 (first(?! month| and last)|beforehand|(before|ahead of) (it|that|then))`,
    `(no|nobody|${NOT}) ~5 ${later} ~6 ${UNLESS} ~5 ${earlier}`,
  );
}

const ADDRESS = listWords(`the address, exact address, full address, address is given,
  address is sent, exact location, which building, unit number, access to the apartment,
  access to the unit, the location, you where it is, street address, the addy`);
const ACCESS = joinAlternatives(VIEWING, ADDRESS, '(?<=^|then )address');

export const mention = defineSignal(ACCESS, KEYS);
export const afterPayment = defineSignal(joinInTimeOrder(PAYMENT, ACCESS));
export const inExchangeForPayment = defineSignal(
  `${PAYMENT}( ~2 ((?<!(want|like|happy|free|welcome) )to (?!the )(\\w{1,9} ~4 )?|for ~3 |(gets|buys|unlocks|secures|books) ~6 )| ~5 without ~2 )${ACCESS}`,
  `(pay|put down|${SEND} ~3 (${ADVANCE}|${AMOUNT}|\\d{2,4})) ~7 (and|so|so that) (i|we|you|my \\w{1,12})('ll| will| can) ~6 ${ACCESS}`,
  `(^to|(want|like|order) to|if you want) ~4 ${ACCESS} ~7 ${PAYMENT}`,
  joinNearby(`if you (pay|put down|${SEND} ~2 (${ADVANCE}|${AMOUNT}))`, ACCESS, 6),
  `${ACCESS} ~6 ${CONDITION} ~4 ${PAYMENT}`,
  `${VIEWING}( (fee|deposit|charge)| ~1 ((costs?|requires?|needs) ~3 ${PAYMENT}|(is|are) ${AMOUNT}))`,
  `${VIEWING} ~3 (for|to) (paid|paying)|no ${ADVANCE},? no (showing|tour|viewing)`,
);

/** Makes a refusal temporary, as in "I can't show it today". */
const TIME_LIMIT = `((on |this )?${DAY}|then|until|before|after|at \\d{1,2})\\b`;
export const refusal = defineSignal(
  `((${NOT}|unable|nobody|no (one|way|need|time)|skip) ~4 |no ~1 )(${VIEWING}|(be|get|get over|come) there)(?<!appointment)(?! fee| ~3 ${TIME_LIMIT})`,
  `${VIEWING} ~2 (${NOT} ~1 (possible|available|necessary|option|allowed)|impossible|unavailable|paused|suspended)`,
  '(at|around|from) (the )?outside|(through|in) the windows?|everything ~3 (online|by email)',
  '(based on|rely on|trust|go (off|by)( of)?|(decide|rent|rented) ~3 from) the (photos|pictures|pics|video)',
  '(see|view) (it|the \\w{1,9}) (when you|on|at|after you) move[ -]?in',
  listWords('unseen, exterior viewing, drive by, drive past'),
);

const BEFORE_PAYMENT = joinAlternatives(
  `(?<!(half|rest|balance|back|refunded|refundable|returned|now,) )(${AFTER}|now that|since)(?! ~1 ${NOT}) ~3 (${VIEWING}|seen|sign|signed|signing)`,
  `${VIEWING}( ~2 first| ~6 (${BEFORE}|then) ~6 ${PAYMENT})`,
  '(at|upon|lease) signing',
);
export const beforePayment = defineSignal(BEFORE_PAYMENT);

const HOST = listWords(`roommate, housemate, friend, neighbor, sister, brother, manager, landlord,
  cousin, mom, dad, parent, super, tenant, concierge`);
/** Signs that the reader has seen the place or can, or pays under a lease. */
export const safeguard = defineSignal(
  BEFORE_PAYMENT,
  '(come|can tour)[\\s\\S]{1,50}if you (like|want|take) it',
  `(thanks for|glad you|was (great|nice|good)) ~2 (${VIEWING}|coming|came|liked)`,
  `${HOST} ~5 (show|let you in|give you a tour|can(?=[.!,]|$))`,
  listWords(`video tour, virtual tour, video call, facetime, how about, already toured, we can sign,
    we signed, we've signed, is signed, approved you, the office, leasing office, rental office,
    management, portal, rent's due, rent is due, your share, your half, each month, every month`),
);
