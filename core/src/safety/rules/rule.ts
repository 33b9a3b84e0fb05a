import type { TextFlag } from '../finding';

export interface Rule {
  /** A small pattern that every match contains. It spares most texts the large signals. */
  topic?: RegExp;
  /** Each must match somewhere in the text. The first supplies the phrase that is reported. */
  signals: RegExp[];
  /** A match anywhere in the text cancels the rule. */
  exception?: RegExp;
  reason: string;
}

export interface RuleSet {
  flag: TextFlag;
  /** Innocent phrases that resemble a signal. They are masked before any signal is tested. */
  lookAlikes: RegExp;
  /** Whether a negation earlier in the clause cancels a signal, as in "never wire money". */
  isNegatable: boolean;
  rules: Rule[];
}

export function joinAlternatives(...patterns: string[]): string {
  return `(?:${patterns.join('|')})`;
}

/** Matches `first` and `second` in either order, at most `maxWordCount` words apart. */
export function joinNearby(first: string, second: string, maxWordCount: number): string {
  return `(?:${first} ~${maxWordCount} ${second}|${second} ~${maxWordCount} ${first})`;
}

/**
 * Compiles alternatives that match whole words, in any case. They are regular expressions with
 * three additions: ` ~3 ` skips up to three words, an apostrophe is optional, and no group
 * captures. Every repetition must have an upper bound, which keeps matching linear in the text.
 */
export function compileSignal(...patterns: string[]): RegExp {
  const source = joinAlternatives(...patterns)
    // In a case-insensitive pattern, V8 compiles `[^ ]` several times faster than `\S`.
    .replace(/ ~(\d+) /g, '[,:]? (?:[^ ]{1,24} ){0,$1}?')
    .replace(/(?<=[a-z)(|])'/g, "'?")
    .replace(/(?<!\\)\((?!\?)/g, '(?:');
  return new RegExp(`(?<!\\w)${source}(?!\\w)`, 'gi');
}
