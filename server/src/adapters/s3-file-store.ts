import { SECOND_MS } from '@quadlet/core/dates';
import { AwsV4Signer } from 'aws4fetch';
import { Agent, request, RetryAgent } from 'undici';
import type { FileStore } from '../ports';

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;
const RETRY_OPTIONS = { maxRetries: 2, minTimeout: 50, maxTimeout: SECOND_MS };

/** `s3Url` is `https://ACCESS_KEY:SECRET_KEY@HOST/BUCKET`, with an optional `?region=`. */
export function createS3FileStore(s3Url: string): FileStore {
  const { origin, pathname, username, password, searchParams } = new URL(s3Url);
  const bucketUrl = origin + pathname.replace(/\/$/, '');
  const dispatcher = new RetryAgent(new Agent(), RETRY_OPTIONS);
  const signerOptions = {
    service: 's3',
    region: searchParams.get('region') ?? undefined,
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    cache: new Map<string, ArrayBuffer>(),
  };

  /** Returns the response body, or null when the object to read or delete does not exist. */
  async function sendRequest(method: 'GET' | 'PUT' | 'DELETE', key: string, content?: Buffer) {
    const url = `${bucketUrl}/${key}`;
    const { headers } = await new AwsV4Signer({ ...signerOptions, method, url }).sign();
    const { statusCode, body } = await request(url, {
      dispatcher,
      method,
      headers: Object.fromEntries(headers),
      body: content,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const bytes = Buffer.from(await body.arrayBuffer());
    if (statusCode < 300) return bytes;
    if (statusCode === 404 && method !== 'PUT') return null;
    throw new Error(`S3 ${method} of key ${key} failed with status ${statusCode}`);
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
