import type { Point } from '@quadlet/core/geo';
import type { GeocodeResult } from '@quadlet/core/places/geocode';
import type { Database } from '../../../db/database';
import { costs } from './costs';
import {
  findCampusesByInitials,
  findCampusesByName,
  findCampusesByShortName,
} from './find-campuses';
import { findIntersection } from './find-intersection';
import {
  findLocalities,
  findNearestRanges,
  findPlaces,
  formatOrigin,
  type Place,
} from './find-places';
import { locateHouse } from './locate-house';
import { parseQuery, type AddressQuery } from './parse-query';
import { rankResults, sortMatches, type Match } from './rank-results';
import type { SearchArea } from './search-area';
import { getLocalityKeys, getNameKeys } from './search-keys';
import { getTextCost } from './text-cost';

/** House numbers are looked up for this many of the best matches. */
const MAX_MATCH_COUNT = 30;
const MAX_INTERSECTING_STREET_COUNT = 4;
const INTERSECTION_PATTERN = /^(?:corner of )?(.+?)(?:[&/@]| and | at )(.+)$/i;

async function findSearchArea(
  db: Database,
  { tokens, zip }: AddressQuery,
  near?: Point,
): Promise<SearchArea> {
  const places = await findLocalities(db, { keys: getLocalityKeys(tokens).concat(zip ?? []) });
  const zipPlace = places.find(({ kind, name }) => kind === 'zip' && name === zip);
  return {
    center: zipPlace ?? near,
    zipPlace,
    localities: places.filter(({ kind }) => kind !== 'zip'),
  };
}

async function matchPlaces(db: Database, query: AddressQuery, area: SearchArea): Promise<Match[]> {
  const origins = [area.center ?? [], area.localities].flat().map(formatOrigin);
  const places = await findPlaces(db, { ...getNameKeys(query.tokens), origins });
  const placeById = new Map([...places, ...area.localities].map((place) => [place.id, place]));
  return [...placeById.values()].map((place) => ({
    place,
    textCost: getTextCost(query, place, area),
  }));
}

function findAbbreviatedCampuses(db: Database, text: string) {
  const [, initials, suffix] = /^([a-z]{2,4}) (.{4,})$/.exec(text) ?? [];
  return initials && suffix
    ? findCampusesByInitials(db, { initials, suffix })
    : findCampusesByShortName(db, { text });
}

async function matchCampuses(
  db: Database,
  query: AddressQuery,
  area: SearchArea,
): Promise<Match[]> {
  if (query.houseNumber) return [];
  const text = query.tokens.map((token) => token.text).join(' ');
  const origin = area.center ? formatOrigin(area.center) : null;
  const namedCampuses = await findCampusesByName(db, { text, origin });
  const abbreviatedCampuses = await findAbbreviatedCampuses(db, text);
  return [
    ...namedCampuses.map((place) => ({ place, textCost: getTextCost(query, place, area) })),
    ...abbreviatedCampuses.map((place) => ({ place, textCost: costs.campusShortName })),
  ];
}

async function addHouseLocations(
  db: Database,
  matches: Match[],
  { houseNumber, zip }: AddressQuery,
): Promise<Match[]> {
  if (!houseNumber) return matches;
  const streetIds = matches.map(({ place }) => place.id);
  const ranges = await findNearestRanges(db, { streetIds, houseNumber: houseNumber.value });
  return matches.map((match) => {
    const streetRanges = ranges.filter(({ streetId }) => streetId === match.place.id);
    return { ...match, house: locateHouse(streetRanges, houseNumber.value, zip) };
  });
}

async function matchStreets(db: Database, query: AddressQuery, area: SearchArea): Promise<Place[]> {
  const matches = (await matchPlaces(db, query, area)).filter(
    ({ place, textCost }) => place.kind === 'street' && textCost < costs.typo,
  );
  return sortMatches(matches, query, area)
    .slice(0, MAX_INTERSECTING_STREET_COUNT)
    .map(({ place }) => place);
}

/** Reads `text` as two streets, as in "Mill Ave & 5th St, Tempe". */
async function matchIntersection(db: Database, text: string, area: SearchArea): Promise<Match[]> {
  const [, firstText, secondText] = INTERSECTION_PATTERN.exec(text) ?? [];
  if (!firstText || !secondText) return [];
  const firstStreets = await matchStreets(db, parseQuery(firstText), area);
  const secondStreets = await matchStreets(db, parseQuery(secondText), area);
  const place = await findIntersection(db, firstStreets, secondStreets);
  return place ? [{ place, textCost: 0 }] : [];
}

/** Returns the best matches for `text`, preferring those close to `near`. */
export async function geocodeText(
  db: Database,
  text: string,
  near?: Point,
): Promise<GeocodeResult[]> {
  const query = parseQuery(text);
  const area = await findSearchArea(db, query, near);
  const matches = [
    ...(await matchPlaces(db, query, area)),
    ...(await matchCampuses(db, query, area)),
    ...(query.houseNumber ? [] : await matchIntersection(db, text, area)),
    ...(area.zipPlace ? [{ place: area.zipPlace, textCost: costs.onlyZipMatches }] : []),
  ].filter(({ textCost }) => textCost < Infinity);

  const bestMatches = sortMatches(matches, query, area).slice(0, MAX_MATCH_COUNT);
  return rankResults(await addHouseLocations(db, bestMatches, query), query, area);
}
