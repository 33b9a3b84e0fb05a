import { getDistanceMeters, type Point } from '@quadlet/core/geo';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { dataDirectory } from '../../../data-directory';
import { getSearchKey, parsePlaceName } from '../text/place-name';

interface Town extends Point {
  name: string;
  state: string;
}

interface ZipCode extends Town {
  city: string;
}

export interface GeonamesPlace extends Town {
  kind: 'town' | 'zip';
  city?: string;
  searchKey: string;
  zipCount: number;
}

const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;

/** A loaded module is never freed, and each data package takes about 100 MB, hence the process. */
async function runDataScript<Row>(fileName: string): Promise<Row[]> {
  const scriptPath = fileURLToPath(new URL(fileName, dataDirectory));
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--max-semi-space-size=1', scriptPath],
    {
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  // The scripts are part of this package, so their output is not validated.
  return JSON.parse(stdout) as Row[];
}

/** The key is equal for "St. Louis" and "Saint Louis", and for "De Kalb" and "DeKalb". */
function getTownKey({ name, state }: Pick<Town, 'name' | 'state'>): string {
  return [state, ...parsePlaceName(name).map(({ word }) => word)].join('');
}

const getPointKey = ({ lat, lon }: Point) => `${lat},${lon}`;

/** GeoNames puts many campus and PO box codes at their county's center, which towns then share. */
function findSharedPointKeys(zipCodes: ZipCode[]): Set<string> {
  const cityByPointKey = new Map(zipCodes.map((zipCode) => [getPointKey(zipCode), zipCode.city]));
  return new Set(
    zipCodes
      .filter((zipCode) => cityByPointKey.get(getPointKey(zipCode)) !== zipCode.city)
      .map(getPointKey),
  );
}

function groupByTown<Row>(rows: Row[], getKey: (row: Row) => string): Map<string, Row[]> {
  const rowsByTownKey = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    rowsByTownKey.set(key, [...(rowsByTownKey.get(key) ?? []), row]);
  }
  return rowsByTownKey;
}

/**
 * Picks the one of `sameNameTowns` that `zipCodes` belong to: California has two Burbanks.
 * A postal name that is not a GeoNames town, such as "New York", lies at its middle ZIP code.
 */
function selectTown(sameNameTowns: Town[], zipCodes: ZipCode[]): Town | undefined {
  const sortedZipCodes = zipCodes.toSorted((first, second) => first.lat - second.lat);
  const middle = sortedZipCodes[Math.floor(zipCodes.length / 2)];
  if (!middle) return sameNameTowns[0];
  const [nearest] = sameNameTowns.toSorted(
    (first, second) => getDistanceMeters(first, middle) - getDistanceMeters(second, middle),
  );
  return nearest ?? { name: middle.city, state: middle.state, lat: middle.lat, lon: middle.lon };
}

/** Returns the US towns and ZIP codes. */
export async function readGeonames(): Promise<GeonamesPlace[]> {
  const townsByKey = groupByTown(await runDataScript<Town>('print-towns.js'), getTownKey);
  const zipCodes = await runDataScript<ZipCode>('print-zip-codes.js');
  const zipCodesByTownKey = groupByTown(zipCodes, ({ city, state }) =>
    getTownKey({ name: city, state }),
  );
  const sharedPointKeys = findSharedPointKeys(zipCodes);

  const places: GeonamesPlace[] = [];
  for (const key of new Set([...townsByKey.keys(), ...zipCodesByTownKey.keys()])) {
    const townZipCodes = zipCodesByTownKey.get(key) ?? [];
    const town = selectTown(townsByKey.get(key) ?? [], townZipCodes);
    if (!town) continue;
    const searchKey = getSearchKey(parsePlaceName(town.name));
    places.push({ kind: 'town', searchKey, zipCount: townZipCodes.length, ...town });

    for (const zipCode of townZipCodes) {
      const { lat, lon } = sharedPointKeys.has(getPointKey(zipCode)) ? town : zipCode;
      places.push({ kind: 'zip', searchKey: zipCode.name, zipCount: 0, ...zipCode, lat, lon });
    }
  }
  return places;
}
