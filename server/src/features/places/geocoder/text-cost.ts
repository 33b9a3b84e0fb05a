import { parseName } from '../text/place-name';
import { isDirection, isStreetType } from '../text/words';
import { costs } from './costs';
import type { Place } from './find-places';
import { getLocalityCost, getStateCost, isLoneStreetWord } from './locality-cost';
import { getNameCost } from './name-cost';
import type { AddressQuery } from './parse-query';
import { isInSearchRadius, type SearchArea } from './search-area';
import type { Token } from './token';

const MAX_SHORT_WORD_LENGTH = 4;

const UNIT_WORDS = [
  'apt',
  'apartment',
  'unit',
  'suite',
  'rear',
  'basement',
  'upstairs',
  'downstairs',
];

/** What `splitUnits` leaves behind: "3B" or "C" alone, or a lone or misspelled "apartment". */
function isUnitToken({ text, word, corrections }: Token): boolean {
  if (isDirection(word)) return false;
  return (
    /\d|^[a-z]$/.test(text) ||
    UNIT_WORDS.some((unitWord) => text === unitWord || corrections.has(unitWord))
  );
}

/** Returns the cost of the tokens that follow `typedName`. */
function getRemainderCost(
  typedName: Token[],
  remainder: Token[],
  place: Place,
  area: SearchArea,
): number {
  // The "Ct" of "Oak Ct" is no state, but that of "Oak St Ct" can be.
  const hasStreetType = typedName.slice(1).some(({ word }) => isStreetType(word));
  const isAmbiguous = place.kind === 'street' && isLoneStreetWord(remainder);
  if (isAmbiguous && !(hasStreetType && isInSearchRadius(area, place))) return Infinity;

  const localityCost = getLocalityCost(remainder, place, area);
  // "University of Wisconsin" is more likely the campus than University Avenue, Wisconsin.
  if (place.kind === 'street' && !hasStreetType && getStateCost(remainder, place) === 0)
    return localityCost + costs.extraWord;
  // The 5 of "W 5" is not a unit on West Street.
  if (place.kind !== 'street' || isLoneStreetWord(typedName) || !remainder.some(isUnitToken))
    return localityCost;
  const localityTokens = remainder.filter((token) => !isUnitToken(token));
  return Math.min(localityCost, costs.ignoredUnit + getLocalityCost(localityTokens, place, area));
}

/** Tries each position at which the name may end and the town begin. */
function getFullMatchCost(tokens: Token[], place: Place, area: SearchArea): number {
  const name = parseName(place);
  const splitCosts = tokens.map((_token, index) => {
    const typedName = tokens.slice(0, index + 1);
    const nameCost = getNameCost(typedName, name, { isStreet: place.kind === 'street' });
    if (nameCost === Infinity) return Infinity;
    return nameCost + getRemainderCost(typedName, tokens.slice(index + 1), place, area);
  });
  return Math.min(...splitCosts);
}

/** Whether `tokens` end with the name of `town`, and either its state or its distance confirms it. */
function endsWithTown(tokens: Token[], town: Place, area: SearchArea): boolean {
  const name = parseName(town);
  return tokens.some((_token, index) => {
    const typedName = tokens.slice(index, index + name.length);
    if (isLoneStreetWord(typedName) || getNameCost(typedName, name) > 0) return false;
    const stateTokens = tokens.slice(index + name.length);
    return stateTokens.length > 0
      ? getStateCost(stateTokens, town) < Infinity
      : isInSearchRadius(area, town);
  });
}

/** Nearly any short word, such as "TBD" or "NYC", is one typo from the name of some town. */
function isShortWord(tokens: Token[]): boolean {
  return tokens.map(({ text }) => text).join('').length <= MAX_SHORT_WORD_LENGTH;
}

/** Returns the cost of reading the words of `query` as `place`. Every word must be accounted for. */
export function getTextCost(
  { tokens, houseNumber }: AddressQuery,
  place: Place,
  area: SearchArea,
): number {
  const fullMatchCost = getFullMatchCost(tokens, place, area);
  if (place.kind === 'street') return fullMatchCost;
  if (isShortWord(tokens) && fullMatchCost >= costs.typo) return Infinity;
  const ignoredNumberCost = isInSearchRadius(area, place) ? costs.onlyTownMatches : Infinity;
  return Math.min(
    fullMatchCost + (houseNumber ? ignoredNumberCost : 0),
    place.kind === 'town' && endsWithTown(tokens, place, area) ? costs.onlyTownMatches : Infinity,
  );
}
