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
/** A ZIP code that is further than this from its town belongs to another town of the same name. */
const MAX_TOWN_DISTANCE_METERS = 150_000;

/** A loaded module is never freed, and each data package takes about 100 MB, hence the process. */
async function runDataScript<Row>(fileName: string): Promise<Row[]> {
  const scriptPath = fileURLToPath(new URL(fileName, dataDirectory));
  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath], {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return JSON.parse(stdout) as Row[];
}

/** The key is equal for "St. Louis" and "Saint Louis", and for "De Kalb" and "DeKalb". */
function createTownEntry({ name, state, lat, lon }: Town): [key: string, town: GeonamesPlace] {
  const nameWords = parsePlaceName(name);
  const key = state + nameWords.map(({ word }) => word).join('');
  return [
    key,
    { kind: 'town', name, state, lat, lon, searchKey: getSearchKey(nameWords), zipCount: 0 },
  ];
}

const getPointKey = ({ lat, lon }: Point) => `${lat},${lon}`;

/** GeoNames puts many campus and PO box codes at their county's centre, which towns then share. */
function findSharedPointKeys(zipCodes: ZipCode[]): Set<string> {
  const cityByPointKey = new Map(zipCodes.map((zipCode) => [getPointKey(zipCode), zipCode.city]));
  return new Set(
    zipCodes
      .filter((zipCode) => cityByPointKey.get(getPointKey(zipCode)) !== zipCode.city)
      .map(getPointKey),
  );
}

/** Returns the US towns and ZIP codes. A postal name, such as "New York", counts as a town. */
export async function readGeonames(): Promise<GeonamesPlace[]> {
  const townByKey = new Map((await runDataScript<Town>('print-towns.js')).map(createTownEntry));
  const zipCodes = await runDataScript<ZipCode>('print-zip-codes.js');
  const sharedPointKeys = findSharedPointKeys(zipCodes);

  const zipPlaces: GeonamesPlace[] = [];
  for (const zipCode of zipCodes) {
    const [townKey, postalTown] = createTownEntry({ ...zipCode, name: zipCode.city });
    const town = townByKey.get(townKey) ?? postalTown;
    town.zipCount += 1;
    townByKey.set(townKey, town);

    const isMisplaced =
      sharedPointKeys.has(getPointKey(zipCode)) &&
      getDistanceMeters(town, zipCode) <= MAX_TOWN_DISTANCE_METERS;
    const { lat, lon } = isMisplaced ? town : zipCode;
    const { name, city, state } = zipCode;
    zipPlaces.push({ kind: 'zip', name, city, state, lat, lon, searchKey: name, zipCount: 0 });
  }
  return [...townByKey.values(), ...zipPlaces];
}
