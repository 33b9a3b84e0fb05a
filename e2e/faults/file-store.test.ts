import { createDiskFileStore } from '@quadlet/server/adapters/disk-file-store';
import { createS3FileStore } from '@quadlet/server/adapters/s3-file-store';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const { S3_TEST_URL } = process.env;
const rootDirectory = mkdtempSync(path.join(tmpdir(), 'quadlet-files-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

const stores = [{ name: 'disk', store: createDiskFileStore(rootDirectory) }];
if (S3_TEST_URL) stores.push({ name: 'S3', store: createS3FileStore(S3_TEST_URL) });
else process.stderr.write('S3_TEST_URL is not set: the S3 storage tests were not run.\n');

const createKey = () => `listings/${randomUUID()}/${randomUUID()}.jpg`;

describe.each(stores)('the $name file store', ({ store }) => {
  it('reads the bytes that were written', async () => {
    const [key, content] = [createKey(), randomBytes(300_000)];

    await store.writeFile(key, content);

    expect((await store.readFile(key))?.equals(content)).toBe(true);
  });

  it('returns null for a missing key', async () => {
    expect(await store.readFile(createKey())).toBeNull();
  });

  it('replaces an existing file', async () => {
    const key = createKey();
    await store.writeFile(key, Buffer.from('first version'));

    await store.writeFile(key, Buffer.from('second'));

    expect(String(await store.readFile(key))).toBe('second');
  });

  it('deletes a file', async () => {
    const key = createKey();
    await store.writeFile(key, Buffer.from('content'));

    await store.deleteFile(key);

    expect(await store.readFile(key)).toBeNull();
  });

  it('deletes a missing key without an error', async () => {
    await expect(store.deleteFile(createKey())).resolves.toBeUndefined();
  });

  it('never exposes part of a file that is being written', async () => {
    const [key, content] = [createKey(), randomBytes(16_000_000)];
    const write = store.writeFile(key, content);

    let firstRead = null;
    for (let attempt = 0; attempt < 100_000 && !firstRead; attempt += 1)
      firstRead = await store.readFile(key);
    await write;

    expect(firstRead).toHaveLength(content.length);
  });
});
