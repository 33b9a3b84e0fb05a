import { safetyEndpoints } from '@quadlet/core/safety/endpoints';
import { MAX_BLOCKED_USERS } from '@quadlet/core/safety/errors';
import {
  createStudent,
  deleteAccount,
  type TestStudent,
} from '@quadlet/dev/testing/fixtures/accounts';
import { createConversation, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { createPosterAndSeeker, insertListing } from '@quadlet/dev/testing/fixtures/listings';
import {
  blockUser,
  createOperator,
  getCasePath,
  sendReport,
} from '@quadlet/dev/testing/fixtures/safety';
import { searchListingIds } from '@quadlet/dev/testing/fixtures/search';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { sql } from 'kysely';

const server = setUpTestServer({
  OPERATOR_NAME: 'Lee & Park LLC',
  OPERATOR_EMAIL: 'help@example.org',
});
const notFound = { problem: { status: 404 } };

function unblockUser({ api }: TestStudent, { id }: TestStudent) {
  return api.request(safetyEndpoints.unblockUser, { params: { id } });
}

function listReportsBy({ id }: TestStudent) {
  return server.db.selectFrom('reports').selectAll().where('reporterId', '=', id).execute();
}

describe('blocking', () => {
  it("hides each side's listings from the other", async () => {
    const { poster, seeker, listing } = await createPosterAndSeeker(server);
    const seekerListing = await insertListing(server, seeker);

    await blockUser(seeker, poster);

    expect(await searchListingIds(seeker)).toEqual([seekerListing.id]);
    expect(await searchListingIds(poster)).toEqual([listing.id]);
  });

  it('shows the listings again after an unblock', async () => {
    const { poster, seeker, listing } = await createPosterAndSeeker(server);
    await blockUser(seeker, poster);

    await unblockUser(seeker, poster);

    expect(await searchListingIds(seeker)).toEqual([listing.id]);
  });

  it('cannot be undone by the blocked student', async () => {
    const { poster, seeker } = await createPosterAndSeeker(server);
    await blockUser(poster, seeker);

    await unblockUser(seeker, poster);

    expect(await searchListingIds(seeker)).toEqual([]);
  });

  it('lists a student who was blocked twice once', async () => {
    const { poster, seeker } = await createPosterAndSeeker(server);

    await Promise.all([blockUser(seeker, poster), blockUser(seeker, poster)]);

    expect(await seeker.api.request(safetyEndpoints.listBlockedUsers)).toEqual({
      items: [{ id: poster.id, displayName: 'Priya' }],
    });
  });

  it('is erased when the blocked student deletes their account', async () => {
    const { poster, seeker } = await createPosterAndSeeker(server);
    await blockUser(seeker, poster);

    await deleteAccount(poster);

    expect(await seeker.api.request(safetyEndpoints.listBlockedUsers)).toEqual({ items: [] });
  });

  it("refuses one's own id", async () => {
    const student = await createStudent(server);

    await expect(blockUser(student, student)).rejects.toMatchObject({
      problem: { code: 'own_target' },
    });
  });

  it('answers 404 for a student of another campus', async () => {
    const [student, outsider] = [await createStudent(server), await createStudent(server)];

    await expect(blockUser(student, outsider)).rejects.toMatchObject(notFound);
  });

  it('holds the limit under concurrent requests', async () => {
    const { poster, seeker } = await createPosterAndSeeker(server);
    const otherStudent = await createStudent(server, { campus: seeker.campus });
    await sql`
      with blocked as (
        insert into users (email, "emailKey", "passwordHash", "displayName", "createdAt")
        select '', '', '', 'Blocked', now() from generate_series(2, ${MAX_BLOCKED_USERS}::int) returning id)
      insert into blocks select ${seeker.id}, id, now() from blocked`.execute(server.db);

    const results = await Promise.allSettled([
      blockUser(seeker, poster),
      blockUser(seeker, otherStudent),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('reporting', () => {
  it('stores a repeated request once', async () => {
    const { seeker, listing } = await createPosterAndSeeker(server);

    await Promise.all([1, 2, 3].map(() => sendReport(seeker, 'listing', listing.id)));

    expect(await listReportsBy(seeker)).toHaveLength(1);
  });

  it("keeps a listing's address out of the evidence", async () => {
    const { seeker, listing } = await createPosterAndSeeker(server);

    await sendReport(seeker, 'listing', listing.id);

    const storedJson = JSON.stringify(await listReportsBy(seeker));
    expect(storedJson).toContain(listing.title);
    expect(storedJson).not.toContain(listing.addressText);
  });

  it('offers to block the reported student', async () => {
    const { poster, seeker, listing } = await createPosterAndSeeker(server);

    expect(await sendReport(seeker, 'listing', listing.id)).toEqual({
      blockableUser: { id: poster.id, displayName: 'Priya' },
    });
  });

  it('accepts a message from a student who is already blocked', async () => {
    const { poster, seeker, conversationId } = await createConversation(server);
    const message = await sendMessage(server, seeker, conversationId, 'Rude words');
    await blockUser(poster, seeker);

    expect(await sendReport(poster, 'message', message.id)).toEqual({ blockableUser: null });
  });

  it("answers 404 for a message in other people's conversation", async () => {
    const { seeker, conversationId } = await createConversation(server);
    const message = await sendMessage(server, seeker, conversationId, 'Is it free?');
    const classmate = await createStudent(server, { campus: seeker.campus });

    await expect(sendReport(classmate, 'message', message.id)).rejects.toMatchObject(notFound);
  });

  it("answers 404 for another campus's listing or student", async () => {
    const { poster, listing } = await createPosterAndSeeker(server);
    const outsider = await createStudent(server);

    await expect(sendReport(outsider, 'listing', listing.id)).rejects.toMatchObject(notFound);
    await expect(sendReport(outsider, 'user', poster.id)).rejects.toMatchObject(notFound);
  });

  it('answers 404 for a draft', async () => {
    const { poster, seeker } = await createPosterAndSeeker(server);
    const draft = await insertListing(server, poster, { status: 'draft', publishedAt: null });

    await expect(sendReport(seeker, 'listing', draft.id)).rejects.toMatchObject(notFound);
  });

  it("refuses one's own listing", async () => {
    const { poster, listing } = await createPosterAndSeeker(server);

    await expect(sendReport(poster, 'listing', listing.id)).rejects.toMatchObject({
      problem: { code: 'own_target' },
    });
  });

  it('refuses the 31st report of a day', async () => {
    const { poster, seeker } = await createPosterAndSeeker(server);
    await Promise.all(Array.from({ length: 30 }, () => sendReport(seeker, 'user', poster.id)));

    await expect(sendReport(seeker, 'user', poster.id)).rejects.toMatchObject({
      problem: { status: 429 },
    });
  });

  it('mails each operator a link to the case', async () => {
    const operator = await createOperator(server);
    const { seeker, listing } = await createPosterAndSeeker(server);

    await sendReport(seeker, 'listing', listing.id);

    expect(await server.getMails(operator.email)).toMatchObject([
      {
        subject: 'Listing reported: Scam',
        links: [server.url + (await getCasePath(server, listing.id))],
      },
    ]);
  });
});

it.each(['/terms', '/privacy'])('%s names the operator from the settings', async (path) => {
  const body = await (await fetch(server.url + path)).text();

  expect(body).toContain('Lee &amp; Park LLC');
  expect(body).toContain('mailto:help@example.org');
});
