import createTemplateDatabase from '@quadlet/dev/testing/create-template-database';
import { buildBundle } from './support/bundles';

async function buildIosBundles(): Promise<void> {
  await buildBundle('ios');
  // In this order, Metro's cache already holds nearly every module of the runtime bundle.
  await buildBundle('runtime');
}

export default async function setUpPhoneTests(): Promise<void> {
  await Promise.all([buildBundle('android'), buildIosBundles()]);
  await createTemplateDatabase();
}
