import type { Command } from 'commander';
import { withCatalogLock } from '../features/campuses/catalog-lock';
import { addCampuses } from '../features/campuses/catalog/add-campuses';
import { readIpedsFile } from '../features/campuses/catalog/ipeds';
import { getEmailDomain } from '../features/campuses/domains';
import { findCampusesByDomain } from '../features/campuses/find-campuses';
import { mapInputLines, withPreparedDatabase } from './command-io';

async function importCampuses(filePath: string): Promise<void> {
  const { records, skippedRowCount } = await readIpedsFile(filePath);
  await withPreparedDatabase(async (db) => {
    const { campusCount, domainCount } = await withCatalogLock(db, (transaction) =>
      addCampuses(transaction, records),
    );
    console.log(`Rows read: ${records.length + skippedRowCount}`);
    console.log(`Rows skipped (closed, a system office or no .edu site): ${skippedRowCount}`);
    console.log(`Campuses added: ${campusCount}`);
    console.log(`Domains added: ${domainCount}`);
  });
}

function findCampuses(): Promise<void> {
  return withPreparedDatabase((db) =>
    mapInputLines(async (email) => {
      const campuses = await findCampusesByDomain(db, getEmailDomain(email));
      return campuses.map(({ name, lat, lon }) => ({ name, lat, lon }));
    }),
  );
}

export function registerCampusesCommands(program: Command): void {
  const campuses = program.command('campuses').description('Import and look up campuses');
  campuses
    .command('import')
    .description('Add the missing campuses and domains of an IPEDS directory (HD) file')
    .argument('<file>', 'the CSV file, or its zip archive')
    .action(importCampuses);
  campuses
    .command('find')
    .description('Read one email address a line, and print a JSON array of its campuses a line')
    .action(findCampuses);
}
