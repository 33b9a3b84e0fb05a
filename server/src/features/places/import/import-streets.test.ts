import { getDistanceMeters } from '@quadlet/core/geo';
import { getResultPoint } from '@quadlet/core/places/geocode';
import { encodeOsmPbf } from '@quadlet/dev/testing/fixtures/osm-pbf';
import { formatOpenAddresses, setUpFileWriter } from '@quadlet/dev/testing/fixtures/places';
import { encodeShapefile, tigerSample } from '@quadlet/dev/testing/fixtures/shapefile';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { geocodeText } from '../geocoder/geocode';
import { importStreets, type ImportOptions } from './import-streets';

const server = setUpTestServer();
const writeFile = setUpFileWriter();

const osmPbf = encodeOsmPbf([
  { type: 'node', id: 1, lat: 41.32, lon: -105.58 },
  { type: 'node', id: 2, lat: 41.322, lon: -105.58 },
  {
    type: 'node',
    id: 3,
    lat: 41.33,
    lon: -105.58,
    tags: { 'addr:housenumber': '1;3', 'addr:street': 'Node Road' },
  },
  {
    type: 'way',
    id: 1,
    refs: [1, 2, 1],
    tags: { 'addr:housenumber': '5', 'addr:street': 'Outline Road' },
  },
  {
    type: 'way',
    id: 2,
    refs: [1, 2, 3],
    tags: { highway: 'residential', name: 'Unnumbered Road' },
  },
  { type: 'way', id: 3, refs: [2, 3, 2] },
  {
    type: 'relation',
    id: 1,
    members: [{ type: 'way', ref: 3, role: 'outer' }],
    tags: { 'addr:housenumber': '7', 'addr:street': 'Relation Road' },
  },
]);

function importFile(fileName: string, content: string | Uint8Array, options?: ImportOptions) {
  return importStreets(server.db, writeFile(fileName, content), options);
}

const importRows = (fileName: string, ...rows: string[]) =>
  importFile(fileName, formatOpenAddresses(rows));

async function findNames(text: string): Promise<string[]> {
  return (await geocodeText(server.db, text)).map((result) => result.display_name);
}

async function getErrorMeters(text: string, lat: number, lon: number): Promise<number> {
  const [result] = await geocodeText(server.db, text);
  return result ? getDistanceMeters(getResultPoint(result), { lat, lon }) : Infinity;
}

describe('TIGER/Line', () => {
  beforeAll(() => {
    writeFile('county.dbf', tigerSample.dbf);
    return importFile('county.shp', tigerSample.shp);
  });

  it('places a number along its range, on the left side', async () => {
    expect(await getErrorMeters('150 Grand Ave, Laramie', 41.311, -105.59012)).toBeLessThan(1);
  });

  it('places a number along a descending range, on the right side', async () => {
    expect(await getErrorMeters('101 Grand Ave, Laramie', 41.312, -105.58988)).toBeLessThan(1);
  });

  it('names the missing fields of another kind of shapefile', async () => {
    const roads = encodeShapefile(
      [
        [-105, 41],
        [-105, 42],
      ],
      { FULLNAME: 'Grand Ave' },
    );
    writeFile('roads.dbf', roads.dbf);

    await expect(importFile('roads.shp', roads.shp)).rejects.toThrow(/ADDRFEAT.*LFROMHN/);
  });

  it('rejects a truncated .shp file', async () => {
    writeFile('cut.dbf', tigerSample.dbf);

    await expect(importFile('cut.shp', tigerSample.shp.subarray(0, -8))).rejects.toThrow(
      'truncated',
    );
  });
});

describe('OpenStreetMap', () => {
  beforeAll(() => importFile('town.osm.pbf', osmPbf));

  it.each([
    ['each number of a node', '3 Node Road', 41.33],
    ["a building's centre", '5 Outline Road', 41.321],
    ['a street without addresses', 'Unnumbered Road', 41.322],
    ['a building that is a relation', '7 Relation Road', 41.326],
  ])('reads %s', async (_element, text, expectedLat) => {
    expect(await getErrorMeters(text, expectedLat, -105.58)).toBeLessThan(1);
  });
});

describe('JSON Lines', () => {
  it.each([
    [
      '12 Sample Street, Springfield, United States',
      '12 Sample Street, Springfield, NY',
      'address',
    ],
    [
      '14, Long Street, Soho, Gotham, Kings County, New York, 10012, United States',
      '14 Long Street, Gotham, NY 10012',
      'address',
    ],
    ['Example Avenue, Springfield, NY, United States', 'Example Avenue, Springfield, NY', 'street'],
    [
      'Example Heights, Springfield, NY, United States',
      'Example Heights, Springfield, NY',
      'place',
    ],
  ])('reads "%s"', async (displayName, expectedName, precision) => {
    await importFile(
      'places.jsonl',
      JSON.stringify({ id: 1, lat: '40.7291', lon: '-73.9965', display_name: displayName }),
    );

    const [result] = await geocodeText(server.db, expectedName);

    expect(result).toMatchObject({ display_name: `${expectedName}, United States`, precision });
  });
});

