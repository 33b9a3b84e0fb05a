import { NOT } from './negation';
import { compileSignal, joinAlternatives, joinNearby } from './rule';

const AMOUNT = '(\\$ ?\\d[\\d,]{0,6}|\\d[\\d,]{1,6} ?(\\$|dollars|bucks|usd))';
const ADVANCE = `(deposits?|fees?|money|funds|payments?|(first|1st) (month('s)?|and last)|${AMOUNT})`;
const MONEY = `(${ADVANCE}|rent|amount|cash|balance|half)`;
const PAYMENT_APP = '(zelle|venmo|cash ?app|paypal|apple (pay|cash)|chime|e-?transfer)';
const SEND = `(send(ing)?|sent|transfer(red|ring)?|wire|forward|remit|${PAYMENT_APP})`;
const PAY = joinAlternatives(
  '(pre)?(pay|pays|paying|paid)',
  `(${SEND}|put(ting)?|make|submit|drop) ~3 ${MONEY}`,
  `${PAYMENT_APP} (me|us|\\d{2,4})`,
  `${ADVANCE} ~3 (by|via|through|on|over) ${PAYMENT_APP}`,
);
const DEMAND = joinAlternatives(
  PAY,
  `(needs?|requires?|collect|charge|take|ask for|want) ((an?|the|your) ~2 )?${ADVANCE}`,
  `${ADVANCE} ~3 (required|due|needed|must|has to|first|up ?front|in advance)`,
);
const RECEIPT = `(${PAY}|(receiv\\w{1,3}|receipt|get|have|confirm) ~3 ${ADVANCE}|${ADVANCE})`;
const PROPERTY =
  '(it|inside|(the|my|this) ~1 (place|room|apartment|apt|unit|house|property|studio))';
const VIEWING = joinAlternatives(
  '(viewing|showing|tour|walk-?through|visit|inspection)s?|touring|visiting',
  `(see|seeing|view|show( you)?|look(ing)? at|inspect|check(ing)? out) ${PROPERTY}`,
  'show you around|come (by|over|see|look)|check it out|let you in|take a look|we meet',
);
const ACCESS = `(${VIEWING}|address)`;
const METHOD_CONTEXT = `(${PAY}|${MONEY}|${SEND}|accept(s|ed)?|takes?|prefer(red)?|only|use|via)`;
const GIFT_CARD = joinAlternatives(
  '(e-?)?(gift|prepaid( visa| debit)?|itunes|steam|google play|amazon|ebay|vanilla|razer gold)[ -]?(card|voucher|certificate)s?',
  'apple cards|green ?dot|moneypak',
);
const CARRIER = '(mail|post|courier|fed ?ex|ups|usps|dhl|(express|overnight) (delivery|shipping))';
const SHIP = '(mail|ship|post|courier|fed ?ex|dhl|ups|overnight|dispatch)(s|p?ing)?';
const REMAINDER =
  "(rest|difference|extra|excess|remainder|remaining|balance|overage|surplus|left ?over|what(ever)?('s| is) left)";

export const lookAlikes = compileSignal(
  // Advice about scams, and accounts of one.
  "^.{0,160}(is|it's|that's|was|like|probably|total|obvious|classic) (an? )?(scam|red flag|fraud)s?",
  '(beware|watch out|be careful|be wary|scammers (will|often|usually|ask)).{0,160}',
  '(someone|somebody|anyone|anybody|guy) ~2 (ask(s|ed|ing)|wanted|tried|told me|tells you).{0,160}',
  // The writer is the one who pays or refunds.
  `(do|should|can|could|would|before|will) (i|we) ((have|need) to )?${PAY}`,
  `(i|we)('ll|'d| will| can| could| just| already)? (${PAY}|(refund|return|${SEND}|give) ~3 ${REMAINDER})`,
  '(parents?|mom|dad|family) ~2 wir(es?|ed|ing) (me|my)',
  // Incentives, and everyday uses of the same words.
  `(receive|win|earn|free|throw(ing)? in|(give|send|buy|get) you|offering|and get) ~4 ${GIFT_CARD}`,
  '(door|gate|entry|building|garage|lock ?box|keypad|buzzer|zip|area|promo|wi-?fi|qr|locker) (access |security )?(pass)?code',
  'code (for|to) (the|get|open) ~1 (door|gate|building|garage|lock ?box|keypad|in)',
  'mail ?(slot|room|box)|keys? back|check (with|in|out|if|on|the|my|your)',
);

