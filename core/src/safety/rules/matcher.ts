import type { Finding } from '../finding';
import { isNegatedAt } from './negation';
import type { Rule, RuleSet, Signal } from './rule';
import { splitSegments } from './segments';

const MASK = '[...]';

interface Span {
  start: number;
  end: number;
}

function findSpan(segment: string, signal: Signal, isNegatable: boolean): Span | undefined {
  const regExp = signal.getRegExp();
  // Not `matchAll`, which copies the regular expression on each call.
  regExp.lastIndex = 0;
  for (let match = regExp.exec(segment); match; match = regExp.exec(segment)) {
    if (isNegatable && isNegatedAt(segment, match.index)) continue;
    return { start: match.index, end: regExp.lastIndex };
  }
  return undefined;
}

/** A negated cue counts too: "I can't hold it" is as much pressure as "I can hold it". */
function countCues(segment: string, cues: Signal[]): number {
  return cues.filter((cue) => segment.search(cue.getRegExp()) >= 0).length;
}

/** Returns the words that make `segment` match `rule`, or undefined if it does not match. */
function findPhrase(segment: string, rule: Rule, isNegatable: boolean): string | undefined {
  const { signals, cues, exception, scope = 'text' } = rule;

  const spans: Span[] = [];
  for (const signal of signals) {
    const span = findSpan(segment, signal, isNegatable);
    if (!span) return undefined;
    spans.push(span);
  }
  if (cues && countCues(segment, cues.signals) < cues.minCount) return undefined;
  if (exception && findSpan(segment, exception, isNegatable)) return undefined;

  // Signals can be paragraphs apart in a whole text, so only the first is quoted.
  const quotedSpans = scope === 'text' ? spans.slice(0, 1) : spans;
  return segment.slice(
    Math.min(...quotedSpans.map(({ start }) => start)),
    Math.max(...quotedSpans.map(({ end }) => end)),
  );
}

/** Returns one finding for each distinct reason among the rules that match, in rule order. */
export function applyRuleSet(normalizedText: string, ruleSet: RuleSet): Finding[] {
  const { flag, lookAlikes, isNegatable, rules } = ruleSet;
  const maskedText = normalizedText.replace(lookAlikes.getRegExp(), MASK);
  const segmentsByScope = splitSegments(maskedText);
  const topics = new Set(rules.flatMap((rule) => rule.topics ?? []));
  const absentTopics = [...topics].filter((topic) => maskedText.search(topic.getRegExp()) < 0);

  const findings: Finding[] = [];
  for (const rule of rules) {
    if (rule.topics?.some((topic) => absentTopics.includes(topic))) continue;
    if (findings.some(({ reason }) => reason === rule.reason)) continue;
    const phrase = segmentsByScope[rule.scope ?? 'text']
      .map((segment) => findPhrase(segment, rule, isNegatable))
      .find(Boolean);
    if (phrase) findings.push({ flag, phrase: phrase.replace(/\n/g, ' '), reason: rule.reason });
  }
  return findings;
}
