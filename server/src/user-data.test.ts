import { accountEndpoints } from '@quadlet/core/accounts/endpoints';
import { campusEndpoints } from '@quadlet/core/campuses/endpoints';
import { MINUTE_MS } from '@quadlet/core/dates';
import { notificationEndpoints } from '@quadlet/core/notifications/endpoints';
import { UNREAD_MAIL_DELAY_MINUTES } from '@quadlet/core/notifications/settings';
import { savedEndpoints } from '@quadlet/core/saved/endpoints';
import { createStudent, deleteAccount } from '@quadlet/dev/testing/fixtures/accounts';
import { createEnquiry, sendMessage } from '@quadlet/dev/testing/fixtures/chat';
import { insertListing, publishListing } from '@quadlet/dev/testing/fixtures/listings';
import { registerDevice } from '@quadlet/dev/testing/fixtures/notifications';
import { createRoommateProfile } from '@quadlet/dev/testing/fixtures/roommates';
import {
  blockUser,
  getCasePath,
  sendReport,
  signInOperator,
} from '@quadlet/dev/testing/fixtures/safety';
import { saveSearch } from '@quadlet/dev/testing/fixtures/search';
import { setUpTestServer } from '@quadlet/dev/testing/set-up-test-server';
import { sql } from 'kysely';
import { READ_RECEIPT_TIMEOUT_MS } from './features/notifications/message-notifications';

const server = setUpTestServer();

const erasedTexts = {
  displayName: 'Zuleika',
  title: 'Turret room with a skylight',
  description: 'The radiator knocks at night.',
  addressText: '77 Quillfeather Lane',
  onBehalfName: 'Bartholomea',
  bio: 'I restore harpsichords.',
  keywords: 'conservatory balcony',
  deviceToken: 'device-token-of-this-test',
  campusReportNote: 'The pin is in the lake.',
};
const retainedTexts = {
  message: 'It is still free.',
  reportNote: 'Asked for gift cards.',
  hiddenReason: 'Misleading price',
};

/** Creates a student who has used every feature. */
async function createActiveStudent() {
  const { displayName, title, description, addressText, onBehalfName, bio } = erasedTexts;
  const student = await createStudent(server, { displayName });
  const { api } = student;
  const fields = { title, description, addressText, onBehalfOf: true, onBehalfName };
  const listing = await publishListing(server, student, fields);
  await createRoommateProfile(student, { bio });
  await saveSearch(student, { q: erasedTexts.keywords });
  await registerDevice(server, student, erasedTexts.deviceToken);
  await api.request(notificationEndpoints.updateNotificationSettings, {
    body: { priceDropsEnabled: false },
  });
  await api.request(campusEndpoints.reportCampus, {
    body: { reason: 'wrong_pin', note: erasedTexts.campusReportNote },
  });

  const { seeker, conversationId } = await createEnquiry(server, student, listing.id, 'Sam');
  await sendMessage(server, student, conversationId, retainedTexts.message);
  await server.advanceTime(READ_RECEIPT_TIMEOUT_MS);
  await server.advanceTime(UNREAD_MAIL_DELAY_MINUTES * MINUTE_MS);

  const otherListing = await insertListing(server, seeker);
  await api.request(savedEndpoints.addFavorite, { body: { listingId: otherListing.id } });
  await sendReport(student, 'user', seeker.id, { note: retainedTexts.reportNote });
  await blockUser(student, seeker);

  const reportedListing = await insertListing(server, student);
  await sendReport(seeker, 'listing', reportedListing.id);
  const operator = await signInOperator(server);
  await operator.submitForm(`${await getCasePath(server, reportedListing.id)}/hide_listing`, {
    reason: retainedTexts.hiddenReason,
  });
  return student;
}

/** Returns the rows of every table as text, by table name. The bundled places are omitted. */
async function dumpTables(): Promise<Map<string, string>> {
  const contentByTableName = new Map<string, string>();
  for (const { schema = 'public', name } of await server.db.introspection.getTables()) {
    if (name === 'places') continue;
    const { rows } = await sql`select * from ${sql.id(schema, name)}`.execute(server.db);
    contentByTableName.set(name, JSON.stringify(rows));
  }
  return contentByTableName;
}

let student: Awaited<ReturnType<typeof createActiveStudent>>;
let exportedJson: string;
let dumpBeforeDeletion: Map<string, string>;
let dumpAfterDeletion: Map<string, string>;

function findTableNames(dump: Map<string, string>, text: string): string[] {
  return [...dump.keys()].filter((name) => dump.get(name)?.includes(text)).sort();
}

beforeAll(async () => {
  student = await createActiveStudent();
  const { url } = await student.api.request(accountEndpoints.createDataExportLink);
  exportedJson = await (await fetch(url)).text();
  dumpBeforeDeletion = await dumpTables();
  await deleteAccount(student);
  await server.waitForJobs();
  dumpAfterDeletion = await dumpTables();
});

it('the student has a row in every table that refers to a live account', async () => {
  const { rows } = await sql<{ name: string }>`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid = 'users'::regclass and conrelid <> 'carried_sanctions'::regclass`.execute(
    server.db,
  );

  expect(findTableNames(dumpBeforeDeletion, student.id)).toEqual(
    expect.arrayContaining(rows.map(({ name }) => name)),
  );
});

describe('the data export', () => {
  it.each(Object.entries({ ...erasedTexts, ...retainedTexts }))('has the %s', (_name, text) => {
    expect(exportedJson).toContain(text);
  });
});

describe('account deletion', () => {
  it.each(Object.entries(erasedTexts))('erases the %s from every table', (_name, text) => {
    expect(findTableNames(dumpAfterDeletion, text)).toEqual([]);
  });

  it('erases the email address from every table', () => {
    expect(findTableNames(dumpAfterDeletion, student.email)).toEqual([]);
  });

  it('leaves the id only in the tables that the privacy notice accounts for', () => {
    expect(findTableNames(dumpAfterDeletion, student.id)).toEqual([
      'audit_log',
      'conversation_members',
      'conversations',
      'listings',
      'messages',
      'moderation_cases',
      'reports',
      'throttles',
      'users',
    ]);
  });
});
