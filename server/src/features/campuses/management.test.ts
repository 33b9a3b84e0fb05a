import { getDistanceMeters } from '@quadlet/core/geo';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { MAX_OFFSET_METERS } from '@quadlet/core/listings/public-point';
import { runDuringTransaction } from '@quadlet/dev/testing/concurrent-transaction';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { searchListingIds } from '@quadlet/dev/testing/fixtures/search';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database';
import { findCampusesByDomain } from './find-campuses';
import { mergeCampuses, moveCampus, REASSIGNED_TABLES } from './management';
import { leaveCampus } from './membership';
import { getCampusSummary, listCampusSummaries } from './summaries';

const server = setUpTestServer();
const DENVER = { lat: 39.74, lon: -104.99 };
const PUBLIC_POINT = { lat: 43.07, lon: -89.4 };
const DISTANCE_TO_DENVER_METERS = Math.round(getDistanceMeters(DENVER, PUBLIC_POINT));

async function createCampusWithListing() {
  const poster = await createStudent(server);
  const listing = await insertListing(server, poster, {
    approxLat: PUBLIC_POINT.lat,
    approxLon: PUBLIC_POINT.lon,
  });
  return { campus: poster.campus, listing };
}

async function getStoredDistance(listingId: string) {
  const { distanceMeters } = await server.db
    .selectFrom('listings')
    .select('distanceMeters')
    .where('id', '=', listingId)
    .executeTakeFirstOrThrow();
  return distanceMeters;
}

describe('moveCampus', () => {
  test("recomputes each listing's distance from its public point", async () => {
    const { campus, listing } = await createCampusWithListing();
    await moveCampus(server.db, campus.id, DENVER);
    expect(await getStoredDistance(listing.id)).toBe(DISTANCE_TO_DENVER_METERS);
  });

  test('gives no distance to a draft without a pin', async () => {
    const poster = await createStudent(server);
    const noPin = { lat: null, lon: null, approxLat: null, approxLon: null, distanceMeters: null };
    const draft = await insertListing(server, poster, { status: 'draft', ...noPin });
    await moveCampus(server.db, poster.campus.id, DENVER);
    expect(await getStoredDistance(draft.id)).toBeNull();
  });

  test('updates the time zone', async () => {
    const { id } = await createCampus(server);
    await moveCampus(server.db, id, DENVER);
    expect(await getCampusSummary(server.db, id)).toMatchObject({ timeZone: 'America/Denver' });
  });
});

describe('mergeCampuses', () => {
  async function createMergedCampus() {
    const { campus: source, listing } = await createCampusWithListing();
    const target = await createCampus(server, DENVER);
    await mergeCampuses(server.db, { sourceId: source.id, targetId: target.id });
    return { source, target, listing };
  }

  test("shows the source's listings to the target's students", async () => {
    const { target, listing } = await createMergedCampus();
    const { api } = await createStudent(server, { campus: target });
    const detail = await api.request(listingEndpoints.getListing, { params: { id: listing.id } });
    expect(detail.title).toBe(listing.title);
  });

  test("lets the target's students find the source's listings by keyword", async () => {
    const { target, listing } = await createMergedCampus();
    const student = await createStudent(server, { campus: target });
    expect(await searchListingIds(student, { q: listing.title })).toEqual([listing.id]);
  });

  test('measures distances from the target', async () => {
    const { listing } = await createMergedCampus();
    expect(await getStoredDistance(listing.id)).toBe(DISTANCE_TO_DENVER_METERS);
  });

  test("resolves the source's domain to the target alone", async () => {
    const { source, target } = await createMergedCampus();
    expect(await findCampusesByDomain(server.db, source.domain)).toMatchObject([{ id: target.id }]);
  });

  test('refuses the same campus as source and target', async () => {
    const { id } = await createCampus(server);
    await expect(mergeCampuses(server.db, { sourceId: id, targetId: id })).rejects.toHaveProperty(
      'problem.fields.targetId',
    );
  });

  test('handles every table that has a universityId column', async () => {
    const { rows } = await sql<{ name: string }>`
      select table_name as name from information_schema.columns
      where column_name = 'universityId'
        and table_name not in (select relname from pg_class where relispartition)`.execute(
      server.db,
    );
    expect(new Set(rows.map(({ name }) => name))).toEqual(
      new Set([...REASSIGNED_TABLES, 'listings', 'listing_keywords', 'university_domains']),
    );
  });
});

describe('a listing that is saved during', () => {
  function saveDraftDuring({ api }: TestStudent, change: (transaction: Database) => Promise<void>) {
    const input = { params: { id: randomUUID() }, body: DENVER };
    return runDuringTransaction(server.db, change, () =>
      api.request(listingEndpoints.createListing, input),
    );
  }

  test('a move is measured from the new location', async () => {
    const poster = await createStudent(server);
    const { id } = await saveDraftDuring(poster, (transaction) =>
      moveCampus(transaction, poster.campus.id, DENVER),
    );
    expect(await getStoredDistance(id)).toBeLessThanOrEqual(MAX_OFFSET_METERS);
  });

  test('a merge is measured from the target', async () => {
    const poster = await createStudent(server);
    const target = await createCampus(server, DENVER);
    const { id } = await saveDraftDuring(poster, (transaction) =>
      mergeCampuses(transaction, { sourceId: poster.campus.id, targetId: target.id }),
    );
    expect(await getStoredDistance(id)).toBeLessThanOrEqual(MAX_OFFSET_METERS);
  });

  test("its owner's change of campus is refused", async () => {
    const poster = await createStudent(server);
    const request = saveDraftDuring(poster, (transaction) => leaveCampus(transaction, poster.id));
    await expect(request).rejects.toHaveProperty('problem.code', 'campus_unconfirmed');
  });
});

describe('listCampusSummaries', () => {
  test('finds a campus by its domain, with its counts', async () => {
    const { campus } = await createCampusWithListing();
    expect(await listCampusSummaries(server.db, campus.domain.toUpperCase())).toMatchObject([
      { domains: [campus.domain], studentCount: 1, listingCount: 1, chatCount: 0 },
    ]);
  });

  test('lists provisional campuses first', async () => {
    const campus = await createCampus(server, { isProvisional: true });
    expect((await listCampusSummaries(server.db))[0]?.id).toBe(campus.id);
  });
});
