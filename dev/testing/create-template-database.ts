import { prepareDatabase } from '@quadlet/server/prepare-database';
import { createScratchDatabase } from '../databases';

/** Global setup for jest and Playwright: each test server then clones this database. */
export default async function createTemplateDatabase(): Promise<void> {
  const templateUrl = await createScratchDatabase();
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  await prepareDatabase(templateUrl);
}
