import { campusEndpoints } from '@quadlet/core/campuses/endpoints';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { createStudent } from '@quadlet/dev/testing/fixtures/accounts';
import { createCampus } from '@quadlet/dev/testing/fixtures/campuses';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { updateListing } from '@quadlet/dev/testing/fixtures/listings';
import {
  createReportedListing,
  getCasePath,
  sendReport,
  signInOperator,
} from '@quadlet/dev/testing/fixtures/safety';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { randomUUID } from 'node:crypto';
import { getCampusSummary } from '../../campuses/summaries';
import { CONSOLE_PAGE_SIZE } from './components';

const server = setUpTestServer();
let operator: Awaited<ReturnType<typeof signInOperator>>;

beforeAll(async () => {
  operator = await signInOperator(server);
});

async function getBody(path: string) {
  const { status, body } = await operator.getPage(path);
  expect(status).toBe(200);
  return body;
}

/** Follows the "Next page" links from `listPath`, and returns the case links in order. */
async function listCasePaths(listPath: string, query = ''): Promise<string[]> {
  const body = await getBody(listPath + query);
  const casePaths = body.match(/\/console\/cases\/[\w-]+/g) ?? [];
  const nextQuery = /\?cursor=[\w-]+/.exec(body)?.[0];
  return nextQuery ? [...casePaths, ...(await listCasePaths(listPath, nextQuery))] : casePaths;
}

describe('the queue', () => {
  it('puts a case with more reporters before an older one', async () => {
    const older = await createReportedListing(server);
    const newer = await createReportedListing(server);
    const secondReporter = await createStudent(server, { campus: newer.seeker.campus });

    await sendReport(secondReporter, 'listing', newer.listing.id);

    const casePaths = await listCasePaths('/console');
    expect(casePaths.indexOf(newer.casePath)).toBeLessThan(casePaths.indexOf(older.casePath));
  });

  it('counts a student who reports twice as one reporter', async () => {
    const { seeker, listing, casePath } = await createReportedListing(server);

    await sendReport(seeker, 'listing', listing.id, { note: 'One more thing' });

    expect(await getBody(casePath)).toContain('>1 reporter<');
  });

  it('moves a dismissed case to the closed list', async () => {
    const { casePath } = await createReportedListing(server);

    await operator.submitForm(`${casePath}/dismiss_case`);

    expect(await listCasePaths('/console')).not.toContain(casePath);
    expect(await listCasePaths('/console/closed')).toContain(casePath);
  });

  it('gets a new case when a dismissed listing is reported again', async () => {
    const { seeker, listing, casePath } = await createReportedListing(server);
    await operator.submitForm(`${casePath}/dismiss_case`);

    await sendReport(seeker, 'listing', listing.id);

    expect(await listCasePaths('/console')).toContain(await getCasePath(server, listing.id));
  });
});

describe('a case', () => {
  it('shows the text from before an edit', async () => {
    const { poster, listing, casePath } = await createReportedListing(server);

    await updateListing(poster, listing.id, { description: 'Rewritten', version: listing.version });

    expect(await getBody(casePath)).toContain(listing.description);
  });

  it('serves the photos of a deleted listing', async () => {
    const { poster, listing, casePath } = await createReportedListing(server);

    await poster.api.request(listingEndpoints.deleteListing, { params: { id: listing.id } });
    await server.waitForJobs();

    const photoPath = /<img src="([^"]+)"/.exec(await getBody(casePath))?.[1];
    const { headers } = await operator.getPage(String(photoPath));
    expect(headers.get('content-type')).toBe('image/jpeg');
  });

  it('shows the reported message and no other', async () => {
    const { poster, seeker, conversationId } = await createConversation(server);
    await sendMessage(server, seeker, conversationId, 'A private remark');
    const message = await sendMessage(server, seeker, conversationId, 'A rude remark');
    await sendReport(poster, 'message', message.id);

    const body = await getBody(await getCasePath(server, message.id));

    expect(body).toContain('A rude remark');
    expect(body).not.toContain('A private remark');
  });

  it('escapes what students wrote', async () => {
    const { seeker, listing, casePath } = await createReportedListing(server);

    await sendReport(seeker, 'listing', listing.id, { note: '<script>alert(1)</script>' });

    expect(await getBody(casePath)).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
  });

  it('refuses a ban without a reason', async () => {
    const { casePath } = await createReportedListing(server);

    expect(await operator.submitForm(`${casePath}/ban_user`, { reason: ' ' })).toMatchObject({
      status: 400,
      body: expect.stringContaining('The reason can&#39;t be empty'),
    });
  });

  it('applies only one of two concurrent bans', async () => {
    const { casePath } = await createReportedListing(server);
    const submitBan = () => operator.submitForm(`${casePath}/ban_user`, { reason: 'Scam' });

    const responses = await Promise.all([submitBan(), submitBan()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([303, 409]);
  });

  it('logs an action with its operator and reason', async () => {
    const { casePath } = await createReportedListing(server);

    await operator.submitForm(`${casePath}/hide_listing`, { reason: 'Copied photos' });

    const entries = await server.db
      .selectFrom('audit_log')
      .selectAll()
      .where('targetPath', '=', casePath)
      .execute();
    expect(entries).toMatchObject([
      { operatorEmail: operator.email, action: 'hide_listing', detail: 'Copied photos' },
    ]);
  });
});

