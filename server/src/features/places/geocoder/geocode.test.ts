import { placeEndpoints } from '@quadlet/core/places/endpoints';
import { COUNTRY_SUFFIX } from '@quadlet/core/places/geocode';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { formatOpenAddresses, setUpFileWriter } from '@quadlet/dev/testing/fixtures/places';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import fc from 'fast-check';
import { importStreets } from '../import/import-streets';
import { geocodeText } from './geocode';

const server = setUpTestServer();
const writeFile = setUpFileWriter();
const bozeman = { lat: 45.68, lon: -111.04 };

beforeAll(async () => {
  const csv = formatOpenAddresses([
    '-111.040,45.680,100,North Willson Avenue,Bozeman,MT,59715',
    '-111.040,45.681,120,North Willson Avenue,Bozeman,MT,59715',
    '-111.040,45.695,900,North Willson Avenue,Bozeman,MT,59715',
    '-111.040,45.670,300,South Willson Avenue,Bozeman,MT,59715',
    '-111.050,45.680,7,East 5th Street,Bozeman,MT,59715',
    '-111.051,45.680,7,West 21st Street,Bozeman,MT,59715',
    '-111.052,45.680,8,Saint Andrews Drive,Bozeman,MT,59715',
    '-111.053,45.680,9,McIlhattan Road,Bozeman,MT,59715',
    '-111.054,45.680,10,Dr Martin Luther King Jr Boulevard,Bozeman,MT,59715',
    '-111.055,45.680,11,E Street Northwest,Bozeman,MT,59715',
    "-111.056,45.680,12,Peña O'Neil Court,Bozeman,MT,59715",
    '-111.057,45.680,13,Blue Bird Lane,Bozeman,MT,59715',
    '-111.057,45.681,15,Valley Parkway,Bozeman,MT,59715',
    '-111.058,45.680,14,Elm Street,Bozeman,MT,59715',
    '-111.059,45.680,16,Elk Street,Bozeman,MT,59715',
    '-111.060,45.690,20,Co Rd 84,Bozeman,MT,59715',
    '-111.070,45.690,22,US Hwy 191,Bozeman,MT,59715',
    '-111.080,45.690,24,State Rte 86,Bozeman,MT,59715',
    '-111.030,45.679,50,Main Street,Bozeman,MT,59715',
    '-111.180,45.776,50,Main Street,Belgrade,MT,59714',
    '-108.500,45.783,60,Rimrock Road,Billings,MT,59102',
  ]);
  await importStreets(server.db, writeFile('montana.csv', csv));
});

async function getFirstResult(text: string) {
  const [result] = await geocodeText(server.db, text, bozeman);
  return result;
}

async function getFirstName(text: string) {
  return (await getFirstResult(text))?.display_name.replace(COUNTRY_SUFFIX, '');
}

describe('addresses as people type them', () => {
  it.each([
    '100 NORTH WILLSON AVENUE, BOZEMAN, MONTANA 59715-1234, USA',
    '100 n. willson ave. bozeman mt',
    '100 Willson Ave',
    '100 Willson Ave N',
    '100 N Willson, 59715',
    '100 N Willson Ave Apt 3B, Bozeman',
    '#12, 100 N Willson Ave',
    '100 N Willson Ave 4B Bozeman',
    '100 N Willson Ave (blue door)',
    'The Lofts, 100 N Willson Ave',
    'The Lofts 100 N Willson Ave',
    '100 N Willson Ave, near the library',
    '100 N Willson Ave, Bozeman, Gallatin County, Montana',
    '100Willson Ave',
    '100 No. Willson Ave',
    '100 N Wilson Ave',
    '100 N Wlilson Ave',
    '100 Nrth Willson Ave',
    '100 N Willson Avneue',
    '100 N Willson Ave, Bozman',
    '100 N Will',
    '100 N Willson Ave, Boz',
  ])('finds the house for "%s"', async (text) => {
    expect(await getFirstName(text)).toBe('100 North Willson Avenue, Bozeman, MT 59715');
  });

  it.each([
    ['7 E Fifth St', '7 East 5th Street'],
    ['7 e 5 st', '7 East 5th Street'],
    ['7 east fif', '7 East 5th Street'],
    ['7 W Twenty-First St', '7 West 21st Street'],
    ['8 St. Andrews Dr', '8 Saint Andrews Drive'],
    ['9 Mc Ilhattan Rd', '9 McIlhattan Road'],
    ['10 MLK Blvd', '10 Dr Martin Luther King Jr Boulevard'],
    ['11 E St N.W.', '11 E Street Northwest'],
    ['12 pena oneil ct', "12 Peña O'Neil Court"],
    ['13 Bluebird Ln', '13 Blue Bird Lane'],
    ['15 Vly Pkwy', '15 Valley Parkway'],
    ['20 County Road 84', '20 Co Rd 84'],
    ['20 CR 84', '20 Co Rd 84'],
    ['22 US-191', '22 US Hwy 191'],
    ['22 Route 191', '22 US Hwy 191'],
    ['24 SR 86', '24 State Rte 86'],
    ['24 Stae Highway 86', '24 State Rte 86'],
    ['50b Mian St', '50B Main Street'],
  ])('reads "%s" as "%s"', async (text, expectedName) => {
    expect(await getFirstName(text)).toBe(`${expectedName}, Bozeman, MT 59715`);
  });
});

