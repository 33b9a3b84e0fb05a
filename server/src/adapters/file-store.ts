import { ConfigError, type Config } from '../config';
import type { FileStore } from '../ports';
import { createDiskFileStore } from './disk-file-store';
import { createS3FileStore } from './s3-file-store';

export function createFileStore({ MEDIA_DIR, S3_URL }: Config): FileStore {
  if (S3_URL && !MEDIA_DIR) return createS3FileStore(S3_URL);
  if (MEDIA_DIR && !S3_URL) return createDiskFileStore(MEDIA_DIR);
  throw new ConfigError('Invalid settings: exactly one of MEDIA_DIR and S3_URL is required');
}
