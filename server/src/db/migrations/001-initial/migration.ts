import { sql, type Migration } from 'kysely';
import { accountsSchema } from './accounts';
import { campusesSchema, campusReportsSchema } from './campuses';
import { chatSchema } from './chat';
import { commonSchema } from './common';
import { listingsSchema } from './listings';
import { notificationsSchema } from './notifications';
import { photosSchema } from './photos';
import { placesSchema } from './places';
import { roommatesSchema } from './roommates';
import { safetySchema } from './safety';
import { savedSchema } from './saved';
import { searchSchema } from './search';

/** In foreign-key order. */
const schemas = [
  commonSchema,
  campusesSchema,
  accountsSchema,
  campusReportsSchema,
  placesSchema,
  listingsSchema,
  photosSchema,
  searchSchema,
  savedSchema,
  chatSchema,
  notificationsSchema,
  safetySchema,
  roommatesSchema,
];

export const initialMigration: Migration = {
  async up(db) {
    for (const schema of schemas) await sql.raw(schema).execute(db);
  },
};
