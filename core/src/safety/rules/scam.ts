import type { RuleSet } from './rule';
import * as signals from './scam-signals';

const ADVANCE_PAYMENT_REASON = 'Never pay for a place before you have seen it.';
const MAILED_KEYS_REASON = 'Keys promised by mail rarely arrive. Get them in person.';

export const scamRules: RuleSet = {
  flag: 'scam',
  lookAlikes: signals.lookAlikes,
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
      signals: [signals.credentialRequest],
      reason: 'Never share a password, Social Security number or bank details in a chat.',
    },
    { signals: [signals.wireTransfer], reason: "You can't get wired money back." },
    { signals: [signals.giftCardPayment], reason: 'No real landlord takes gift cards.' },
    { signals: [signals.cryptoPayment], reason: "You can't get a crypto payment back." },
    {
      signals: [signals.unprotectedPayment],
      reason: 'A “friends and family” payment has no buyer protection.',
    },
    { signals: [signals.mailedKeys], reason: MAILED_KEYS_REASON },
    {
      signals: [signals.sentKeys, signals.advance],
      exception: signals.viewingOffer,
      reason: MAILED_KEYS_REASON,
    },
    { signals: [signals.paymentBeforeViewing], reason: ADVANCE_PAYMENT_REASON },
    ...[
      [signals.refusedViewing, signals.advance],
      [signals.refusedViewing, signals.absentOwner],
      [signals.transferRequest, signals.absentOwner],
      [signals.transferRequest, signals.pressure],
    ].map((pair) => ({
      signals: pair,
      exception: signals.viewingOffer,
      reason: ADVANCE_PAYMENT_REASON,
    })),
  ],
};
