import {
  COUNTRY_SUFFIX,
  MAX_GEOCODE_RESULTS,
  type GeocodeResult,
} from '@quadlet/core/places/geocode';
import { parseName } from '../text/place-name';
import {
  costs,
  getDistanceCost,
  getTownSizeBonus,
  MAX_COST_GAP,
  UNCERTAIN_TEXT_COST,
} from './costs';
import type { Place } from './find-places';
import type { HouseLocation } from './locate-house';
import type { AddressQuery } from './parse-query';
import { getCenterDistanceMeters, type SearchArea } from './search-area';

export interface Match {
  place: Place;
  textCost: number;
  house?: HouseLocation;
}

const costByMethod = {
  listed: 0,
  interpolated: costs.interpolatedNumber,
  nearest: costs.unknownNumber,
};

function getHouseCost({ house }: Match, { houseNumber, zip }: AddressQuery): number {
  if (!houseNumber) return 0;
  const zipCost = zip && zip !== house?.zip ? costs.differentZip : 0;
  // A street with no numbers at all ranks just below one that lacks only this number.
  return zipCost + (house ? costByMethod[house.method] : costs.unknownNumber + 1);
}

/** Returns `matches` with their total costs, cheapest first. The newer import wins a tie. */
export function sortMatches(matches: Match[], query: AddressQuery, area: SearchArea) {
  return matches
    .map((match) => {
      const { place, textCost, house } = match;
      const distanceCost = getDistanceCost(getCenterDistanceMeters(area, house?.point ?? place));
      const cost =
        textCost + getHouseCost(match, query) + distanceCost - getTownSizeBonus(place.zipCount);
      return { ...match, cost };
    })
    .sort((first, second) => first.cost - second.cost || second.place.id - first.place.id);
}

/** A typed ZIP code of another town suggests a street of the same name there. */
function isContradictedByZip({ place, house }: Match, { zipPlace }: SearchArea): boolean {
  return zipPlace !== undefined && zipPlace.name !== house?.zip && zipPlace.city !== place.city;
}

function formatResult(
  match: Match,
  { houseNumber }: AddressQuery,
  area: SearchArea,
): GeocodeResult {
  const { place, textCost, house } = match;
  const isCertain = textCost < UNCERTAIN_TEXT_COST && !isContradictedByZip(match, area);
  const isAddress = houseNumber && house && house.method !== 'nearest' && isCertain;
  const name = isAddress ? `${houseNumber.label} ${place.name}` : place.name;
  const region = [place.state, isAddress && house.zip].filter(Boolean).join(' ');
  const placePrecision = place.kind === 'street' ? 'street' : 'place';
  const { lat, lon } = house?.point ?? place;
  return {
    id: place.id,
    lat: lat.toFixed(6),
    lon: lon.toFixed(6),
    display_name: [name, place.city, region].filter(Boolean).join(', ') + COUNTRY_SUFFIX,
    precision: isAddress ? 'address' : placePrecision,
  };
}

/** Equal for "N Main St" and "North Main Street" in one town, which two sources may both list. */
function getDuplicateKey({ place }: Match): string {
  return [...parseName(place).map(({ word }) => word), place.city, place.state].join();
}

export function rankResults(
  matches: Match[],
  query: AddressQuery,
  area: SearchArea,
): GeocodeResult[] {
  const sortedMatches = sortMatches(matches, query, area);
  const maxCost = (sortedMatches[0]?.cost ?? 0) + MAX_COST_GAP;
  const closeMatches = sortedMatches.filter(({ cost }) => cost <= maxCost);
  const keys = closeMatches.map(getDuplicateKey);
  return closeMatches
    .filter((match, index) => keys.indexOf(getDuplicateKey(match)) === index)
    .slice(0, MAX_GEOCODE_RESULTS)
    .map((match) => formatResult(match, query, area));
}
