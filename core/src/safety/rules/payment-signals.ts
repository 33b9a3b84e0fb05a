import { defineSignal, defineWords, joinNearby, listVerbs, listWords } from './pattern';
import * as words from './scam-vocabulary';

const { ADVANCE, AMOUNT, KEYS, MONEY, PAYMENT, PAYMENT_APP, REMAINDER, SEND } = words;
const SUM = `(${ADVANCE}|${AMOUNT})`;

export const mention = defineSignal(PAYMENT, PAYMENT_APP);
export const request = defineSignal(
  `(${SEND}|${words.REQUIRE}|pays?|put|make|submit|take|want|get me|cover|front|settle|get the|if i don't (have|get|see)) ~3 (${SUM}|\\d{2,3}0)`,
  `${SUM} ~2 (required|needed|collected|prepaid|must|has to|in advance|up ?front|${PAYMENT_APP})`,
  `(pay|half|${ADVANCE}) (now|today|tonight|first|up ?front)`,
  `${PAYMENT_APP} (me|us)|my ${PAYMENT_APP}`,
  `(once|as soon as|after) ~4 ${PAYMENT}`,
  joinNearby(`(${SUM}|${PAYMENT_APP})`, words.RESERVE, 4),
);
export const urgentCommand = defineSignal(
  `^(just |kindly )?(${SEND}|put down)(?<!ing|sent|ed) ~3 ${ADVANCE} ~1 (now|today|tonight|asap|immediately)`,
);
/** Words that make a wire, a gift card or a coin a way to pay rather than a topic. */
export const context = defineSignal(
  MONEY,
  PAYMENT_APP,
  listVerbs(`pay, paid, prepay, send, sent, transfer, accept, take, prefer, use, need, buy,
    purchase, pick up, grab, load, scratch, scan, hold, reserve, secure`),
  listWords(`payable, only, via, must, has to, get me, go get, you get, wire it, wallet, qr, code,
    number, the back, works, easiest, fastest, quickest, bank, teller, account, instructions, atm,
    machine, cvs, walgreens, receipt, pin, instead, method, option, fine`),
);

// Methods that cannot be reversed.

export const moneyTransmitter = defineSignal(words.MONEY_TRANSMITTER);
export const wire = defineSignal(
  `wir(e|ing) ~3 ${MONEY}`,
  `wire|(by|via|bank|accept|take|prefer) wires|(be|is|gets?|been|you|you've|have|${MONEY}) wired`,
  '(overseas|foreign|offshore) (bank )?account',
);
const CARD_BRAND = listWords(`gift, e gift, prepaid, reload, recharge, scratch, store, itunes,
  apple, steam, google play, amazon, ebay, target, walmart, best buy, sephora, xbox, playstation,
  vanilla, nike, roblox, nintendo`);
export const giftCard = defineSignal(
  `${CARD_BRAND}[ -]?${listWords('card, voucher, certificate, wallet, code, visa, credit, debit card')}`,
  `(${AMOUNT}|worth) (of|in) ${CARD_BRAND}`,
  listWords(`e gift, green dot, money pak, razer gold, paysafe card, reload pack, reloadit,
    netspend, neosurf, flexepin, silver strip, scratch off the`),
);
export const reward = defineWords(`bonus, incentive, promo, promotion, special, referral, raffle,
  win, won, earn, receive a, giving, gives, offering, throw in, throwing in, give you a, send you a,
  get you a, got you a, buy you a, i have a, left a, who signs, you sign, laundry, birthday,
  as a thank, throws in, comes with, includes a, free, reward, gets a, leave you, for your trouble,
  toss in, takes over, take over`);
export const cryptocurrency = defineWords(`crypto, cryptocurrency, bitcoin, btc, ethereum, ether,
  eth, usdt, usdc, tether, stablecoin, litecoin, dogecoin, solana, monero, xrp, coinbase, binance,
  wallet address, doge, metamask`);
export const occupation = defineWords(`research, study, studies, studying, thesis, class, major,
  club, intern, internship, work at, works at, startup, invest, investing, mining, lost,
  into crypto, arena`);
