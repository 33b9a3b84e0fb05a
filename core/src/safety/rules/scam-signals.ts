import { NOT } from './negation';
import { compileSignal, joinNearby } from './rule';
import {
  ADVANCE,
  AMOUNT,
  CRYPTO,
  DEMAND,
  GIFT_CARD,
  MONEY,
  MONEY_TRANSMITTER,
  PAY,
  PAYMENT_APP,
  REMAINDER,
  SEND,
  SHOW,
  TRANSFER,
  VIEWING,
} from './scam-vocabulary';

// How the money is to be paid.

export const money = compileSignal(MONEY, PAY);
export const advance = compileSignal(ADVANCE, PAY);
export const paymentContext = compileSignal(
  `${PAY}|${MONEY}|${SEND}|payable|accept(s|ed|ing)?|takes?|prefer(red)?|only|use|via|needs?|ha(s|ve) to|must`,
  'buy|purchase|pick up|grab|load|get me|go get|scratch|scan|wallet|codes?|works?|easiest|hold|reserve|secure',
);
export const wireRequest = compileSignal(
  MONEY_TRANSMITTER,
  `wir(e|ing) ~3 ${MONEY}|wir(e|ing) (it|me|us|only)`,
  `${MONEY} ~3 (be|is|get|gets|been) wired|${ADVANCE} wired|(you|you've|you have) wired`,
  '(by|via|through|bank|international|(do|send|accept|take|need|make|once|prefer|require)s?( a| the| your)?) wires?',
);
export const wireTransfer = compileSignal('wire (transfers?|instructions|details)');
export const giftCard = compileSignal(GIFT_CARD);
export const cryptocurrency = compileSignal(CRYPTO);
export const unprotectedPayment = compileSignal(
  joinNearby('(friends (and|&) family|f&f)', SEND, 5),
);
export const mailedCash = compileSignal(
  joinNearby('(cash(?! ?app)|money order)', '(mail|envelope|overnight|fed ?ex|p\\.?o\\.? box)', 6),
);
export const accountUpgrade = compileSignal(
  '(upgrade|expand|convert|activate) ~4 (business|merchant|premium) (account|user)',
  `${PAY} ~5 (release|unlock|unfreeze) ~2 (funds|payment|money|transfer)`,
);
export const intermediary = compileSignal(
  '(airbnb|booking\\.com|tripadvisor|vrbo|my (lawyer|attorney|solicitor)) ~3 (handles?|holds?|manages?|process(es)?|invoice)',
  '(through|via|using|use|to) ~2 escrow',
);

// Keys that come by mail.

const CARRIER =
  '(mail|post|courier|fed ?ex|ups|usps|dhl|(express|overnight|next-day) (delivery|shipping))';
const SHIP = '(mail|ship|post|courier|fed ?ex|dhl|ups|overnight|dispatch)(s|p?ing)?';
export const mailedKeys = compileSignal(
  `${SHIP} (you |out |over ){0,2}(((the|your|a|both) ~3 )?keys|(the|your|a) ~1 key)`,
  "keys? ~6 (mailed|shipped|posted|couriered|fed ?ex(ed|'d)|overnighted|dispatched|ships?|sent to your address)",
  'keys? ~3 delivered (to you|after|once|upon)',
  'keys? ~3 with ~2 (courier|(delivery|shipping|logistics) (company|agent|service))',
  `keys? ~6 (by|via|through|in the|with) ~1 ${CARRIER}`,
  `keys ~12 ${SHIP} them`,
  `${CARRIER} ~3 (deliver|bring|drop off)s? ~2 keys?`,
);
export const sentKeys = compileSignal('(send|deliver) ~3 keys?', 'keys? ~3 (sent|delivered)');

// An overpayment, with a request for part of it back.

export const excessPayment = compileSignal(
  'over-?pa(y|id|ying|yment)|too much|more than(?! usual| last| expected)|double|twice|by (mistake|accident)|accidentally|mistakenly|extra zero|wrong amount',
  `(?<!credit |background )(e-?)?che(ck|que)|money order|bank draft|(${AMOUNT}|\\d{3,5}) (instead|extra|over|more)|(${SEND}|pay|add|includ\\w{1,3}) ~3 extra`,
);
const THIRD_PARTY =
  '(my|our|the) ~1 (movers?|shipper|driver|(shipping|moving|furniture) (company|guy)|agent)';
export const refundRequest = compileSignal(
  `(refund|return|reimburse|forward|wire|${PAYMENT_APP}) ~3 ${REMAINDER}`,
  `(${SEND}|give|pass|pay) ~3 ${REMAINDER} ~3 (back|to (me|my|our|him|her|them))`,
  `${SEND} ~2 (difference|excess|overage|surplus|extra)|${SEND} (me|us) (the )?${REMAINDER}`,
  `(${SEND}|pay) (me |us )?(back ~2 (${REMAINDER}|${AMOUNT})|(${MONEY}|\\d{3,5}|it|some|part|one) ~3 back)|(refund|return) ~2 ${AMOUNT}`,
  `${REMAINDER} ~5 (to|for) ${THIRD_PARTY}|pay ${THIRD_PARTY}|${SEND} ~4 to ${THIRD_PARTY}`,
);

