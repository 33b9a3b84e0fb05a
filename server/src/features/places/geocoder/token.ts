import {
  canonicalizeFinalWord,
  canonicalizeWord,
  completeOrdinal,
  isDirection,
} from '../text/words';

/** One typed word, with the words that it may stand for. */
export interface Token {
  text: string;
  /** The canonical form of `text`. */
  word: string;
  /** The canonical words that are one typo away. */
  corrections: Set<string>;
  /** The last word of the query may be half typed. */
  isLast: boolean;
}

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
/** Numbers are never corrected, because 5th Street is not a typo for 6th Street. */
const CORRECTABLE_PATTERN = /^[a-z]{3,20}$/;
/** Nearly every short word is one edit from some three-letter abbreviation. */
const MIN_EXPANDED_EDIT_LENGTH = 4;

/** Returns every string that is one deletion, transposition, substitution or insertion away. */
function listSingleEdits(text: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= text.length; index += 1) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    edits.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) edits.push(head + letter + tail.slice(1), head + letter + tail);
  }
  return edits;
}

function listCorrections(text: string, isLast: boolean): string[] {
  if (!CORRECTABLE_PATTERN.test(text) || isDirection(text)) return [];
  const corrections = listSingleEdits(text).map((edit) =>
    edit.length >= MIN_EXPANDED_EDIT_LENGTH ? canonicalizeWord(edit) : edit,
  );
  return isLast ? [...corrections, ...completeOrdinal(text)] : corrections;
}

export function createToken(text: string, isLast: boolean): Token {
  const corrections = new Set(listCorrections(text, isLast));
  return { text, word: canonicalizeFinalWord(text), corrections, isLast };
}
