import { defineSignal, listWords } from './pattern';
import { ADVANCE, AMOUNT, MONEY, MONEY_TRANSMITTER, REMAINDER, SEND } from './scam-vocabulary';

const VERDICT = listWords('scam, scammer, red flag, fraud, sketchy, phishing, sus, suspicious');
const WARNING = listWords(`beware, watch out, be careful, be wary, scammers will, scammers often,
  scammers usually, scammers ask, fake version, fake ad, fake listing, pretending to be,
  impersonating, got scammed, fell for, warned me`);
const STRANGER = listWords(`someone, somebody, anyone, anybody, guy, other listing, another listing,
  other poster, another poster, other landlord, another landlord, last landlord`);
const WRITER = "((i|we)('ll|'d|'ve| will| can| could| already| just| get){0,2}|had to)";
const BILL = listWords(`utilities, utility, electric, electricity, gas, water, internet, wi fi,
  bill, parking, groceries, stub`);
const HARDWARE = listWords(`shelving, shelf, shelves, rack, basket, fence, hanger, internet,
  ethernet, connection`);
const LOCK = listWords(`door, gate, entry, entrance, building, lobby, garage, lock box, lock,
  keypad, buzzer, call box, elevator, locker, package, laundry, gym, alarm, wi fi, router,
  parking`);

export const scamLookAlikes = defineSignal(
  // Advice about scams, and accounts of one.
  `^.{0,160}(is|it's|that's|was|like|probably|total|obvious|classic|so|seems) (an? )?${VERDICT}`,
  `${WARNING}.{0,160}`,
  `${STRANGER} ~2 ((asks|asked|asking|wanted)(?! about| it| to)|tried|told me|tells you).{0,160}`,
  '(they|he|she|people) ~6 (wanted me|kept asking|asked me|told me to|really ask).{0,160}',
  '(they|he|she) (wanted|tried to).{0,160}',
  // The writer asks about a payment, or someone other than the reader makes it.
  `(do|should|can|could|would|before|will) (i|we) ((have|need) to )?((pay|put|mail|${SEND}) ~3 ${MONEY}|pay|mail)`,
  `((when|how much|what) is|what's|is there|(?<=^|, )(is|does|would)) (an?|any|the) ~1 ${MONEY}`,
  `(do (you|they)|does the \\w{1,12}) (need|require|charge|want) ~2 ${ADVANCE}`,
  `(so you know|heads up|fyi) ~3 (${ADVANCE} is|costs?) ${AMOUNT}`,
  `${WRITER} ((refund|return|give|${SEND}) ~3 ${REMAINDER}|(pay|paid|bring|${SEND}) ~2 (deposit|rent|fee)|pay|paid)`,
  `(someone|somebody|another \\w{1,12})( else| already| just){0,2} (paid|sent|put down) ~2 ${ADVANCE}`,
  `(?<!your )(parents?|mom|dad) ~2 ${SEND} (me|my)`,
  // The ordinary terms of a tenancy.
  `(rent's|(rent|room|budget|price) is|asking|asking for) ${AMOUNT}|${AMOUNT}( a | per | ?/ ?)mo(nth)?|rent(al)? (payments?|paid)`,
  `${ADVANCE} (back after|info|receipt|policy|terms)|${ADVANCE} ~2 (at|on|upon) move[ -]?in`,
  'before (move-?in|moving in|you move in|the 1st|the first)|available (now|today|immediately)',
  `(pays?|paying|paid|${AMOUNT}) ((for|your|own|half|share|of|the) ){0,5}${BILL}`,
  // Other meanings of the same words.
  `(near|next to|close to|across from|above|behind|between|beside|opposite|past|work at|works at) ~4 ${MONEY_TRANSMITTER}`,
  `${MONEY_TRANSMITTER} ~8 (nearby|corner|next door|downstairs|street|block)`,
  `security ${listWords('guard, desk, camera, gate, door, system')}`,
  `wired? ${HARDWARE}|wired for|wires? (for|to|behind) the (tv|router|lamp|desk)|(chicken|barbed|loose|speaker|charger) wire`,
  `(${LOCK}|zip|area|promo|qr|course|dress|maps?|meet|zoom|drop a|up to|you the) (access |security )?(code|passcode|password|pin)`,
  `(code|password) ((for|to) (the|get|open) ~1 (${LOCK}|room|in)|is \\d{3,8})`,
  '(?<!keys in your )mail ?(slot|room|box|keys?)|(your|my|and|any|this) (mail|post)(?! (you|the|them|it))',
  "post office|check (in the|by) mail|return the keys|(i|you) posted|keys? back|(i'll|me|to) check|check (with|in|on)",
);