// Codes and credentials.

export const code = compileSignal(
  '(pass)?codes?|otp|pin|digits|(six|6|four|4)[ -](digit )?numbers?|verification (text|number|link)|(text|sms) from google',
  'numbers? ~3 (sent|sends|texted|texts|get|got|received?)',
  '(text|sms|message) (with|containing) ~2 numbers?|numbers? (in|from) (the|that) (text|sms)',
);
export const verification = compileSignal(
  'verif\\w{1,8}|confirm(ation)?|security code|one-time|otp|2fa|two-factor|duo|google|whatsapp|log-?in|sms',
  "real|legit|(ro)?bot|scammer|identity|digits?|your (phone|number|cell)|you('ll|'ve)? ~2 (got|gotten|get|getting|received?)(?! (here|there|home|to|in|close|back))",
  "(i|we)('ve|'ll|'m| will| have)? ~3 (sent|texted|send(ing)?|text(ing)?)(?! my)|(sent|texted) to you|texted you",
);
export const relayRequest = compileSignal(
  '(send|read|tell|give|text|forward|message|repeat|pass) ~4 (me|us|back|over|here|along)',
  '(share|paste|provide|forward|send|need|confirm|screenshot|read) (it|them|that|the|those|a (screenshot|pic|photo))',
  "(reply|respond) with|what('s| is| was| are| does)|(can|may) i (have|get)|let me know|(type|enter|drop) it (in )?here",
);
const CREDENTIAL =
  '((?<!wi-?fi )password|log-?in|credentials|ssn|social security|cvv|(card|routing|(bank )?account|bank(ing)?) (number|details|info(rmation)?))';
export const credentialRequest = compileSignal(
  `(send|give|tell|text|share|need|provide|confirm|what('s| is)) ~2 your ~4 ${CREDENTIAL}`,
  `(photo|pic|picture)s? ~4 your ~1 (debit|credit|bank) card`,
  `(enter|type|(log|sign) ?in with) your ~2 ${CREDENTIAL} ~2 (here|below|link|to (confirm|verify|reserve))`,
);
export const signInApproval = compileSignal(
  '(approve|accept|confirm|tap yes on) ~2 (duo|okta|2fa|mfa|authenticator|(log|sign)[ -]?in (request|prompt))',
);
export const link = compileSignal(
  '(this|my|following) (link|url|(web)?site)|the (link|site) (below|i)|click|bit\\.ly|tinyurl|https?',
);
export const screeningRequest = compileSignal(
  '(run|pull|verify|get|submit) your ~1 credit|(complete|do|run|need|order|get|fill out) ~3 (credit|background) (check|report|score)',
  '(verify|confirm|validate|unlock) (yourself|your ~1 (identity|account|card))',
  `${PAY} ~3 (through|at|using|via|on) (this|my|the) (link|site)`,
);

// Money before a viewing.

const ACCESS = `(${VIEWING}|address|inspection)`;
const RECEIPT = `(${PAY}|(receiv\\w{1,3}|receipt|get|got|have|see|confirm) ~3 ${ADVANCE}|${ADVANCE})`;
const ARRANGE =
  '(book|schedule|arrange|reserve|confirm|get|set up|secure|hold|do|take|request|unlock)';
export const paymentBeforeViewing = compileSignal(
  `(${DEMAND} ~9 |${ADVANCE} ~4 )(before(?! i (come|see|tour|visit))|prior to|ahead of|in advance of|without) ~5 ${ACCESS}`,
  `(before|prior to|(?<!(happy|glad|love|able|free) )to ${ARRANGE}|(want|like|order) to|if you want) ~4 ${ACCESS} ~5 ${DEMAND}`,
  `((${DEMAND}|fee|deposit) ~3 |${AMOUNT} )(to (${ARRANGE} ~3 )?|for (an?|the) |if you want ~2 )${ACCESS}`,
  `(${DEMAND} ~6 |(deposit|fee) ~1 )(then|after that|so( that)? (i|we|you)) ~7 ${ACCESS}`,
  `${PAY} ~6 and (i|we|you|my \\w{1,12})('ll| will| can) ~5 ${ACCESS}`,
  `(once|after|when|as soon as) ~2 ${RECEIPT} ~9 ${ACCESS}`,
  `((no|${NOT}) ~3 )?${ACCESS} ~4 (after(?! that| which)|once|as soon as|until|unless|without|upon|requires?|who) ~3 ${RECEIPT}`,
  `${ACCESS} ~9 (${ADVANCE}|${PAY}) ~2 (first(?! month| and last)|beforehand)`,
  `${ADVANCE} (gets|buys|unlocks|guarantees|secures|books) ~3 ${ACCESS}`,
  `(viewing|showing|tour) (fee|deposit|charge)|${VIEWING} (costs?|is|are) ${AMOUNT}`,
);
export const paymentNearViewing = compileSignal(joinNearby(`(${PAY}|deposit|fee)`, ACCESS, 9));
export const precondition = compileSignal(
  `(already|first),? (the )?(${PAY}|deposit|fee)|(${PAY}|deposit|fee) ~2 (already|beforehand|up[ -]?front|in advance)`,
  `only ~5 (who|if|once|with) ~3 (${PAY}|deposit|fee)`,
);
export const access = compileSignal(ACCESS, 'to come');
export const immediateDemand = compileSignal(
  `(${PAY}|(need|require|want)s? ~2 ${ADVANCE}) ~1 (now|today|tonight|asap|right away|up[ -]?front)`,
  `(now|today|tonight) with ~2 ${ADVANCE}|just ${TRANSFER}`,
);
export const demand = compileSignal(DEMAND);
export const deferredViewing = compileSignal(
  `${VIEWING} ((comes?|is|will be|can be) )?(later|whenever|afterwards?|after(?! \\w)|after that|(on|at) move-?in|when (i|we)('m|'re| am| are| get)? (back|return))`,
  `^(then|after that|afterwards?|only then) ~5 ${VIEWING}`,
  `(now|today|tonight) ~8 ${VIEWING} ~2 next (week|month)`,
  `(now|today|tonight|up[ -]?front) ~3 (half|${REMAINDER}) (after|once|when|at) ~2 ${VIEWING}`,
);

