import type { Finding, TextKind } from './finding';
import { contactRules } from './rules/contact';
import { discriminationRules } from './rules/discrimination';
import { isNegatedAt } from './rules/negation';
import { offensiveRules } from './rules/offensive';
import type { RuleSet } from './rules/rule';
import { scamRules } from './rules/scam';

const refusalRuleSets = [contactRules, offensiveRules];

/** A message is private and is delivered as typed, so contact details and preferences are allowed. */
const ruleSetsByKind: Record<TextKind, RuleSet[]> = {
  listing: [scamRules, discriminationRules, ...refusalRuleSets],
  message: [scamRules, offensiveRules],
};

const MASK = '[...]';

const expansionByShorthand: Record<string, string> = {
  b4: 'before',
  lmk: 'let me know',
  pls: 'please',
  plz: 'please',
  ppl: 'people',
  rn: 'now',
  tmrw: 'tomorrow',
  u: 'you',
  ur: 'your',
};
/** A following dot or @ marks an abbreviation or an email address, as in "u.s." and "rn@". */
const shorthandPattern = new RegExp(
  `\\b(?:${Object.keys(expansionByShorthand).join('|')})\\b(?![.@]\\w)`,
  'g',
);

/** Also folds full-width letters, invisible characters, curly apostrophes and texting shorthand. */
function splitSentences(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(shorthandPattern, (shorthand) => expansionByShorthand[shorthand] ?? shorthand)
    .replace(/[^\S\n]+/g, ' ')
    .split(/(?<=\S[.!?]) |\n/);
}

function findPhrase(sentences: string[], signal: RegExp, isNegatable: boolean): string | undefined {
  for (const sentence of sentences) {
    for (const match of sentence.matchAll(signal)) {
      if (!isNegatable || !isNegatedAt(sentence, match.index)) return match[0];
    }
  }
  return undefined;
}

function applyRuleSet(sentences: string[], ruleSet: RuleSet): Finding[] {
  const { flag, lookAlikes, isNegatable, rules } = ruleSet;
  const maskedSentences = sentences.map((sentence) => sentence.replace(lookAlikes, MASK));
  const findSignal = (signal: RegExp) => findPhrase(maskedSentences, signal, isNegatable);

  return rules.flatMap(({ topic, signals: [firstSignal, ...otherSignals], exception, reason }) => {
    if (topic && !findPhrase(maskedSentences, topic, false)) return [];
    const phrase = firstSignal && findSignal(firstSignal);
    if (!phrase || !otherSignals.every(findSignal)) return [];
    return exception && findSignal(exception) ? [] : [{ flag, phrase, reason }];
  });
}

function applyRuleSets(text: string, ruleSets: RuleSet[]): Finding[] {
  const sentences = splitSentences(text);
  return ruleSets.flatMap((ruleSet) => applyRuleSet(sentences, ruleSet));
}

/** Returns one finding for each rule that `text` matches, the most specific of a flag first. */
export function screenText(text: string, kind: TextKind): Finding[] {
  return applyRuleSets(text, ruleSetsByKind[kind]);
}

/** Looks for contact details and slurs only, since forms call it on each keystroke. */
export function findRefusedPhrase(text: string): Finding | undefined {
  return applyRuleSets(text, refusalRuleSets)[0];
}
