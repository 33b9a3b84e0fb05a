import * as payment from './payment-signals';
import * as phishing from './phishing-signals';
import * as pressure from './pressure-signals';
import type { Rule, RuleSet } from './rule';
import { scamLookAlikes } from './scam-look-alikes';
import * as viewing from './viewing-signals';

const OVERPAYMENT_REASON = 'An overpayment bounces after you have sent the difference back.';
const WIRE_REASON = "You can't get wired money back.";
const MAILED_KEYS_REASON = 'Keys promised by mail rarely arrive. Get them in person.';
const ADVANCE_PAYMENT_REASON = 'Never pay for a place before you have seen it.';

const statedAdvancePayment: Omit<Rule, 'signals'> = {
  topics: [payment.mention, viewing.mention],
  scope: 'sentence',
  exception: viewing.beforePayment,
  reason: ADVANCE_PAYMENT_REASON,
};
const impliedAdvancePayment: Omit<Rule, 'signals'> = {
  topics: [payment.mention],
  exception: viewing.safeguard,
  reason: ADVANCE_PAYMENT_REASON,
};

/** Each is common in honest text, but two beside a request for money are not. */
const advancePaymentCues = [
  pressure.speed,
  pressure.reservation,
  pressure.competition,
  pressure.trustAppeal,
  pressure.absence,
  pressure.postponement,
  viewing.mention,
];

const rules: Rule[] = [
  {
    topics: [payment.excess],
    signals: [payment.refundRequest, payment.excess],
    reason: OVERPAYMENT_REASON,
  },
  { signals: [payment.overpayment, payment.thirdParty], reason: OVERPAYMENT_REASON },
  {
    signals: [phishing.code, phishing.verification, phishing.disclosure],
    reason: 'A code sent to you can unlock your accounts. Never share it.',
  },
  {
    signals: [phishing.signInPrompt, phishing.approval],
    reason: "Approving a sign-in that you didn't start gives away your account.",
  },
  {
    signals: [phishing.credential, phishing.disclosure],
    scope: 'sentence',
    exception: phishing.leasingOffice,
    reason: 'Never share a password, Social Security number or bank details in a chat.',
  },
  {
    signals: [phishing.link, phishing.pretext],
    exception: viewing.safeguard,
    reason: "A stranger's link to a credit check or payment page can steal your card and identity.",
  },
  { signals: [payment.mailedKeys], reason: MAILED_KEYS_REASON },
  { signals: [payment.moneyTransmitter], reason: WIRE_REASON },
  { signals: [payment.wire, payment.context], reason: WIRE_REASON },
  {
    signals: [payment.giftCard, payment.context],
    exception: payment.reward,
    reason: 'No real landlord takes gift cards.',
  },
  {
    signals: [payment.cryptocurrency, payment.context],
    exception: payment.occupation,
    reason: "You can't get a crypto payment back.",
  },
  {
    signals: [payment.friendsAndFamily],
    reason: 'A “friends and family” payment has no buyer protection.',
  },
  {
    signals: [payment.mailedCash],
    exception: viewing.safeguard,
    reason: "You can't get mailed cash or a money order back.",
  },
  {
    signals: [payment.accountUpgrade, payment.mention],
    exception: viewing.safeguard,
    reason: 'No payment app makes you send money in order to receive it.',
  },
  {
    signals: [payment.intermediary, payment.context],
    exception: viewing.safeguard,
    reason: 'Scammers invent escrow services and agents to collect your payment.',
  },
  {
    signals: [payment.keys, payment.shipping, payment.mention],
    exception: viewing.safeguard,
    reason: MAILED_KEYS_REASON,
  },
  { signals: [viewing.afterPayment], ...statedAdvancePayment },
  { signals: [viewing.inExchangeForPayment], ...statedAdvancePayment },
  { signals: [viewing.refusal, payment.mention], ...impliedAdvancePayment },
  { signals: [payment.urgentCommand], ...impliedAdvancePayment },
  {
    signals: [payment.request],
    cues: { signals: advancePaymentCues, minCount: 2 },
    ...impliedAdvancePayment,
  },
  {
    signals: [pressure.absence, viewing.refusal],
    exception: viewing.safeguard,
    reason: "Scammers often claim to be away. Don't pay until someone has shown you the place.",
  },
];

export const scamRules: RuleSet = {
  flag: 'scam',
  lookAlikes: scamLookAlikes,
  isNegatable: true,
  rules,
};
