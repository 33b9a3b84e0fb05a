import { createInterface } from 'node:readline';
import { parseDatabaseUrl } from '../config';
import { withDatabase, type Database } from '../db/database';
import { prepareDatabase } from '../prepare-database';

/** Runs `action` on the database at DATABASE_URL, which may be empty. */
export async function withPreparedDatabase(action: (db: Database) => Promise<void>): Promise<void> {
  const databaseUrl = parseDatabaseUrl(process.env);
  await prepareDatabase(databaseUrl);
  await withDatabase(databaseUrl, action);
}

/** Prints one line of JSON for each line of standard input. */
export async function mapInputLines(
  getResult: (line: string, lineNumber: number) => unknown,
): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    console.log(JSON.stringify(await getResult(line, lineNumber)));
  }
}
