/**
 * What each difference between the query and a candidate costs. The lowest total ranks first, and
 * `Infinity` means no match. The order matters more than the values: for example, a typo costs more
 * than an unknown house number, so "12 Elm St" prefers Elm Street to 12 Elk Street.
 */
export const costs = {
  omittedStreetType: 3,
  campusShortName: 3,
  omittedDirection: 5,
  differentSpacing: 5,
  ignoredUnit: 5,
  halfTypedWord: 8,
  halfTypedName: 9,
  extraWord: 10,
  differentZip: 10,
  interpolatedNumber: 10,
  unknownNumber: 20,
  typo: 30,
  differentStreetType: 55,
  neighboringTown: 55,
  onlyZipMatches: 90,
  onlyTownMatches: 100,
};

/** From this text cost on, a match is offered as a street, so the student has to confirm the pin. */
export const UNCERTAIN_TEXT_COST = 55;

/** A result that costs this much more than the best one is not shown. */
export const MAX_COST_GAP = 28;

const METERS_PER_COST_UNIT = 3000;
/** Below the cost of a typo, so that a distant Boston ranks above a nearby Bolton. */
const MAX_DISTANCE_COST = 25;

export function getDistanceCost(distanceMeters: number): number {
  return Math.min(distanceMeters / METERS_PER_COST_UNIT, MAX_DISTANCE_COST);
}

/** Subtracted from a town's cost. The largest city gets less than a half-typed word costs. */
export function getTownSizeBonus(zipCount: number): number {
  return Math.log1p(zipCount);
}