describe('a record without a town', () => {
  it('takes it from the options', async () => {
    await importFile('options.csv', formatOpenAddresses(['-105.59,41.31,1,OPTION ST NE,,,']), {
      city: 'Gem City',
      state: 'WY',
    });

    expect(await findNames('1 Option St')).toEqual(['1 Option St NE, Gem City, WY, United States']);
  });

  it('takes it from a ZIP code that lost its leading zero', async () => {
    await importRows('zip.csv', '-71.1,42.36,1,Postal St,,,2139');

    expect(await findNames('1 Postal St')).toEqual([
      '1 Postal St, Cambridge, MA 02139, United States',
    ]);
  });

  it('takes it from the nearest ZIP code', async () => {
    await importRows('position.csv', '-105.59,41.31,1,Position St,,,');

    expect(await findNames('1 Position St')).toEqual(['1 Position St, Laramie, WY, United States']);
  });
});

describe('a second import', () => {
  beforeEach(() => importRows('city.csv', '-105.59,41.31,1,Original St,Laramie,WY,'));

  it('replaces the first import of that file', async () => {
    await importRows('city.csv', '-105.59,41.31,1,Revised St,Laramie,WY,');

    expect(await findNames('1 Original St')).toEqual([]);
  });

  it('corrects the town that the first import gave', async () => {
    await importFile('city.csv', formatOpenAddresses(['-105.59,41.31,1,Original St,,,']), {
      city: 'Gem City',
    });

    expect(await findNames('1 Original St')).toEqual([
      '1 Original St, Gem City, WY, United States',
    ]);
  });

  it('keeps a file of the same name from another town', async () => {
    await importRows('city.csv', '-104.82,41.14,1,Capitol St,Cheyenne,WY,');

    expect(await findNames('1 Original St')).toHaveLength(1);
  });

  it('keeps the old data when it fails', async () => {
    const result = importRows(
      'city.csv',
      '-105.59,41.31,1,Revised St,Laramie,WY,',
      'x,41,2,A St,,,',
    );

    await expect(result).rejects.toThrow('Nothing was changed');
    expect(await findNames('1 Original St')).toHaveLength(1);
  });
});

it('places an address that has several buildings at the central one', async () => {
  await importRows(
    'complex.csv',
    ...[41.31, 41.311, 41.313].map((lat) => `-105.59,${lat},1,Complex Way,Laramie,WY,`),
  );

  expect(await getErrorMeters('1 Complex Way', 41.311, -105.59)).toBeLessThan(1);
});

it('reads a house number with a thousands separator', async () => {
  await importRows('grouped.csv', '-105.59,41.31,"1,216",Grouped St,Laramie,WY,');

  expect(await findNames('1216 Grouped St')).toEqual([
    '1216 Grouped St, Laramie, WY, United States',
  ]);
});

it('reports progress after each batch', async () => {
  const rows = Array.from({ length: 5001 }, () => '-105.59,41.31,1,Batch St,Laramie,WY,');
  const recordCounts: number[] = [];

  await importFile('large.csv', formatOpenAddresses(rows), {
    onProgress: (count) => recordCounts.push(count),
  });

  expect(recordCounts).toEqual([5000, 5001]);
});

it.each([
  ['notes.pdf', 'unknown format', '%PDF'],
  ['people.csv', 'lacks the CSV columns NUMBER, STREET', 'LON,LAT,NAME\n1,2,Ana'],
  ['empty.csv', 'no streets or addresses', formatOpenAddresses([])],
  ['swapped.csv', 'line 2: LAT is "-105.5"', formatOpenAddresses(['41.3,-105.5,1,A St,,,'])],
  ['alone.shp', 'alone.dbf, which holds the street names, is missing', tigerSample.shp],
  ['text.osm.pbf', 'not an OpenStreetMap PBF file', '<?xml version="1.0"?>'],
  ['cut.osm.pbf', 'truncated', osmPbf.subarray(0, -5)],
  ['corrupt.osm.pbf', 'not an OpenStreetMap PBF file', Buffer.from(osmPbf).fill(1, 30)],
  ['broken.jsonl', 'line 2 is not a JSON object', '\n{"lat":'],
  ['partial.jsonl', 'line 1 has a missing or invalid lon', '{"lat":"1","display_name":"A"}'],
])('rejects %s with "%s"', async (fileName, expectedMessage, content) => {
  await expect(importFile(fileName, content)).rejects.toThrow(expectedMessage);
});
