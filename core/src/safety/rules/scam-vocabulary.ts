import { joinAlternatives, listVerbs, listWords } from './pattern';

export const AMOUNT = joinAlternatives(
  '[$€£] ?\\d{1,5}(,\\d{3}|k)?(?!,\\d)',
  '\\d{1,5} ?(\\$|dollars?|bucks|usd|euros?)|\\dk|(hundred|thousand)(?! feet| square)',
  '[a-z]{3,9} (dollars|bucks)|a grand',
  // A round number with no currency sign, as in "300 today".
  '(?<!(at|from|around|until|unit|room) |[.:,$-])([2-9]|\\d{1,2}[05])0(?= (to [a-z]|today|tonight|now|first|up|down|via|has|each|from you|locks|holds|and (i|it|the)))',
);
/** Money that changes hands before a tenancy starts. */
export const ADVANCE = listWords(`deposit, fee, money, funds, payment, prepayment, retainer,
  first month's, first month, 1st month, first two months, first and last, month's rent,
  half the rent, something down, rent first, the transfer, your transfer, the zelle, the venmo,
  downpayment, move in cost, full amount, full rent, semester's rent, month up front,
  month in advance, something toward, an advance, your zelle, your venmo, the security`);
const OTHER_MONEY = '(rent|amount|cash|balance|half)';
export const MONEY = joinAlternatives(ADVANCE, AMOUNT, OTHER_MONEY);
export const REMAINDER = listWords(`rest, difference, extra, excess, remainder, remaining, remains,
  balance, overage, overpayment, surplus, change, left over, is left, what's left, whatever's left,
  everything else, everything above, the additional, is over, what's over`);

export const PAYMENT_APP = listWords(`zelle, zelled, venmo, venmoed, cash app, paypal, apple pay,
  apple cash, google pay, chime, revolut, e transfer, bank transfer, gpay, bank to bank`);
export const SEND = joinAlternatives(
  listVerbs('send, sent, transfer, wire, forward, remit, shoot, toss, slide'),
  PAYMENT_APP,
);
/** Any mention of paying, or of what is paid. */
export const PAYMENT = joinAlternatives(
  listVerbs('pay, paid, prepay, prepaid, put down, deposited, put something, cough up, pony up'),
  ADVANCE,
  AMOUNT,
  `${SEND}( ~3 ${OTHER_MONEY}| ~1 \\d{2,4})`,
  `${PAYMENT_APP} (me|us|it)`,
);
export const REQUIRE = listVerbs(`need, require, collect, charge, ask for, expect, request,
  insist on`);
export const RESERVE = listVerbs(`hold, held, reserve, reservation, claim, lock in, lock it,
  save it, save your, keep it for, keep the room, to secure, secure it, secure the, secure your,
  guarantee it, book it, book the room, put your name`);

export const MONEY_TRANSMITTER = listWords(`western union, money gram, world remit, remitly, xoom,
  ria money, walmart to walmart, walmart 2 walmart, iban, swift code, swift transfer,
  telegraphic transfer, cash pick up, mtcn, via wise, with wise, through wise`);

const PROPERTY = listWords(`place, room, apartment, apt, flat, condo, unit, house, home, property,
  studio, space, inside, interior`);
export const VIEWING = joinAlternatives(
  listWords(`viewing, viewed, showing, shown, open house, walk through, walk you through,
    appointment, inspection, time slot, book a time, check it out, scope it out, a look, set foot,
    make the drive, lock box, unlock it, unlock the door, open up, open it up, open the door,
    open the place, gets in, your slot, a slot, on the calendar, schedule you, a peek, first look,
    open it, check the place out, you to come`),
  listVerbs('tour, visit, meet, inspect'),
  `${listVerbs('come, stop, drop, swing')} by|comes? (over|out|see|look)|(?<=before you |you can |you may )come|look around`,
  '(let|letting|get|allow|buzz|take) (you|anyone|anybody|people) (in|inside|through)',
  '(go|goes|get|gets|step|steps|come|comes|allowed) inside|go in',
  `${listVerbs('see, seeing, seen, saw, view, show, look at, check out')} (it|inside|anything|${PROPERTY}|(the|my|this) ~1 ${PROPERTY})`,
  'show (you|anyone|people|to)(?! (how|where|what|are)|.?re)|(?<=(you|to|can|and) )view|(?<=can )(show|look(?! (up|it|into|for|over)))',
);
export const KEYS =
  '(keys|key(?= (is|will|gets|by|via) )|(the|your|a|spare|apartment|house) (key|fob|keycard))';

export const DAY = listWords(`today, tonight, tomorrow, week, weekend, morning, noon, afternoon,
  evening, midnight, monday, tuesday, wednesday, thursday, friday, saturday, sunday`);