const DAY =
  '(today|tonight|tomorrow|this (week|weekend|morning|afternoon|evening)|then|(on )?\\w{3,6}day|at \\d|until|till|before|after)';
export const refusedViewing = compileSignal(
  `(${NOT}|unable|no one|nobody|no way) ~4 (${SHOW}|be (shown|viewed|toured|seen)|meet (in person|face|you|up)|be there|(do|give|offer|arrange|allow)(ing)? ~2 ${VIEWING})(?!( \\w{1,9}){0,3} ${DAY})`,
  `no (in-person |(need|time) (to|for)( an?)? )?${VIEWING}(?<!appointment)(?! fee| ${DAY})`,
  `you (${NOT}) ~3 ${VIEWING}|(skip the|(not |un)available (for|to)) ${VIEWING}`,
  `(${VIEWING}|meeting( up| in person)?) ~1 (${NOT} (be )?(possible|available|necessary|an option)|impossible|unavailable|paused|suspended)`,
  `(rented|leased|offered) without ~1 ${VIEWING}|only (show|tour) ~2 (approved|paid|paying)`,
  'sight[ -]unseen|(look|peek) (in|through) the windows?|from (the )?outside',
);
export const absentOwner = compileSignal(
  "(am|i'm|is|are|we're|currently|moved|relocated) ~2 (abroad|overseas|out of (the )?(country|state|town))",
  "(am|i'm|we're) (currently )?(away|travell?ing|in (the )?hospital|in ~2 (until|till|for (work|business)))|(was|were|been|got) transferred to",
  'deployed|deployment|stationed|missionary|mission trip|humanitarian|oil rig|offshore|on a ship|at sea|done (online|remotely)',
);
export const urgentTransfer = compileSignal(
  `(${SEND}(?<!ing|sent)|put down) ~3 (deposit|first month('s)?|holding fee|money|funds) ~4 (now|today|tonight|asap|immediately|right away)`,
);
export const transferRequest = compileSignal(
  TRANSFER,
  `(want|need)s? ~1 ${ADVANCE} (sent|transferred|paid)`,
  `pays? ~3 (deposit|fee|now|today|tonight)|(deposit|${AMOUNT}) ~1 (now|today|tonight|asap)`,
);
export const pressure = compileSignal(
  "(to|i'll|will|can) (hold|reserve|secure|lock|save|take it off)|(holds|secures|reserves) (it|the)|holding (fee|deposit)|(it's|is) (yours|reserved)",
  "next (person|girl|guy|student|in line)|be gone|someone else|(others|people|students) ~2 (interested|waiting|asking|in line|want|coming|lined up|messaging)|(lots?|tons?) of interest|high demand|go(ing)? fast|(or|before) it's gone|lose (it|the)",
  "within (the|an|\\d{1,2}) (hours?|minutes)|first (person |one )?to|whoever|you('re| are) serious|if you (really )?want (it|the)|good faith|show (your )?commitment",
);
/** Signs that the reader can see the place first, or pays a landlord under a lease. */
export const safeguard = compileSignal(
  '(can|could|will|happy to|glad to) ~1 (show|let you in|give you a tour)|(video|virtual) (tour|call)|facetime|my (room|house)mate',
  `(?<!(half|rest|balance|remainder) )(after|once|when|now that|since) ~3 (seen|saw|toured|sign|signed|signing|${VIEWING})|${VIEWING} first`,
  `${VIEWING} ~4 (before|then) ~4 (${PAY}|${ADVANCE})`,
  '(at|upon) (lease )?signing|we can sign|(leasing|management|rental) (office|company)|portal|(thanks for|glad you) (coming|touring|showing|the tour|liked|came)',
);