export const friendsAndFamily = defineSignal(
  joinNearby('(friends ?(and|&|/| ) ?family|f ?[&n] ?f|(mark|send) it as a gift)', SEND, 8),
);
export const accountUpgrade = defineSignal(
  joinNearby(listVerbs('upgrade, expand, convert, activate, raise, lift'), '(account|limit)', 5),
  `${listVerbs('release, unlock, unfreeze')} ~2 (funds|payment|money|transfer)`,
);
export const intermediary = defineSignal(
  joinNearby(
    listWords('airbnb, booking.com, tripadvisor, vrbo, lawyer, attorney, solicitor'),
    listVerbs('handle, hold, held, manage, process, invoice, collect, hand over, release, drop'),
    3,
  ),
  '(through|via|using|use|to|into) ~3 escrow|escrow (service|agent|company|link)',
);

// Keys or cash by mail.

const SHIP = listVerbs(`mail, ship, post, courier, fedex, fed ex, dhl, ups, usps, overnight,
  dispatch, tnt`);
const DELIVERY = listWords(`be sent, are sent, get sent, send them, delivered, released, forwarded,
  go out, reach you, on their way, your mailbox, your doorstep, parcel, tracking`);
export const shipping = defineSignal(
  SHIP,
  `${listVerbs('send, sent, deliver, release')} ~3 ${KEYS}`,
  `${KEYS} ~6 ${DELIVERY}`,
);
export const keys = defineSignal(KEYS);
export const mailedKeys = defineSignal(
  `${SHIP}( you| out| over){0,2}( (the|your|both)( \\w{1,12}){0,3})? ${KEYS}`,
  `${KEYS}( ~10 (?<!(never|not) )(be|is|are|get|by|via|through|in the|with) ~1 | )${SHIP}`,
);
export const mailedCash = defineSignal(
  joinNearby('(cash(?! ?app)|money orders?)', `(${SHIP}|envelope)`, 8),
);

// An overpayment, with a request for part of it back.

export const excess = defineWords(`over pay, over paid, over paying, over payment, too much,
  more than, double, twice, extra, additional, on top, mistake, mistakenly, accident, accidentally,
  error, typo, oops, meant to, wrong amount, instead of, rather than, deduct, keep what, keep your,
  check, e check, cheque, money order, bank draft, subtract, take out, you keep, for your trouble`);
const PAYEE = listWords(`mover, moving, shipper, shipping, driver, agent, vendor, supplier,
  furniture, people, guy, guardian, sponsor, uncle, cousin, freight, courier, travel, logistics,
  assistant, decorator, contractor, relocation, hauler, to my agent, to my mover, shipping agent`);
export const overpayment = defineWords(`over pay, over paid, over paying, over payment,
  cashier's check, certified check, e check, cheque, bank draft, additional funds, extra funds`);
export const thirdParty = defineSignal(`(my|our) ~1 ${PAYEE}`);
const FUNCTION_WORD = listWords(`to, for, back, via, by, through, over, with, and, so, then, after,
  once, when, please, now, today, asap, goes, is, on, along, in`);
/** "The extra" is money unless another noun follows it, as in "the extra key". */
const SURPLUS = `${REMAINDER}(?= ?($|[^a-z ])| (of the )?(${MONEY}|${FUNCTION_WORD})\\b)`;
const REFUND = listVerbs('refund, return, reimburse');
export const refundRequest = defineSignal(
  `(${SEND}|${REFUND}|pass|give back|trust you with) ~3 ${SURPLUS}|${REMAINDER} back`,
  `(${SEND}|pay) ~2 (back ~2 (${MONEY}|\\d{3,4})|(${MONEY}|\\d{3,4}|it|one|some|part|that) ~2 back)`,
  `(refund|return) ~2 (${AMOUNT}|[\\d,]{3,5})|(refund|reimburse) (me|us)|return everything|kindly ${REFUND}`,
  `((${SEND}|${SURPLUS}|${AMOUNT}(?!,)|pass) ~5 (to|for)|pay|give to|${PAYMENT_APP}) (my|our|the) ~1 ${PAYEE}`,
);
