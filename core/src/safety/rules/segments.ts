import type { Scope } from './rule';

const expansionByShorthand: Record<string, string> = {
  acct: 'account',
  b4: 'before',
  dep: 'deposit',
  intl: 'international',
  lmk: 'let me know',
  pls: 'please',
  plz: 'please',
  ppl: 'people',
  rn: 'now',
  thru: 'through',
  til: 'until',
  till: 'until',
  tmrw: 'tomorrow',
  u: 'you',
  ur: 'your',
};
/** A following dot or @ marks an abbreviation or an email address, as in "u.s." and "rn@". */
const shorthandPattern = new RegExp(
  `\\b(?:${Object.keys(expansionByShorthand).join('|')})\\b(?![.@]\\w)`,
  'g',
);

/** A comma inside "wires, crypto or gift cards", which does not end the clause. */
export const listCommaPattern = /,(?=(?: [\w-]{1,20},?){0,5} n?or )/gi;
const clauseEndPattern = new RegExp(
  `(?!${listCommaPattern.source})[,;()–—\\n]| (?:-|but|so|since|because|although|and(?= (?:i|we|it|the|there|no)\\b)) `,
  'i',
);

/**
 * Puts each sentence on its own line, and folds full-width letters, invisible characters, curly
 * apostrophes and texting shorthand. A sentence that starts with "Then" joins the previous one.
 */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(shorthandPattern, (shorthand) => expansionByShorthand[shorthand] ?? shorthand)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/[.!?] (?=(?:only )?then |after that|step 2)/gi, ', ')
    .replace(/(?<=\S[.!?])(?<!\b(?:u\.s|e\.g|i\.e|etc|mrs?)\.) /gi, '\n');
}

export function splitSegments(normalizedText: string): Record<Scope, string[]> {
  return {
    text: [normalizedText],
    sentence: normalizedText.split('\n'),
    clause: normalizedText.split(clauseEndPattern),
  };
}
