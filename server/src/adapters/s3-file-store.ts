import { SECOND_MS } from '@quadlet/core/dates';
import { AwsClient } from 'aws4fetch';
import type { FileStore } from '../ports';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const RETRY_COUNT = 2;

/** `s3Url` is `https://ACCESS_KEY:SECRET_KEY@HOST/BUCKET`, with an optional `?region=`. */
export function createS3FileStore(s3Url: string): FileStore {
  const { origin, pathname, username, password, searchParams } = new URL(s3Url);
  const bucketUrl = origin + pathname.replace(/\/$/, '');
  const client = new AwsClient({
    service: 's3',
    region: searchParams.get('region') ?? undefined,
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    retries: RETRY_COUNT,
  });

  /** Returns the response body, or null when the object to read or delete does not exist. */
  async function sendRequest(method: 'GET' | 'PUT' | 'DELETE', key: string, content?: Buffer) {
    const response = await client.fetch(`${bucketUrl}/${key}`, {
      method,
      body: content && new Uint8Array(content),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    if (response.status === 404 && method !== 'PUT') return null;
    throw new Error(`S3 ${method} of key ${key} failed with status ${response.status}`);
  }

  return {
    readFile: (key) => sendRequest('GET', key),
    async writeFile(key, content) {
      await sendRequest('PUT', key, content);
    },
    async deleteFile(key) {
      await sendRequest('DELETE', key);
    },
  };
}
