import createTemplateDatabase from '@quadlet/dev/testing/create-template-database';
import { buildServer } from '@quadlet/dev/testing/server-process';

export default async function setUpFaultTests() {
  await Promise.all([createTemplateDatabase(), buildServer()]);
}
