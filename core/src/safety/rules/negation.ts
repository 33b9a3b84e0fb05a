import { compileSignal } from './rule';

export const NOT = "(not|never|cannot|(do|does|did|wo|would|should|ca|could|is|are)n't)";

const MAX_SCOPE_LENGTH = 60;

const negationPattern = compileSignal(NOT, 'no|nobody|nothing|without|avoid|refuse|instead of');
const idiomPattern = compileSignal(
  `(${NOT}|no) (worry|worries|problem|forget|hesitate|wait|miss|mind|delay)`,
  `(if|why) ~1 ${NOT}|no[ -]shows?`,
  `${NOT} (an? )?((ro)?bot|scam(mer)?|fake|spam(mer)?)`,
);
const clauseBoundaryPattern =
  /[,;:(–—]| - |\b(?:and|but|so|then|just|please|kindly|unless|until|except|because)\b/i;
/** A comma inside "wires, crypto or gift cards", which does not end the clause. */
const listCommaPattern = /,(?=(?: [\w-]{1,20},?){0,5} n?or )/gi;

/** Whether the clause of `sentence` that reaches `index` has a negation before that index. */
export function isNegatedAt(sentence: string, index: number): boolean {
  const start = Math.max(0, index - MAX_SCOPE_LENGTH);
  const precedingText = sentence
    .slice(start, index + MAX_SCOPE_LENGTH)
    .replace(listCommaPattern, ' ')
    .slice(0, index - start);
  const clause = precedingText.split(clauseBoundaryPattern).pop() ?? '';
  return clause.replace(idiomPattern, '').search(negationPattern) >= 0;
}
