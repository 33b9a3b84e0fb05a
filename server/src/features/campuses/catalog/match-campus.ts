import { getDistanceMeters, type Point } from '@quadlet/core/geo';

const SAME_BLOCK_METERS = 500;
const SAME_SITE_METERS = 3000;
const SAME_TOWN_METERS = 25_000;
const METERS_PER_LATITUDE_DEGREE = 111_000;

interface NamedCampus extends Point {
  name: string;
  domains: string[];
  isProvisional?: boolean;
}

function getNameWords(name: string): string[] {
  const words = name.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
  return words.filter((word) => !['the', 'at', 'and', 'main', 'campus'].includes(word));
}

function containsName(name: string, otherName: string): boolean {
  const words = getNameWords(name);
  return getNameWords(otherName).every((word) => words.includes(word));
}

function hasSameName(first: NamedCampus, second: NamedCampus): boolean {
  return getNameWords(first.name).join(' ') === getNameWords(second.name).join(' ');
}

/** A shared domain alone is not enough: the colleges of cuny.edu can be 2 km apart. */
function isSameInstitution(campus: NamedCampus, record: NamedCampus): boolean {
  if (!record.domains.some((domain) => campus.domains.includes(domain))) return false;
  // A student's name and pin for a campus are approximate.
  if (campus.isProvisional) return true;
  const distanceMeters = getDistanceMeters(campus, record);
  if (distanceMeters <= SAME_BLOCK_METERS) return true;
  if (distanceMeters > SAME_SITE_METERS) return false;
  const hasOwnDomain = campus.domains.some((domain) => domain === record.domains[0]);
  return hasOwnDomain || containsName(record.name, campus.name);
}

/** Returns the member of `campuses` that `record` describes, if there is one. */
export function matchCampus<Campus extends NamedCampus>(
  campuses: Campus[],
  record: NamedCampus,
): Campus | undefined {
  const nearbyCampuses = campuses
    // Comparing latitudes first skips the trigonometry for nearly all campuses.
    .filter(({ lat }) => Math.abs(lat - record.lat) * METERS_PER_LATITUDE_DEGREE < SAME_TOWN_METERS)
    .filter((campus) => getDistanceMeters(campus, record) <= SAME_TOWN_METERS)
    .sort((first, second) => getDistanceMeters(first, record) - getDistanceMeters(second, record));
  return (
    nearbyCampuses.find((campus) => hasSameName(campus, record)) ??
    nearbyCampuses.find((campus) => isSameInstitution(campus, record))
  );
}
