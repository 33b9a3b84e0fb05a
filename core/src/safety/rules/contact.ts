import { defineSignal } from './pattern';
import type { RuleSet } from './rule';

const MAILBOX = '[\\w.+-]{1,64}';
const DOMAIN_LABEL = '[a-z][a-z\\d-]{0,40}';
const TOP_LEVEL_DOMAIN = '(com|edu|net|org|io|me|co|us)';
const MAIL_PROVIDER = '(g ?mail|yahoo|hotmail|icloud|proton ?mail|aol|outlook ?\\. ?com)';
const AT_SYMBOL = '( ?@ ?| ?[\\[\\({<](at|@)[\\]\\)}>] ?| ?[_*-]at[_*-] ?)';
const DOT_WORD = '( dot | ?[\\[\\({<](dot|\\.)[\\]\\)}>] ?| ?[_*-]dot[_*-] ?)';

const emailAddress = defineSignal(
  `${MAILBOX}@([a-z\\d-]{1,40}\\.){1,4}[a-z]{2,12}`,
  `${MAILBOX}${AT_SYMBOL}(${DOMAIN_LABEL}(\\.| \\. |${DOT_WORD})){1,3}${TOP_LEVEL_DOMAIN}`,
  `${MAILBOX}${AT_SYMBOL}${DOMAIN_LABEL}[, ](com|edu|org)`,
  `${MAILBOX} at (${DOMAIN_LABEL}${DOT_WORD}){1,3}${TOP_LEVEL_DOMAIN}`,
  `${MAILBOX} at ${DOMAIN_LABEL}(,| \\. )(com|edu|org)`,
  '([a-z\\d] ){3,30}@( [a-z.]){5,40}',
  `${MAILBOX}(${AT_SYMBOL}| at | on )${MAIL_PROVIDER}`,
  `((e-?mail|write to) ~3 |[a-z]{1,30}_)${MAILBOX} at (${DOMAIN_LABEL}[. ]){1,2}(com|edu|net|org)`,
);

const SEPARATOR = '[ ._*/|~•·‐-―\\(\\)-]';
const SEPARATOR_WORD = ',? (dash|hyphen|dot|space|(and )?then|followed by|number) ';
const DIGIT_WORD = '(zero|oh|one|two|three|four|five|six|seven|eight|nine)';

const phoneNumber = defineSignal(
  `(\\+?1${SEPARATOR}?)?\\(?\\d[\\do]{2}${SEPARATOR}{0,3}\\d[\\dol]{2}${SEPARATOR}{0,3}[\\dol]{2}[ -]?[\\dol]{2}`,
  `(\\d{3}(${SEPARATOR_WORD}|${SEPARATOR})){2}\\d{4}|area code ~1 \\d{3} ~4 \\d{3}${SEPARATOR}?\\d{4}`,
  `\\+\\d(${SEPARATOR}{0,2}\\d){9,13}`,
  `\\d(${SEPARATOR}{1,3}\\d){9,10}`,
  // No number starts with "oh", but "OH 43210-1234" is in Ohio.
  `(?!oh)(?=[\\do ,.\\)-]{0,20}${DIGIT_WORD})(\\d|${DIGIT_WORD})([ ,.\\n\\)-]{0,2}([\\do]|${DIGIT_WORD})){9,10}`,
  `(call|text|txt|phone|cell|tel|whatsapp|my number)( ~2 |me|at)?\\d([ .-]?\\d){6,12}[a-z]{0,20}`,
);

const PLATFORM =
  '(instagram|insta|ig|snapchat|snap|telegram|whatsapp|wechat|kakao(talk)?|discord|kik|tiktok|twitter|facebook|fb|groupme|gmail|linkedin|viber|tg|skype|weixin|(line|signal)(?= (id|username)))';
const HANDLE = '[a-z][\\w.]{1,30}\\w';
/** Has a digit, dot or underscore, which an ordinary word lacks. */
const DISTINCT_HANDLE = '[a-z]{1,30}([._#][a-z\\d]|\\d)[\\w.]{0,30}';

const socialHandle = defineSignal(
  `(${PLATFORM}|dm|follow|add|find|message|contact|reach) ~3 \\(?@${HANDLE}`,
  `@${HANDLE} on ${PLATFORM}|@${DISTINCT_HANDLE}`,
  `(?<!(it|this|posted|listed|also) on )${PLATFORM}(,? (id|handle|username)( is|:)?| ?:) ?${HANDLE}`,
  `(my ${PLATFORM} is|${PLATFORM} me at|me (up )?on ${PLATFORM}(,? (as|at|under)|:)) ${HANDLE}`,
  `(${PLATFORM}|my sc)[,:]?( me[,:]?)?( at| is| [=>-]{1,2})? ${DISTINCT_HANDLE}|${DISTINCT_HANDLE} on ${PLATFORM}`,
  `((wa|t|m)\\.me|discord\\.gg|${PLATFORM}\\.com)/[\\w.+@-]{1,40}`,
);

const ADVICE = 'stay private here. Students can reach you in chat.';

export const contactRules: RuleSet = {
  flag: 'contact',
  isNegatable: false,
  lookAlikes: defineSignal(
    // Three round prices, a date, a span of years, a floor area and an employer.
    '\\d\\d[05]( | ?/ ?|,? then )\\d\\d[05]( | ?/ ?|,? then )[12]\\d\\d[05]|\\$\\d{3,5}',
    '\\d\\d?[./-]\\d\\d?[./-]20\\d\\d|20\\d\\d-\\d\\d-\\d\\d|20\\d\\d ?- ?20\\d\\d',
    '\\d{3,4} ?(sq|sf|sqft|square)',
    '(work|works|working|intern|interning|internship|job) at (yahoo|aol)',
  ),
  rules: [
    { signals: [emailAddress], reason: `Email addresses ${ADVICE}` },
    { signals: [phoneNumber], reason: `Phone numbers ${ADVICE}` },
    { signals: [socialHandle], reason: `Social media handles ${ADVICE}` },
  ],
};
