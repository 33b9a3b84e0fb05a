import { movePoint } from '@quadlet/core/geo';
import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';
import { loadBundledCampuses, readBundledCampuses } from '../bundled-campuses';
import { findCampusesByDomain } from '../find-campuses';
import { mergeCampuses, moveCampus, renameCampus } from '../management';
import { addCampuses } from './add-campuses';
import type { CampusRecord } from './campus-record';

const server = setUpTestServer();
const ORIGIN = { lat: 45, lon: -100 };

function createRecord(overrides: Partial<CampusRecord> = {}): CampusRecord {
  const id = randomUUID();
  return {
    sourceKey: `ipeds:${id}`,
    name: `College ${id}`,
    city: 'Springfield',
    state: 'SD',
    countyCode: null,
    enrollment: 0,
    domains: [`${id}.edu`],
    ...ORIGIN,
    ...overrides,
  };
}

describe('addCampuses', () => {
  test('adds an unknown campus with its domain', async () => {
    const counts = await addCampuses(server.db, [createRecord()]);
    expect(counts).toEqual({ campusCount: 1, domainCount: 1 });
  });

  test('adds nothing when repeated', async () => {
    const records = [createRecord()];
    await addCampuses(server.db, records);
    expect(await addCampuses(server.db, records)).toEqual({ campusCount: 0, domainCount: 0 });
  });

  test('gives a new domain to the nearby campus of the same name', async () => {
    const campus = await createCampus(server, { name: 'Prairie University', ...ORIGIN });
    const name = 'The Prairie University-Main Campus';
    await addCampuses(server.db, [createRecord({ name, domains: ['prairie.edu'] })]);
    expect(await findCampusesByDomain(server.db, 'prairie.edu')).toMatchObject([{ id: campus.id }]);
  });

  test.each([
    { isProvisional: false, distanceMeters: 2000, campusCount: 0 },
    { isProvisional: false, distanceMeters: 10_000, campusCount: 1 },
    { isProvisional: true, distanceMeters: 10_000, campusCount: 0 },
    { isProvisional: true, distanceMeters: 40_000, campusCount: 1 },
  ])('matches a campus of the same domain by distance: %j', async (testCase) => {
    const { isProvisional, distanceMeters, campusCount } = testCase;
    const { domain } = await createCampus(server, { isProvisional, ...ORIGIN });
    const record = createRecord({ domains: [domain], ...movePoint(ORIGIN, distanceMeters, 90) });
    expect(await addCampuses(server.db, [record])).toMatchObject({ campusCount });
  });

  test("keeps neighboring colleges of a system's domain apart", async () => {
    const records = [
      createRecord({ domains: ['south.system.edu', 'system.edu'] }),
      createRecord({ domains: ['north.system.edu', 'system.edu'], ...movePoint(ORIGIN, 2000, 0) }),
    ];
    expect(await addCampuses(server.db, records)).toMatchObject({ campusCount: 2 });
  });
});

describe('loadBundledCampuses', () => {
  async function getCampusId(domain: string): Promise<string> {
    const [campus] = await findCampusesByDomain(server.db, domain);
    if (!campus) throw new Error(`No campus has the domain ${domain}`);
    return campus.id;
  }

  async function loadNewVersion(): Promise<void> {
    await server.db.deleteFrom('bundled_campus_versions').execute();
    await loadBundledCampuses(server.db);
  }

  test('gives each row its own campus', async () => {
    const campuses = await server.db
      .selectFrom('university_sources')
      .select('universityId')
      .distinct()
      .where('sourceKey', 'like', 'bundled:%')
      .execute();
    expect(campuses).toHaveLength((await readBundledCampuses()).length);
  });

  test("keeps an operator's name and pin", async () => {
    const id = await getCampusId('reed.edu');
    await renameCampus(server.db, id, 'Reed');
    await moveCampus(server.db, id, ORIGIN);
    await loadNewVersion();
    expect(await findCampusesByDomain(server.db, 'reed.edu')).toMatchObject([
      { name: 'Reed', ...ORIGIN },
    ]);
  });

  test('does not restore a merged campus', async () => {
    const { id: targetId } = await createCampus(server);
    await mergeCampuses(server.db, { sourceId: await getCampusId('barnard.edu'), targetId });
    await loadNewVersion();
    expect(await findCampusesByDomain(server.db, 'barnard.edu')).toMatchObject([{ id: targetId }]);
  });
});
