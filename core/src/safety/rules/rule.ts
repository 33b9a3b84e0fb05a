import type { TextFlag } from '../finding';

export type Scope = 'text' | 'sentence' | 'clause';

/** One concept, such as "a gift card". */
export interface Signal {
  getRegExp: () => RegExp;
}

export interface Rule {
  /** Small patterns that every matching text contains. They spare most texts the large signals. */
  topics?: Signal[];
  /** All must match within one segment of the text. */
  signals: Signal[];
  /** Weak evidence, of which at least `minCount` signals must match in that segment too. */
  cues?: { signals: Signal[]; minCount: number };
  /** A match in that segment cancels the rule. */
  exception?: Signal;
  /** The size of a segment. Defaults to 'text'. */
  scope?: Scope;
  reason: string;
}

export interface RuleSet {
  flag: TextFlag;
  /** Innocent phrases that resemble a signal. They are masked before any signal is tested. */
  lookAlikes: Signal;
  /** Whether a negation earlier in the clause cancels a signal, as in "never wire money". */
  isNegatable: boolean;
  rules: Rule[];
}