export const wireTransfer = compileSignal(
  `wir(e|ing) ~3 ${MONEY}`,
  'wire (it|me|us|to|only)',
  `${MONEY} ~3 (be|is|get|gets) wired|${ADVANCE} wired|(you|you've|you have) wired`,
  '(by|via|through|bank|international|(do|send|accept|take|need)( a)?) wires?',
  joinNearby(
    '(wire transfers?|western union|money ?gram|world ?remit|remitly|walmart ?(2|to) ?walmart)',
    METHOD_CONTEXT,
    6,
  ),
);

export const giftCardPayment = compileSignal(
  `(${METHOD_CONTEXT}|buy|purchase|pick up|grab|load|get me|go get|need) ~6 ${GIFT_CARD}`,
  `${GIFT_CARD} ~8 (only|accepted|works?|fine|codes?|numbers?|pins?|scratch|(as|for|cover) ~2 (deposit|fee|payment|rent))`,
);

export const cryptoPayment = compileSignal(
  joinNearby(
    '(bitcoins?|btc|crypto(currency)?|ethereum|eth|usdt|usdc|tether|litecoin|dogecoin|solana|monero|coinbase|binance)',
    `(${METHOD_CONTEXT}|wallet)`,
    5,
  ),
);

export const mailedKeys = compileSignal(
  `${SHIP} (you |out |over ){0,2}((the|your|a|both) ~3 )?keys`,
  `${SHIP} (you |out |over ){0,2}(the|your|a) ~1 key`,
  "keys? ~6 (mailed|shipped|posted|couriered|fed ?ex(ed|'d)|overnighted|dispatched|delivered (to you|after|once|upon))",
  `keys? ~6 (by|via|through|in the|with) ~1 ${CARRIER}`,
  `keys ~12 ${SHIP} them`,
  `${CARRIER} ~3 (deliver|bring|drop off)s? ~2 keys?`,
);
export const sentKeys = compileSignal('send ~3 keys?', 'keys? ~3 sent');

export const excessPayment = compileSignal(
  'over-?pa(y|id|ying|yment)|too much|more than|by (mistake|accident)|accidentally|mistakenly',
  `(e-?)?che(ck|que)|money order|bank draft|${AMOUNT} (instead|extra|over)|(send|sent|pay|add|include) ~3 extra`,
);
export const refundRequest = compileSignal(
  `(refund|return|reimburse|forward|wire) ~3 ${REMAINDER}`,
  `(${SEND}|give|pass|pay) ~3 ${REMAINDER} ~3 (back|to (me|my|our|him|her|them|the (mov|ship)\\w{2,5}))`,
  `${SEND} ~2 (difference|excess|overage|surplus|extra)`,
  `${SEND} (me |us )?(back ~2 (${REMAINDER}|${AMOUNT})|${AMOUNT} back)`,
  `${REMAINDER} ~5 (to|for) my (movers?|shipper|driver|(travel |shipping |moving )?(agent|company))`,
);

export const code = compileSignal(
  '(pass)?codes?|otp|pin|digits|(six|6|four|4)[ -](digit )?numbers?',
);
export const verification = compileSignal(
  'verif\\w{1,8}|confirmation|security code|one-time|otp|2fa|two-factor|duo|google|whatsapp|log-?in|sms',
  "real|legit|bot|identity|digits?|your (phone|number|cell)|(you|u)('ll| will| just)? (got|get|received?)",
  "(i|we)('ve|'ll|'m| will| have)? ~2 (sent|texted|send(ing)?|text(ing)?)",
);
export const relayRequest = compileSignal(
  '(send|read|tell|give|text|forward|message|repeat) ~4 (me|us|back|over|here)',
  "(share|paste|type|provide|forward|send|need|confirm) (it|them|that|the)|(reply|respond) with|what('s| is| was| are| does)|let me know",
);
export const credentialRequest = compileSignal(
  '(send|give|tell|text|share|need|provide|enter|confirm) ~2 your ~4 (password|log-?in|ssn|social security|card (number|details)|routing number)',
);

