import type { NameWord } from '../text/place-name';
import { isDirection, isHighwayPrefix, isStreetType } from '../text/words';
import { costs } from './costs';
import type { Token } from './token';

const omissionCostByRole = {
  required: Infinity,
  direction: costs.omittedDirection,
  streetType: costs.omittedStreetType,
};

function getWordCost(token?: Token, nameWord?: NameWord): number {
  if (!token || !nameWord) return Infinity;
  const { word } = nameWord;
  if (token.word === word || token.text === word) return 0;
  if (token.isLast && word.startsWith(token.text) && !/^\d/.test(word)) return costs.halfTypedWord;
  return token.corrections.has(word) ? costs.typo : Infinity;
}

/** The cost of reading the first two `tokens` as `nameWord`, as in "Mc Clintock". */
function getSplitWordCost([first, second]: Token[], nameWord?: NameWord): number {
  if (!first || !second || !nameWord) return Infinity;
  const spellings = [first.text + second.text, first.word + second.word];
  return spellings.includes(nameWord.word) ? costs.differentSpacing : Infinity;
}

/** The cost of reading `token` as the first two `nameWords`, as in "LaJolla". */
function getJoinedWordsCost([first, second]: NameWord[], token?: Token): number {
  if (!first || !second) return Infinity;
  return token?.text === first.word + second.word ? costs.differentSpacing : Infinity;
}

/** The cost of the first of `tokens` having no counterpart in a street's name. */
function getExtraTokenCost([token, ...laterTokens]: Token[], streetName: NameWord[]): number {
  if (!token) return Infinity;
  if (isHighwayPrefix(token.word, laterTokens[0]?.word)) return costs.extraWord;
  if (isDirection(token.word)) {
    const isContradicted = streetName.some(
      ({ role, word }) => role === 'direction' && word !== token.word,
    );
    return isContradicted ? Infinity : costs.extraWord;
  }
  if (isStreetType(token.word) && laterTokens.every(({ word }) => isDirection(word))) {
    const hasStreetType = streetName.some(({ role }) => role === 'streetType');
    return hasStreetType ? costs.differentStreetType : costs.extraWord;
  }
  return Infinity;
}

/** Returns the cost of the cheapest alignment of `typedName` with `name`: an edit distance on words. */
export function getNameCost(
  typedName: Token[],
  name: NameWord[],
  { isStreet = false } = {},
): number {
  function alignWords(tokens: Token[], nameWords: NameWord[]): number {
    const [token] = tokens;
    const [nameWord] = nameWords;
    if (!token && !nameWord) return 0;

    const wordCost = getWordCost(token, nameWord);
    const steps = [
      { tokenCount: 1, wordCount: 1, cost: wordCost },
      { tokenCount: 2, wordCount: 1, cost: getSplitWordCost(tokens, nameWord) },
      { tokenCount: 1, wordCount: 2, cost: getJoinedWordsCost(nameWords, token) },
      { tokenCount: 1, wordCount: 0, cost: isStreet ? getExtraTokenCost(tokens, name) : Infinity },
      {
        tokenCount: 0,
        wordCount: 1,
        cost: nameWord ? omissionCostByRole[nameWord.role] : Infinity,
      },
    ];
    const totals = steps
      .filter(({ cost }) => cost < Infinity)
      .map(
        ({ tokenCount, wordCount, cost }) =>
          cost + alignWords(tokens.slice(tokenCount), nameWords.slice(wordCount)),
      );
    const halfTypedNameCost = token?.isLast ? wordCost + costs.halfTypedName : Infinity;
    return Math.min(halfTypedNameCost, ...totals);
  }

  return alignWords(typedName, name);
}
