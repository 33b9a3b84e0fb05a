import type { Finding, TextKind } from './finding';
import { contactRules } from './rules/contact';
import { discriminationRules } from './rules/discrimination';
import { applyRuleSet } from './rules/matcher';
import { offensiveRules } from './rules/offensive';
import type { RuleSet } from './rules/rule';
import { scamRules } from './rules/scam';
import { normalizeText } from './rules/segments';

const refusalRuleSets = [contactRules, offensiveRules];

/** A message is private and is delivered as typed, so contact details and preferences are allowed. */
const ruleSetsByKind: Record<TextKind, RuleSet[]> = {
  listing: [scamRules, discriminationRules, ...refusalRuleSets],
  message: [scamRules, offensiveRules],
};

function applyRuleSets(text: string, ruleSets: RuleSet[]): Finding[] {
  const normalizedText = normalizeText(text);
  return ruleSets.flatMap((ruleSet) => applyRuleSet(normalizedText, ruleSet));
}

/** Returns one finding for each reason that applies to `text`, the most specific of a flag first. */
export function screenText(text: string, kind: TextKind): Finding[] {
  return applyRuleSets(text, ruleSetsByKind[kind]);
}

/** Looks for contact details and slurs only, since forms call it on each keystroke. */
export function findRefusedPhrase(text: string): Finding | undefined {
  return applyRuleSets(text, refusalRuleSets)[0];
}
