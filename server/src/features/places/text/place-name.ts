import {
  canonicalizeFinalWord,
  canonicalizeWord,
  isDirection,
  isHighwayPrefix,
  isStreetType,
  splitWords,
} from './words';

export interface NameWord {
  word: string;
  /** In "North Main Street", only "main" is required. */
  role: 'required' | 'direction' | 'streetType';
}

export function parsePlaceName(name: string): NameWord[] {
  return splitWords(name).map((word) => ({ word: canonicalizeWord(word), role: 'required' }));
}

/** At least one word stays required, so "North Avenue" and "E Street" keep their names. */
function parseStreetName(name: string): NameWord[] {
  const words = splitWords(name).map((word, index, { length }) =>
    index === length - 1 ? canonicalizeFinalWord(word) : canonicalizeWord(word),
  );
  let firstIndex = 0;
  let lastIndex = words.length - 1;
  if (lastIndex > 0 && isDirection(words[lastIndex] ?? '')) lastIndex -= 1;
  if (lastIndex > 0 && isStreetType(words[lastIndex] ?? '')) lastIndex -= 1;
  if (lastIndex > 0 && isDirection(words[0] ?? '')) firstIndex = 1;
  if (lastIndex > 1 && isHighwayPrefix(words[0], words[1])) firstIndex = 1;

  return words.map((word, index) => {
    if (index >= firstIndex && index <= lastIndex) return { word, role: 'required' };
    return { word, role: isDirection(word) ? 'direction' : 'streetType' };
  });
}

export function parseName({ kind, name }: { kind: string; name: string }): NameWord[] {
  return kind === 'street' ? parseStreetName(name) : parsePlaceName(name);
}

/** The indexed key: the first two required words, joined so that "Blue Bird" equals "Bluebird". */
export function getSearchKey(nameWords: NameWord[]): string {
  return nameWords
    .filter(({ role }) => role === 'required')
    .slice(0, 2)
    .map(({ word }) => word)
    .join('');
}
