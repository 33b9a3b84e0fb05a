import { defineSignal, defineWords, joinNearby, listVerbs, listWords } from './pattern';
import { ADVANCE, REQUIRE } from './scam-vocabulary';

export const disclosure = defineSignal(
  listVerbs(`send, read, tell, give, text, forward, share, paste, copy, provide, repeat, relay,
    pass, reply, respond, screenshot, confirm, drop, shoot, dm, need, upload, let me know, message,
    submit, put in`),
  "what('s| is| was| are| does| did)|(can|may|could) i (have|get)",
  '(enter|type|put) ~6 (here|below|link|chat)|fill ~1 (in|out)',
);

const CODE_SENDER = listWords(`google, microsoft, apple, whatsapp, facebook, instagram, duo, venmo,
  paypal, zelle, bank, chase, verizon`);
export const code = defineSignal(
  listWords(`code, passcode, one time password, otp, pin, digit, six number, 6 number,
    a verification, the verification, verification text, verification number, verification link,
    magic link, reset link, log in link`),
  joinNearby(
    '(the|that|those|some|a) numbers?',
    listWords('texted, sms, a text, the text, send, sent, get, got, receive, received, came, pop'),
    4,
  ),
  `(text|sms) from ~1 ${CODE_SENDER}|the ${CODE_SENDER} text`,
  'the (text|sms|message) you ~1 (got|get|received?)|a text ~2 from \\d{5,6}',
);
/** Signs that a code belongs to an account rather than to a door. */
export const verification = defineSignal(
  CODE_SENDER,
  listWords(`verify, verifying, verification, confirm, confirmation, prove, real, legit, human, bot,
    robot, scammer, not a bot, not a scam, not a scammer, identity, security, one time, otp, 2fa,
    two factor, digit, 6 number, expire, log in, sign in, reset, account, sms, a text, texted,
    come through, came through, by mistake, by accident, by text, via text, it back, safety,
    genuine, fake, spam, authenticate, pop up, popped up, authenticator, okta, mfa`),
  `your ${listWords('phone, number, cell, text, message, inbox')}|(i|they|just) sent|sent you`,
  "you('ll|'ve)? ~2 (got|gotten|get|getting|received?)(?! (here|there|home|to|in|close|back))",
);
export const signInPrompt = defineWords(`duo, okta, 2fa, mfa, authenticator, push notification,
  log in request, sign in request, log in prompt, sign in prompt, the prompt, tap approve,
  hit approve`);
export const approval = defineSignal('approve|accept|allow|(tap|hit|press) ~1 (yes|green)');

export const credential = defineSignal(
  listWords('ssn, social security, cvv, routing, maiden name, voided check'),
  `your(?! own) ~6 ${listWords('password, log in, credential')}|your social(?! (media|life|circle))`,
  `your ~6 (card|account|bank|banking) ${listWords('number, detail, info, information')}`,
  `${listWords('photo, pic, picture, side')} ~6 (debit|credit|bank) card`,
);
export const leasingOffice = defineSignal('(leasing|management|rental) (office|company)');

export const link = defineSignal(
  listWords(`link, url, click, this site, this website, my site, this page, site below, http,
    site i sent, website i sent, my website, this form, this app`),
  '[\\w-]{1,40}\\.(com|net|org|info|io|ly|xyz|[a-z]{2,7}(?=/))',
);
export const pretext = defineSignal(
  `(your|(${REQUIRE}|complete|do|get|order) (a|the|this)) ~2 (credit|background|screening|score)`,
  `${listVerbs('verify, confirm, unlock, reactivate')} (yourself|your|you're|at|here|through|via|identity)`,
  `get ~3 verified|suspended|deactivated|(receive|claim|accept) (your|the) ${ADVANCE}`,
  '(account|listing|payment|funds) ~3 (flagged|locked|restricted|frozen|pending|on hold|deleted)',
  listWords(`free report, free trial, the score, your report, pre qualified, pre approved,
    with your card, to your card, id check, with your school`),
  `(pay|${ADVANCE}|(log|sign) ?in|card) ~5 (through|at|using|via|on) (this|my|the) ~1 (link|site)`,
);
