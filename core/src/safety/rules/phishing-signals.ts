import { defineSignal, defineWordSignal, joinNearby, listVerbs, listWords } from './pattern';
import { ADVANCE, REQUIRE } from './scam-vocabulary';

export const disclosure = defineSignal(
  listVerbs(`send, read, tell, give, text, forward, share, paste, copy, provide, repeat, relay,
    pass, reply, respond, screenshot, confirm, drop, shoot, dm, need, upload, let me know`),
  "what('s| is| was| are| does| did)|(can|may|could) i (have|get)",
  '(enter|type|put) ~6 (here|below|link|chat)|fill ~1 (in|out)',
);

export const code = defineSignal(
  listWords(`code, passcode, one time password, otp, pin, digit, six number, 6 number,
    verification text, verification number, verification link, text from google, google text`),
  joinNearby(
    '(the|that|those|some|a) numbers?',
    listWords('texted, sms, a text, the text, sent, get, got, receive, received, came, pop'),
    4,
  ),
);
/** Signs that a code belongs to an account rather than to a door. */
export const verification = defineSignal(
  listWords(`verify, verifying, verification, confirm, confirmation, prove, real, legit, human, bot,
    robot, scammer, not a bot, not a scam, not a scammer, identity, security, one time, otp, 2fa,
    two factor, digit, 6 number, expire, log in, sign in, reset, account, bank, duo, google,
    microsoft, whatsapp, venmo, paypal, sms, a text, texted, come through, came through,
    by mistake`),
  `your ${listWords('phone, number, cell, email, text, message, inbox')}|(i|they|just) sent|sent you`,
  "you('ll|'ve)? ~2 (got|gotten|get|getting|received?)(?! (here|there|home|to|in|close|back))",
);
export const signInPrompt = defineWordSignal(`duo, okta, 2fa, mfa, authenticator, push notification,
  log in request, sign in request, log in prompt, sign in prompt`);
export const approval = defineWordSignal('approve, accept, allow, tap yes, hit yes, press yes');

export const credential = defineSignal(
  listWords('ssn, social security, cvv, routing, maiden name, voided check'),
  `your ~6 ${listWords('password, log in, credential')}`,
  `your ~6 (card|account|bank|banking) ${listWords('number, detail, info, information')}`,
  `${listWords('photo, pic, picture, side')} ~6 (debit|credit|bank) card`,
);
export const leasingOffice = defineSignal('(leasing|management|rental) (office|company)');

export const link = defineSignal(
  listWords('link, url, click, this site, this website, my site, this page, site below, http'),
  '[\\w-]{1,40}\\.(com|net|org|info|io|ly|xyz|[a-z]{2,7}(?=/))',
);
export const pretext = defineSignal(
  `(your|(${REQUIRE}|complete|do|get|order) (a|the|this)) ~2 (credit|background|screening|score)`,
  `${listVerbs('verify, confirm, validate, unlock, reactivate')} (yourself|your|you're)`,
  `get ~3 verified|suspended|deactivated|(receive|claim) your ${ADVANCE}`,
  `(pay|${ADVANCE}|(log|sign) ?in|card) ~5 (through|at|using|via|on) (this|my|the) ~1 (link|site)`,
);
