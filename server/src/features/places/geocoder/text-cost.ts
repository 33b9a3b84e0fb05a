import { parseName } from '../text/place-name';
import { isDirection, isStreetType } from '../text/words';
import { costs } from './costs';
import type { Place } from './find-places';
import { getLocalityCost, getStateCost, isStreetSuffix } from './locality-cost';
import { getNameCost } from './name-cost';
import type { AddressQuery } from './parse-query';
import { isInSearchRadius, type SearchArea } from './search-area';
import type { Token } from './token';

/** What is left of a unit that lacks its designator or its number: "3B", "C", "rear", "apt". */
const BARE_UNIT_PATTERN =
  /\d|^(?:[a-z]|apt|apartment|unit|suite|rear|basement|upstairs|downstairs)$/;

const isBareUnit = ({ text, word }: Token) => BARE_UNIT_PATTERN.test(text) && !isDirection(word);

/** Returns the cost of the tokens that follow `typedName`. */
function getRemainderCost(
  typedName: Token[],
  remainder: Token[],
  place: Place,
  area: SearchArea,
): number {
  const hasStreetType = typedName.slice(1).some(({ word }) => isStreetType(word));
  if (isStreetSuffix(remainder) && !(hasStreetType && isInSearchRadius(area, place)))
    return Infinity;

  const localityCost = getLocalityCost(remainder, place, area);
  // Only a street type shows that the name has ended: the 5 of "W 5" is not a unit on West Street.
  if (!hasStreetType || !remainder.some(isBareUnit)) return localityCost;
  const localityTokens = remainder.filter((token) => !isBareUnit(token));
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
    if (isStreetSuffix(typedName) || getNameCost(typedName, name) > 0) return false;
    const stateTokens = tokens.slice(index + name.length);
    return stateTokens.length > 0
      ? getStateCost(stateTokens, town) < Infinity
      : isInSearchRadius(area, town);
  });
}

/** Returns the cost of reading the words of `query` as `place`. Every word must be accounted for. */
export function getTextCost(
  { tokens, houseNumber }: AddressQuery,
  place: Place,
  area: SearchArea,
): number {
  if (place.kind === 'street') return getFullMatchCost(tokens, place, area);
  const isFallback = place.kind === 'town' && endsWithTown(tokens, place, area);
  return Math.min(
    houseNumber ? Infinity : getFullMatchCost(tokens, place, area),
    isFallback ? costs.onlyTownMatches : Infinity,
  );
}
