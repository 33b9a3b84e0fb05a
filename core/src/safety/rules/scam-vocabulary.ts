import { joinAlternatives } from './rule';

export const AMOUNT = '(\\$ ?\\d[\\d,]{0,6}|\\d[\\d,]{1,6} ?(\\$|dollars|bucks|usd))';
/** Money that changes hands before a tenancy starts. */
export const ADVANCE = `(deposits?|fees?|money|funds|payments?|(first|1st)( month('s)?|( and|,| &) last)|months?(?= up[ -]?front| in advance)|${AMOUNT})`;
export const MONEY = `(${ADVANCE}|rent|amount|cash|balance|half)`;
export const REMAINDER = joinAlternatives(
  'rest|difference|extra|excess|remainder|remaining|balance|overage|overpayment|surplus|change',
  "left ?over|what(ever)?(('s| is) left| remains)",
);

export const PAYMENT_APP = '(zelle|venmo|cash ?app|paypal|apple (pay|cash)|chime|e-?transfer)';
export const SEND = `(send(s|ing)?|sent|transfer(s|red|ring)?|wire|forward|remit|${PAYMENT_APP}(s|'?e?d)?)`;
export const TRANSFER = joinAlternatives(
  `(${SEND}|put(s|ting)?|make|submit|drop) ~3 ${MONEY}`,
  `${PAYMENT_APP} (me|us|it|\\d{2,4})|send (me |us )?\\d{3,4}|(shoot|toss|throw|slide) (me|over) ~2 ${MONEY}`,
  `${ADVANCE} ~3 (by|via|through|on|over|to my) ${PAYMENT_APP}`,
);
export const PAY = `((pre)?(pay(?! (stubs|(for |your own )?(electric|utilities|gas|water|internet|parking)))|pays|paying|paid)|${TRANSFER})`;
export const DEMAND = joinAlternatives(
  PAY,
  `((need|requir|collect|charg|tak|want|expect|request)(e|e?s|ing)?|ask(s|ing)? for|insists? on|proof of|there('s| is)) ((an?|the|your) ~2 )?${ADVANCE}`,
  `${ADVANCE} ~3 (required|due|needed|must|(has|needs) to|first(?! month| and)|now|today)`,
  `${MONEY} ~2 (up[ -]?front|in advance)|(secure|reserve|hold|commit|lock|book|claim) ~3 with ~2 ${ADVANCE}`,
);

const PROPERTY =
  '(it|inside|(the|my|this) ~1 (place|room|apartment|apt|flat|condo|unit|house|home|property|studio|inside))';
export const SHOW = `(show(ing)?( you| anyone)? (${PROPERTY}|around)|show you(?! (how|where|what|the))|let (you|anyone) in|unlock the door)`;
export const VIEWING = joinAlternatives(
  '(viewing|showing|tour|open house|walk[ -]?through|visit|appointment)s?|touring|visiting|(?<=(you|to|can|and) )view',
  `(see|seeing|view|look(ing)? at|inspect|check(ing)? out) ${PROPERTY}`,
  `${SHOW}|come (by|over|see|look)|(stop|drop|swing) by|check it out|take a look|meet(ing)? (you|up)|we (can )?meet|(go|get|come|step|look) inside`,
);

export const GIFT_CARD = joinAlternatives(
  '(e-?)?(gift|prepaid( visa| debit)?|itunes|steam|google play|amazon|ebay|vanilla|razer gold)[ -]?(card|voucher|certificate)s?',
  '(apple|target|walmart|best buy|sephora|xbox|store) cards|e-?gifts?|green ?dot|moneypak|vanilla visas?|(reload|recharge|scratch) (card|pack)s?',
);
export const CRYPTO =
  '(bitcoins?|btc|crypto(currency)?|ethereum|eth|usdt|usdc|tether|litecoin|dogecoin|monero|coinbase|binance)';
export const MONEY_TRANSMITTER =
  '(western union|money ?gram|world ?remit|remitly|walmart[ -]?(2|to)[ -]?walmart|iban|swift (code|transfer))';
