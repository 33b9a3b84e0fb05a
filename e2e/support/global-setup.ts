import createTemplateDatabase from '@quadlet/dev/testing/create-template-database';
import dropTemplateDatabase from '@quadlet/dev/testing/drop-template-database';
import { buildWebHost } from '@quadlet/dev/web/web-server';
import path from 'node:path';

export const webBuildDirectory = path.join(import.meta.dirname, '../dist');

export default async function setUpJourneys() {
  await Promise.all([createTemplateDatabase(), buildWebHost(webBuildDirectory)]);
  return dropTemplateDatabase;
}
