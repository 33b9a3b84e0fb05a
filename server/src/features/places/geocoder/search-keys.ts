import { isDirection, isHighwayPrefix } from '../text/words';
import type { Token } from './token';

/** Values to look up in `places."searchKey"`, which `getSearchKey` defines. */
export interface SearchKeys {
  keys: string[];
  prefixes: string[];
}

const MIN_PREFIX_LENGTH = 2;
/** "North West Main" has two. */
const MAX_LEADING_DIRECTION_COUNT = 2;

const getSpellings = (token?: Token) => (token ? [...new Set([token.text, token.word])] : []);

const joinPairs = (heads: string[], tails: string[]) =>
  heads.flatMap((head) => tails.map((tail) => head + tail));

/** Three tokens can spell two words, as "Mc Kellips Park" does. */
function getExactKeys([first, second, third]: Token[]): string[] {
  const twoWordKeys = joinPairs(getSpellings(first), getSpellings(second));
  return [...getSpellings(first), ...twoWordKeys, ...joinPairs(twoWordKeys, getSpellings(third))];
}

function getCorrectedKeys([first, second]: Token[]): string[] {
  const firstCorrections = [...(first?.corrections ?? [])];
  return [
    ...firstCorrections,
    ...joinPairs(firstCorrections, second ? [second.word] : []),
    ...joinPairs(getSpellings(first), [...(second?.corrections ?? [])]),
  ];
}

function getKeyPrefixes([first, second]: Token[]): string[] {
  if (first?.isLast) return first.text.length >= MIN_PREFIX_LENGTH ? getSpellings(first) : [];
  return second?.isLast ? joinPairs(getSpellings(first), [second.text]) : [];
}

function canBeOptionalWord({ word, corrections }: Token, nextToken?: Token): boolean {
  return [word, ...corrections].some(
    (candidate) => isDirection(candidate) || isHighwayPrefix(candidate, nextToken?.word),
  );
}

/** Returns the keys of every name that `tokens` may start with, after any optional word. */
export function getNameKeys(tokens: Token[]): SearchKeys {
  const nameStarts = [tokens];
  for (const [index, token] of tokens.slice(0, MAX_LEADING_DIRECTION_COUNT).entries()) {
    if (!canBeOptionalWord(token, tokens[index + 1])) break;
    nameStarts.push(tokens.slice(index + 1));
  }
  return {
    keys: [...nameStarts.flatMap(getExactKeys), ...nameStarts.flatMap(getCorrectedKeys)],
    prefixes: nameStarts.flatMap(getKeyPrefixes),
  };
}

/** Returns the keys of every name that is spelled correctly anywhere in `tokens`. */
export function getLocalityKeys(tokens: Token[]): string[] {
  return tokens.flatMap((_token, index) => getExactKeys(tokens.slice(index)));
}
