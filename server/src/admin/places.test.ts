import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { startCensusMirror } from '@quadlet/dev/testing/fixtures/census-mirror';
import { runAdmin } from '@quadlet/dev/testing/run-admin';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { geocodeText } from '../features/places/geocoder/geocode';

const server = setUpTestServer();
let mirror: Awaited<ReturnType<typeof startCensusMirror>>;

beforeAll(async () => {
  mirror = await startCensusMirror();
});
afterAll(() => mirror.stop());

function runCommand(commandArguments: string[], input?: string) {
  const settings = { DATABASE_URL: server.config.DATABASE_URL, CENSUS_BASE_URL: mirror.url };
  return runAdmin(commandArguments, settings, input);
}

async function createCampusInCounty(countyCode: string): Promise<string> {
  const { id, domain } = await createCampus(server);
  await server.db.updateTable('universities').set({ countyCode }).where('id', '=', id).execute();
  return domain;
}

describe('streets download', () => {
  it("imports the campus's county", async () => {
    const domain = await createCampusInCounty('56001');

    await runCommand(['streets', 'download', domain]);

    expect(await geocodeText(server.db, '150 Grand Ave, Laramie')).toMatchObject([
      { precision: 'address' },
    ]);
  });

  it('fails with the URL and status of a missing county', async () => {
    const domain = await createCampusInCounty('56999');

    await expect(runCommand(['streets', 'download', domain])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('tl_2024_56999_addrfeat.zip: HTTP status 404'),
    });
  });
});

describe('geocode', () => {
  it('prints one JSON array for each input line', async () => {
    const { stdout } = await runCommand(['geocode', '--near', '43.66,-70.26'], 'Portland\n\n');

    const firstNames = stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)[0]?.display_name);

    expect(firstNames).toEqual(['Portland, ME, United States', undefined]);
  });
});
