import { getDistanceMeters } from '@quadlet/core/geo';
import { parsePlaceName } from '../text/place-name';
import { getStateName } from '../text/states';
import { isDirection, isStreetType } from '../text/words';
import { costs } from './costs';
import type { Place } from './find-places';
import { getNameCost } from './name-cost';
import { isInSearchRadius, type SearchArea } from './search-area';
import type { Token } from './token';

/** Postal towns and municipalities overlap, so a valid query can name a neighboring town. */
const NEIGHBORING_TOWN_RADIUS_METERS = 25_000;

/** A lone "St" or "N" belongs to the street. It is neither Street, Maryland nor half of "Newark". */
export function isLoneStreetWord([token, ...laterTokens]: Token[]): boolean {
  if (!token || laterTokens.length > 0) return false;
  return isStreetType(token.word) || isDirection(token.word);
}

export function getStateCost(tokens: Token[], { state }: Place): number {
  if (!state) return Infinity;
  const isStateCode = tokens.length === 1 && tokens[0]?.text === state.toLowerCase();
  return isStateCode ? 0 : getNameCost(tokens, parsePlaceName(getStateName(state)));
}

function getTownCost(tokens: Token[], place: Place, area: SearchArea): number {
  if (tokens.length === 0)
    return place.kind !== 'street' || isInSearchRadius(area, place) ? 0 : Infinity;
  if (place.kind === 'town') return Infinity;

  const ownTownCost = getNameCost(tokens, parsePlaceName(place.city ?? ''));
  const isNeighboringTown = area.localities.some(
    (locality) =>
      getDistanceMeters(locality, place) <= NEIGHBORING_TOWN_RADIUS_METERS &&
      getNameCost(tokens, parsePlaceName(locality.name)) === 0,
  );
  if (!isNeighboringTown) return ownTownCost;
  const isConfirmedByZip = area.zipPlace?.city === place.city;
  return Math.min(ownTownCost, isConfirmedByZip ? costs.extraWord : costs.neighboringTown);
}

/** Returns the cost of reading `tokens` as the town and the state of `place`. Both are optional. */
export function getLocalityCost(tokens: Token[], place: Place, area: SearchArea): number {
  const costsWithState = tokens.map((_token, stateIndex) => {
    const stateCost = getStateCost(tokens.slice(stateIndex), place);
    if (stateCost === Infinity) return Infinity;
    return stateCost + getTownCost(tokens.slice(0, stateIndex), place, area);
  });
  return Math.min(getTownCost(tokens, place, area), ...costsWithState);
}
