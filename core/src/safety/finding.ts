export const textKinds = ['listing', 'message'] as const;
export type TextKind = (typeof textKinds)[number];

export type TextFlag = 'scam' | 'discrimination' | 'contact' | 'offensive';

export interface Finding {
  flag: TextFlag;
  /** The words that matched. */
  phrase: string;
  /** One or two full sentences for the student. */
  reason: string;
}