export const paymentBeforeViewing = compileSignal(
  `${DEMAND} ~8 (before|prior to|ahead of|without) ~5 ${ACCESS}`,
  `${ADVANCE} (before|prior to) ~4 ${ACCESS}`,
  `(before|prior to|to (book|schedule|get)|(want|like) to) ~4 ${ACCESS} ~4 ${DEMAND}`,
  `(${DEMAND}|fee|deposit|(costs?|it's) ${AMOUNT}) ~4 to ((book|schedule|arrange|reserve|confirm|get|set up|secure) ~3 )?${ACCESS}`,
  `${DEMAND} ~6 (then|and (i|we|you)('ll| will| can)) ~5 ${ACCESS}`,
  `${DEMAND} ~6 ${VIEWING} (after(wards?)?|later)(?! \\w)`,
  `(once|after|when|as soon as) ~2 ${RECEIPT} ~9 ${ACCESS}`,
  `((no|${NOT}) ~3 )?${ACCESS} ~4 (after(?! that| which)|once|until|unless|without|upon|requires?|who) ~3 ${RECEIPT}`,
  `(viewing|showing|tour) (fee|deposit|charge)|${VIEWING} costs? ${AMOUNT}`,
);

const DAY =
  '(today|tonight|tomorrow|this (week|morning|afternoon|evening)|then|(on )?\\w{3,6}day|at \\d|until|till|before|after)';
export const refusedViewing = compileSignal(
  `(${NOT}|unable|no one|nobody|no way) ~4 (show|shown|viewed|meet|let you in|(do|give|offer|arrange)(ing)? ~2 ${VIEWING})(?!( \\w{1,9}){0,3} ${DAY})`,
  `no (in-person |need to |need for an? )?${VIEWING}(?! fee| ${DAY})`,
  `you (${NOT}) ~3 ${VIEWING}`,
  `${VIEWING} ~1 (${NOT} (be )?(possible|available|an option)|impossible|unavailable)`,
  'sight unseen|(look|peek) (in|through) the windows?',
);
export const absentOwner = compileSignal(
  "(am|i'm|is|are|we're|currently|moved|relocated) ~2 (abroad|overseas|out of (the )?(country|state|town))",
  'deployed|stationed|missionary|mission trip|oil rig|offshore',
);
export const advance = compileSignal(ADVANCE, PAY);
export const transferRequest = compileSignal(
  `(${SEND}|put down) ~3 ${ADVANCE}|${PAYMENT_APP} (me|us|\\d{2,4})`,
  `pay ~3 (deposit|fee|now|today|tonight)|need ~2 (deposit|${AMOUNT}) ~1 (now|today|tonight)`,
  `${ADVANCE} ~3 (by|via|through|on|over) ${PAYMENT_APP}`,
);
export const pressure = compileSignal(
  "(to|i'll|will|can) (hold|reserve|secure|lock|save|take it off)|holding (fee|deposit)|it's yours",
  "next person|someone else|(others|people|students) ~2 (interested|waiting|asking)|(or|before) it's gone|lose (it|the)|within (the|an|\\d{1,2}) (hours?|minutes)|first (person |one )?to",
);
export const unprotectedPayment = compileSignal(
  joinNearby('(friends (and|&) family|f&f)', `(${PAYMENT_APP}|${SEND})`, 5),
);
export const viewingOffer = compileSignal(
  '(can|could|will|happy to|glad to) ~1 (show|let you in|give you a tour)|(video|virtual) (tour|call)|facetime',
  `(after|once|now that|since) ~3 (seen|toured|sign|signed|signing|${VIEWING})|${VIEWING} first`,
  '(at|upon) (lease )?signing|(leasing|management|rental) (office|company)|portal|(thanks for|glad you) (coming|touring|liked|came)',
);
