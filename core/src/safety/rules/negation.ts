import { defineSignal } from './pattern';
import { listCommaPattern } from './segments';

export const NOT = "(not|never|cannot|(do|does|did|wo|would|should|ca|could|is|are)n't)";

const MAX_SCOPE_LENGTH = 60;

const negation = defineSignal(NOT, 'no|nobody|nothing|without|avoid|refuse|instead of');
const idiom = defineSignal(
  `(${NOT}|no) (worry|worries|problem|forget|hesitate|wait|miss|mind|delay)`,
  `(if|why) ~1 ${NOT}|no[ -]shows?`,
  `${NOT} (an? )?((ro)?bot|scam(mer)?|fake|spam(mer)?)`,
);
const scopeEndPattern =
  /[,;:(–—\n]| - |\b(?:and|but|so|then|just|please|kindly|unless|until|except|because)\b/i;

/** Whether the clause of `text` that reaches `index` has a negation before that index. */
export function isNegatedAt(text: string, index: number): boolean {
  const start = Math.max(0, index - MAX_SCOPE_LENGTH);
  const precedingText = text
    .slice(start, index + MAX_SCOPE_LENGTH)
    .replace(listCommaPattern, ' ')
    .slice(0, index - start);
  const clause = precedingText.split(scopeEndPattern).pop() ?? '';
  return clause.replace(idiom.getRegExp(), '').search(negation.getRegExp()) >= 0;
}