describe('a campus', () => {
  it.each([
    ['approve_campus', {}, { isProvisional: false }],
    ['rename_campus', { name: 'Hillside College' }, { name: 'Hillside College' }],
    ['move_campus', { lat: '34.07', lon: '-118.44' }, { lat: 34.07, lon: -118.44 }],
    [
      'add_campus_domain',
      { domain: 'Hill.EDU' },
      { domains: expect.arrayContaining(['hill.edu']) },
    ],
  ])('is changed by %s', async (action, fields, expectedCampus) => {
    const { id } = await createCampus(server, { isProvisional: true });

    await operator.submitForm(`/console/campuses/${id}/${action}`, fields);

    expect(await getCampusSummary(server.db, id)).toMatchObject(expectedCampus);
  });

  it.each(['', 'north', '91'])('refuses the latitude "%s"', async (lat) => {
    const { id } = await createCampus(server);

    expect(
      await operator.submitForm(`/console/campuses/${id}/move_campus`, { lat, lon: '0' }),
    ).toMatchObject({
      status: 400,
      body: expect.stringContaining('Latitude must be a number from -90 to 90'),
    });
  });

  it('is listed with its counts', async () => {
    const { poster } = await createConversation(server);

    expect(await getBody(`/console/campuses?search=${poster.campus.domain}`)).toContain(
      '2 students · 1 listing · 1 chat',
    );
  });

  it("shows students' reports until they are dismissed", async () => {
    const { api, campus } = await createStudent(server);
    await api.request(campusEndpoints.reportCampus, {
      body: { reason: 'wrong_pin', note: 'Across the lake' },
    });
    const campusPath = `/console/campuses/${campus.id}`;
    expect(await getBody(campusPath)).toContain('Across the lake');

    await operator.submitForm(`${campusPath}/dismiss_campus_reports`);

    expect(await getBody(campusPath)).not.toContain('Across the lake');
  });

  it('redirects to the remaining campus after a merge', async () => {
    const { campus: source } = await createStudent(server);
    const target = await createCampus(server);

    const { headers } = await operator.submitForm(`/console/campuses/${source.id}/merge_campuses`, {
      targetId: target.id,
    });

    expect(headers.get('location')).toBe(`/console/campuses/${target.id}?done=merge_campuses`);
    expect(await getCampusSummary(server.db, target.id)).toMatchObject({ studentCount: 1 });
  });
});

describe('a list longer than one page', () => {
  const openCasePaths: string[] = [];
  const bannedCasePaths: string[] = [];

  async function createUserCase() {
    const reporter = await createStudent(server);
    const subject = await createStudent(server, { campus: reporter.campus });
    await sendReport(reporter, 'user', subject.id);
    return getCasePath(server, subject.id);
  }

  beforeAll(async () => {
    for (let index = 0; index <= CONSOLE_PAGE_SIZE; index += 1) {
      openCasePaths.push(await createUserCase());
      bannedCasePaths.push(await createUserCase());
      await operator.submitForm(`${bannedCasePaths[index]}/ban_user`, { reason: 'Scam' });
    }
  });

  it.each([
    ['/console', openCasePaths],
    ['/console/closed', bannedCasePaths],
    ['/console/banned', bannedCasePaths],
    ['/console/audit', bannedCasePaths],
  ])('%s has each case exactly once', async (listPath, expectedPaths) => {
    const casePaths = await listCasePaths(listPath);

    expect(casePaths.filter((path) => expectedPaths.includes(path)).sort()).toEqual(
      [...expectedPaths].sort(),
    );
  });
});

it.each([
  ['/console/cases/not-an-id', 404],
  [`/console/cases/:id`, 404],
  [`/console/campuses/:id`, 404],
  ['/console?cursor=garbage', 400],
  ['/console/campuses?search=%00', 400],
  ['/console/banned?search=no-at-sign', 200],
])('GET %s answers %d', async (path, status) => {
  expect(await operator.getPage(path.replace(':id', randomUUID()))).toMatchObject({ status });
});
