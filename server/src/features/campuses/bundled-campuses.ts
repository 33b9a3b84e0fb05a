import { parse } from 'csv-parse/sync';
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { dataDirectory } from '../../data-directory';
import type { Database } from '../../db/database';
import { lockCatalog } from './catalog-lock';
import { addCampuses } from './catalog/add-campuses';
import type { CampusRecord } from './catalog/campus-record';
import { eduDomainSchema } from './domains';

const bundledFileUrl = new URL('campuses.csv', dataDirectory);

const bundledRowSchema = z.object({
  name: z.string().min(1),
  city: z.string().min(1),
  state: z.string().length(2),
  countyCode: z.string().length(5),
  lat: z.coerce.number(),
  lon: z.coerce.number(),
  enrollment: z.coerce.number(),
  domains: z
    .string()
    .transform((domains) => domains.split(' '))
    .pipe(z.array(eduDomainSchema)),
});

export async function readBundledCampuses(): Promise<CampusRecord[]> {
  const rows = parse(await readFile(bundledFileUrl), { columns: true });
  return z
    .array(bundledRowSchema)
    .parse(rows)
    .map((row) => ({ ...row, sourceKey: `bundled:${row.name}` }));
}

/** Loads each version of the bundled file once. Safe to run from several nodes at once. */
export async function loadBundledCampuses(db: Database): Promise<void> {
  const checksum = hash('sha256', await readFile(bundledFileUrl));
  await db.transaction().execute(async (transaction) => {
    const newVersion = await transaction
      .insertInto('bundled_campus_versions')
      .values({ checksum })
      .onConflict((conflict) => conflict.doNothing())
      .returning('checksum')
      .executeTakeFirst();
    if (!newVersion) return;
    await lockCatalog(transaction);
    await addCampuses(transaction, await readBundledCampuses());
  });
}
