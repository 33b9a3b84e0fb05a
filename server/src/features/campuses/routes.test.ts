import { campusEndpoints } from '@quadlet/core/campuses/endpoints';
import { searchEndpoints } from '@quadlet/core/search/endpoints';
import { createStudent, type TestStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createStudentAtDomain } from '@quadlet/dev/testing/fixtures/campus-domains';
import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { createConversation } from '@quadlet/dev/testing/fixtures/chat';
import { insertListing } from '@quadlet/dev/testing/fixtures/listings';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { getCampusSummary } from './summaries';

const server = setUpTestServer();
const NEW_CAMPUS = { name: 'Harbor College', point: { lat: 34.05, lon: -118.25 } };

const getOptions = ({ api }: TestStudent) => api.request(campusEndpoints.getCampusOptions);
const leaveCampus = ({ api }: TestStudent) => api.request(campusEndpoints.leaveCampus);
const confirmCampus = ({ api }: TestStudent, universityId: string) =>
  api.request(campusEndpoints.confirmCampus, { body: { universityId } });
const addCampus = ({ api }: TestStudent, body = NEW_CAMPUS) =>
  api.request(campusEndpoints.createCampus, { body });

describe('campus options', () => {
  test.each([
    ['g.ucla.edu', ['University of California, Los Angeles']],
    ['d.umn.edu', ['University of Minnesota Duluth']],
    ['umn.edu', ['University of Minnesota Twin Cities']],
    ['med.umn.edu', ['University of Minnesota Twin Cities']],
    ['not-ucla.edu', []],
  ])('%s matches its longest known suffix on a label boundary', async (domain, expectedNames) => {
    const { campuses } = await getOptions(await createStudentAtDomain(server, domain));
    expect(campuses.map(({ name }) => name)).toEqual(expectedNames);
  });

  test('the campuses of a shared domain are listed largest first', async () => {
    const { campuses } = await getOptions(await createStudentAtDomain(server, 'rutgers.edu'));
    expect(campuses.map(({ city }) => city)).toEqual(['New Brunswick', 'Newark', 'Camden']);
  });

  test.each([
    ['mail.kenyon.edu', 'Kenyon College'],
    ['unlisted-school.edu', null],
  ])('the unknown domain %s gets the suggested name %s', async (domain, suggestedName) => {
    const options = await getOptions(await createStudentAtDomain(server, domain));
    expect(options).toMatchObject({ campuses: [], suggestedName });
  });
});

describe('confirming a campus', () => {
  test('returns the profile with that campus', async () => {
    const student = await createStudent(server, { stage: 'verified' });
    const { university } = await confirmCampus(student, student.campus.id);
    expect(university?.id).toBe(student.campus.id);
  });

  test('is idempotent', async () => {
    const student = await createStudent(server);
    const { university } = await confirmCampus(student, student.campus.id);
    expect(university?.id).toBe(student.campus.id);
  });

  test("treats another domain's campus as unknown", async () => {
    const student = await createStudent(server, { stage: 'verified' });
    const otherCampus = await createCampus(server);
    await expect(confirmCampus(student, otherCampus.id)).rejects.toMatchObject({
      problem: { code: 'not_found' },
    });
  });

  test('cannot replace a confirmed campus', async () => {
    const student = await createStudent(server);
    const branch = await createCampus(server, { domain: student.campus.domain });
    await expect(confirmCampus(student, branch.id)).rejects.toMatchObject({
      problem: { code: 'campus_already_confirmed' },
    });
  });
});

describe('adding a campus', () => {
  test("creates a provisional campus in the pin's time zone", async () => {
    const { university } = await addCampus(await createStudentAtDomain(server, 'zone.edu'));
    expect(university).toMatchObject({ isProvisional: true, timeZone: 'America/Los_Angeles' });
  });

  test('offers it to students of every subdomain', async () => {
    const { university } = await addCampus(await createStudentAtDomain(server, 'mail.keyed.edu'));
    const { campuses } = await getOptions(await createStudentAtDomain(server, 'law.keyed.edu'));
    expect(campuses).toEqual([university]);
  });

  test('gives concurrent first students one campus', async () => {
    const students = await Promise.all(
      Array.from({ length: 4 }, () => createStudentAtDomain(server, 'concurrent.edu')),
    );
    const profiles = await Promise.all(students.map((student) => addCampus(student)));
    const universityIds = new Set(profiles.map(({ university }) => university?.id));
    expect([...universityIds]).toEqual([expect.any(String)]);
  });

  test('is refused for a known domain', async () => {
    await expect(addCampus(await createStudentAtDomain(server, 'nyu.edu'))).rejects.toMatchObject({
      problem: { code: 'campus_domain_known' },
    });
  });

  test('refuses contact details in the name', async () => {
    const student = await createStudentAtDomain(server, 'contact.edu');
    const body = { ...NEW_CAMPUS, name: 'Call 608-555-0142' };
    await expect(addCampus(student, body)).rejects.toHaveProperty('problem.fields.name');
  });
});

describe('leaving a campus', () => {
  test('allows confirming another campus of the domain', async () => {
    const student = await createStudent(server);
    const branch = await createCampus(server, { domain: student.campus.domain });
    await leaveCampus(student);
    expect((await confirmCampus(student, branch.id)).university?.id).toBe(branch.id);
  });

  test('is refused with a listing', async () => {
    const student = await createStudent(server);
    await insertListing(server, student, { status: 'paused' });
    await expect(leaveCampus(student)).rejects.toHaveProperty('problem.code', 'campus_in_use');
  });

  test('is refused with a conversation', async () => {
    const { seeker } = await createConversation(server);
    await expect(leaveCampus(seeker)).rejects.toHaveProperty('problem.code', 'campus_in_use');
  });

  test('deletes the favorites', async () => {
    const poster = await createStudent(server);
    const seeker = await createStudent(server, { campus: poster.campus });
    const listing = await insertListing(server, poster);
    await server.db
      .insertInto('favorites')
      .values({ userId: seeker.id, listingId: listing.id, createdAt: server.clock.now() })
      .execute();
    await leaveCampus(seeker);
    const favorites = server.db.selectFrom('favorites').selectAll().where('userId', '=', seeker.id);
    expect(await favorites.execute()).toEqual([]);
  });

  test('deletes the saved searches', async () => {
    const student = await createStudent(server);
    await student.api.request(searchEndpoints.saveSearch, { body: { filter: { maxPrice: 900 } } });
    await leaveCampus(student);
    await confirmCampus(student, student.campus.id);
    expect(await student.api.request(searchEndpoints.listSavedSearches)).toEqual({ items: [] });
  });

  test('deletes a provisional campus that has no other student', async () => {
    const student = await createStudentAtDomain(server, 'mistyped.edu');
    await addCampus(student);
    await leaveCampus(student);
    expect((await getOptions(student)).campuses).toEqual([]);
  });

  test('keeps a provisional campus that has another student', async () => {
    const campus = await createCampus(server, { isProvisional: true });
    const student = await createStudent(server, { campus });
    await createStudent(server, { campus });
    await leaveCampus(student);
    expect((await getOptions(student)).campuses).toHaveLength(1);
  });
});

test("a repeated report replaces the student's earlier one", async () => {
  const { api, campus } = await createStudent(server);
  for (const note of ['Further north', 'By the library']) {
    await api.request(campusEndpoints.reportCampus, { body: { reason: 'wrong_pin', note } });
  }
  const summary = await getCampusSummary(server.db, campus.id);
  expect(summary?.reports).toMatchObject([{ reason: 'wrong_pin', note: 'By the library' }]);
});
