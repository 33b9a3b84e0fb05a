import { dropDisposableDatabase } from '../databases';

export default async function dropTemplateDatabase(): Promise<void> {
  const templateUrl = process.env.TEMPLATE_DATABASE_URL;
  if (templateUrl) await dropDisposableDatabase(templateUrl);
}
