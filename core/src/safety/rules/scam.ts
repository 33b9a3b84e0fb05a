import { compileSignal, type RuleSet } from './rule';
import * as signals from './scam-signals';
import {
  ADVANCE,
  CRYPTO,
  GIFT_CARD,
  MONEY_TRANSMITTER,
  PAY,
  REMAINDER,
  SEND,
} from './scam-vocabulary';

const lookAlikes = compileSignal(
  // Advice about scams, and accounts of one.
  "^.{0,160}(is|it's|that's|was|like|probably|total|obvious|classic|so|seems) (an? )?(scam|red flag|fraud|sketchy)s?",
  '(beware|watch out|be careful|be wary|scammers (will|often|usually|ask)).{0,160}',
  '(someone|somebody|anyone|anybody|guy|(other|another|last) (listing|poster|landlord)) ~2 (ask(s|ed|ing)|want(s|ed)|tried|told me|tells you).{0,160}',
  // The writer asks about a payment, or is the one who makes it.
  `(do|should|can|could|would|before|will) (i|we) ((have|need) to )?(${PAY}|mail)|(when is|how much is|is there) (an?|any|the) ~1 ${ADVANCE}`,
  `(i|we)('ll|'d| will| can| could| already)? ((refund|return|${SEND}|give) ~3 ${REMAINDER}|(pay|paid|${SEND}) ~2 (deposit|rent|fee))`,
  `before (move-?in|moving in|you move in|the (1st|first))|${ADVANCE} (back after|info|receipt|policy|terms)`,
  // Incentives, and everyday uses of the same words.
  `(receive|win|earn|free|throw(ing)? in|(give|send|buy|get|owe) you|offering|offers|gives|(sign|lease|tour|apply) ~4 get|i (got|have)) ~4 ${GIFT_CARD}`,
  `(thesis|research\\w{0,3}|stud(y|ying|ies)|class|paper|into|interested|invest(ed|ing)?|work(s|ing)? (at|in|for)) ~2 ${CRYPTO}|${CRYPTO}( (club|mining|startup|class|research)|\\.com arena)`,
  `(near|next to|close to|across from|above|behind|there('s| is)) ~4 ${MONEY_TRANSMITTER}|${MONEY_TRANSMITTER} ~8 (nearby|corner|next door|downstairs|street|block)`,
  '(parents?|mom|dad|family) ~2 wir(es?|ed|ing) (me|my)',
  '(door|gate|entry|building|garage|lock ?box|keypad|buzzer|zip|area|promo|wi-?fi|qr|locker|course|dress) (access |security )?(pass)?code',
  'code (for|to) (the|get|open) ~1 (door|gate|building|garage|lock ?box|keypad|room|in)',
  `mail ?(slot|room|box)|keys? back|check (with|in|on)|(i'll|me) check`,
  '(rest|remainder) of (the|your|my) (?!money|funds|check|amount|payment)\\w{1,15}',
);

const WIRE_REASON = "You can't get wired money back.";
const MAILED_KEYS_REASON = 'Keys promised by mail rarely arrive. Get them in person.';
const ADVANCE_PAYMENT_REASON = 'Never pay for a place before you have seen it.';
const advancePayment = {
  topic: signals.money,
  exception: signals.safeguard,
  reason: ADVANCE_PAYMENT_REASON,
};

export const scamRules: RuleSet = {
  flag: 'scam',
  lookAlikes,
  isNegatable: true,
  rules: [
    {
      signals: [signals.refundRequest, signals.excessPayment],
      reason: 'An overpayment bounces after you have sent the difference back.',
    },
    {
      signals: [signals.code, signals.verification, signals.relayRequest],
      reason: 'A code sent to you can unlock your accounts. Never share it.',
    },
    {
      signals: [signals.signInApproval],
      reason: "Approving a sign-in that you didn't start gives away your account.",
    },
    {
      signals: [signals.credentialRequest],
      reason: 'Never share a password, Social Security number or bank details in a chat.',
    },
    {
      signals: [signals.screeningRequest, signals.link],
      exception: signals.safeguard,
      reason:
        "A stranger's link to a credit check or payment page can steal your card and identity.",
    },
    { signals: [signals.wireRequest], reason: WIRE_REASON },
    { signals: [signals.wireTransfer, signals.paymentContext], reason: WIRE_REASON },
    {
      signals: [signals.giftCard, signals.paymentContext],
      reason: 'No real landlord takes gift cards.',
    },
    {
      signals: [signals.cryptocurrency, signals.paymentContext],
      reason: "You can't get a crypto payment back.",
    },
    {
      signals: [signals.unprotectedPayment],
      reason: 'A “friends and family” payment has no buyer protection.',
    },
    {
      signals: [signals.mailedCash],
      exception: signals.safeguard,
      reason: "You can't get mailed cash or a money order back.",
    },
    {
      signals: [signals.accountUpgrade, signals.money],
      reason: 'No payment app makes you send money in order to receive it.',
    },
    {
      signals: [signals.intermediary, signals.money],
      exception: signals.safeguard,
      reason: 'Scammers invent escrow services and agents to collect your payment.',
    },
    { signals: [signals.mailedKeys], reason: MAILED_KEYS_REASON },
    {
      signals: [signals.sentKeys, signals.advance],
      exception: signals.safeguard,
      reason: MAILED_KEYS_REASON,
    },
    {
      topic: signals.money,
      signals: [signals.paymentBeforeViewing],
      reason: ADVANCE_PAYMENT_REASON,
    },
    { signals: [signals.paymentNearViewing, signals.precondition], ...advancePayment },
    { signals: [signals.urgentTransfer], ...advancePayment },
    { signals: [signals.immediateDemand], ...advancePayment, topic: signals.access },
    { signals: [signals.demand, signals.deferredViewing], ...advancePayment },
    { signals: [signals.refusedViewing, signals.advance], ...advancePayment },
    {
      signals: [signals.absentOwner, signals.refusedViewing],
      exception: signals.safeguard,
      reason: "Scammers often claim to be away. Don't pay until someone has shown you the place.",
    },
    { signals: [signals.transferRequest, signals.absentOwner], ...advancePayment },
    { signals: [signals.transferRequest, signals.pressure], ...advancePayment },
  ],
};
