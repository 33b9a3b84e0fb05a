import { getDateInTimeZone } from '@quadlet/core/dates';
import type { Database } from '@quadlet/server/db/database';
import { withCatalogLock } from '@quadlet/server/features/campuses/catalog-lock';
import { addCampuses } from '@quadlet/server/features/campuses/catalog/add-campuses';
import type { CampusRecord } from '@quadlet/server/features/campuses/catalog/campus-record';
import { findCampusesByDomain } from '@quadlet/server/features/campuses/find-campuses';
import { addOperator } from '@quadlet/server/features/safety/operators';
import type { LocalServer } from '../local-server';
import type { Mailbox } from '../mailbox/mailbox';
import { DEMO_DOMAIN, DEMO_OPERATOR_EMAIL, DEMO_PASSWORD } from './accounts';
import { seedChats, seedFavorites, seedReport } from './seed-activity';
import { seedListings } from './seed-listings';
import { seedStudents } from './seed-students';

/** A fictional university in a real town, so that the address search works. */
const demoCampus: CampusRecord = {
  sourceKey: 'demo',
  name: 'Lakeshore University',
  city: 'Madison',
  state: 'WI',
  countyCode: '55025',
  lat: 43.0745,
  lon: -89.402,
  enrollment: 20_000,
  domains: [DEMO_DOMAIN],
};

async function seedCampus(db: Database) {
  await withCatalogLock(db, (transaction) => addCampuses(transaction, [demoCampus]));
  const [campus] = await findCampusesByDomain(db, DEMO_DOMAIN);
  if (!campus) throw new Error(`No campus has the domain ${DEMO_DOMAIN}`);
  return campus;
}

async function hasDemoOperator(db: Database): Promise<boolean> {
  const operator = await db
    .selectFrom('operators')
    .select('id')
    .where('email', '=', DEMO_OPERATOR_EMAIL)
    .executeTakeFirst();
  return operator !== undefined;
}

/** Each step is idempotent, so an interrupted run resumes. The operator marks a completed one. */
export async function seedDemoCampus(server: LocalServer, mailbox: Mailbox): Promise<void> {
  if (await hasDemoOperator(server.db)) return;
  console.log('Creating the demo campus. This happens once.');

  const campus = await seedCampus(server.db);
  const today = getDateInTimeZone(server.clock.now(), campus.timeZone);
  const getSession = await seedStudents(server, mailbox, campus.id);
  await mailbox.deleteMails();
  const getListingId = await seedListings(getSession, today);
  await seedFavorites(getSession, getListingId);
  await seedChats(server, getSession, getListingId);
  await seedReport(getSession, getListingId);
  await addOperator(server.db, DEMO_OPERATOR_EMAIL, DEMO_PASSWORD);
}