describe('house numbers', () => {
  it('interpolates between close neighbors', async () => {
    expect(await getFirstResult('110 N Willson Ave')).toMatchObject({
      precision: 'address',
      lat: '45.680500',
    });
  });

  it.each([
    ['neighbours are far apart', '400 N Willson Ave'],
    ['number is past the last one', '9000 N Willson Ave'],
    ['number is on the unknown side', '111 N Willson Ave'],
    ['street type differs', '100 N Willson St'],
    ['town is only a neighbouring one', '100 N Willson Ave, Belgrade'],
    ["ZIP code is another town's", '100 N Willson Ave 59714'],
  ])('gives street precision when the %s', async (_reason, text) => {
    expect(await getFirstResult(text)).toMatchObject({
      precision: 'street',
      display_name: 'North Willson Avenue, Bozeman, MT, United States',
    });
  });
});

it('finds an intersection, as a street', async () => {
  expect(await getFirstResult('Elm St & Blue Bird, Bozeman')).toMatchObject({
    display_name: 'Elm Street & Blue Bird Lane, Bozeman, MT, United States',
    lon: '-111.057500',
    precision: 'street',
  });
});

describe('ranking', () => {
  it.each([
    ['the nearer town', '50 Main St', '50 Main Street, Bozeman, MT 59715'],
    ['the typed town', '50 Main St, Belgrade', '50 Main Street, Belgrade, MT 59714'],
    ['the typed ZIP code', '50 Main St 59714', '50 Main Street, Belgrade, MT 59714'],
    [
      'a distant town that is typed',
      '60 Rimrock Rd Billings',
      '60 Rimrock Road, Billings, MT 59102',
    ],
    ['a numbered street to a building name', 'E 5 St Bozeman', 'East 5th Street, Bozeman, MT'],
    ['the street as spelled', '16 Elm St', 'Elm Street, Bozeman, MT'],
    ['the typed direction', '300 N Willson Ave', 'North Willson Avenue, Bozeman, MT'],
  ])('prefers %s', async (_preference, text, expectedName) => {
    expect(await getFirstName(text)).toBe(expectedName);
  });

  it.each([
    ['an unknown street', '12 Nonexistent Street'],
    ['another numbered street', '7 E 6th St'],
    ['another direction', '7 W 5th St'],
    ['a longer name', '14 Elm Grove St'],
    ['a distant street without its town', '60 Rimrock Rd'],
    ['a short word that resembles a town', 'TBD'],
    ['streets that do not meet', 'Willson Ave & Elm St'],
    ['an unknown town', '50 Main St, Nowhereville'],
  ])('finds nothing for %s', async (_reason, text) => {
    expect(await geocodeText(server.db, text, bozeman)).toEqual([]);
  });
});

describe('bundled places', () => {
  it.each([
    ['madison wi', 'Madison, WI'],
    ['New York', 'New York, NY'],
    ['Saint Louis, Missouri', 'St. Louis, MO'],
    ['New Haven CT', 'New Haven, CT'],
    ['Lincoln, NE', 'Lincoln, NE'],
    ['Springfeild IL', 'Springfield, IL'],
    ['02139', '02139, Cambridge, MA'],
    ['arizona state univ', 'Arizona State University, Tempe, AZ'],
    ['ASU', 'Arizona State University, Tempe, AZ'],
    ['UT Austin', 'University of Texas at Austin, Austin, TX'],
    ['Penn State', 'Penn State University Park, University Park, PA'],
    ['Northgate, College Station', 'Northgate, College Station, TX'],
    ['12 Langdon St, Madison', 'Langdon Street, Madison, WI'],
    ['50 Main St, Helena, MT', 'Helena, MT'],
    ['12 Nonexistent St 59715', '59715, Bozeman, MT'],
  ])('reads "%s" as "%s"', async (text, expectedName) => {
    expect(await getFirstName(text)).toBe(expectedName);
  });

  it('of two towns with one name, picks the one that has the ZIP codes', async () => {
    expect(Number((await getFirstResult('Burbank, CA'))?.lat)).toBeCloseTo(34.18, 1);
  });
});

it('returns a valid response for any text', async () => {
  const wordArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('99999999999', '100', 'N', 'St', 'Main', '59715', '%', "';--", 'constructor'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(wordArbitrary), async (words) => {
      const results = await geocodeText(server.db, words.join(' '), bozeman);

      expect(placeEndpoints.geocode.output.parse(results)).toEqual(results);
    }),
    { seed: 1, numRuns: 100 },
  );
});

describe('GET /geocode', () => {
  it("ranks by the distance from the student's campus", async () => {
    const campus = await createCampus(server, { lat: 45.776, lon: -111.18 });
    const { api } = await createStudent(server, { campus });

    const [result] = await api.request(placeEndpoints.geocode, { query: { q: '50 Main St' } });

    expect(result).toEqual({
      id: expect.any(Number),
      lat: '45.776000',
      lon: '-111.180000',
      display_name: '50 Main Street, Belgrade, MT 59714, United States',
      precision: 'address',
    });
  });

  it('returns up to five results before a campus is confirmed', async () => {
    const { api } = await createStudent(server, { stage: 'verified' });

    expect(await api.request(placeEndpoints.geocode, { query: { q: 'Springfield' } })).toHaveLength(
      5,
    );
  });

  it.each([' ', 'a\0b', 'a'.repeat(201)])('names the field of invalid query %#', async (q) => {
    const { api } = await createStudent(server);

    await expect(api.request(placeEndpoints.geocode, { query: { q } })).rejects.toMatchObject({
      problem: { status: 400, fields: { q: expect.any(String) } },
    });
  });
});
