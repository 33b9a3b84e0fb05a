import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../ports';

/** A new entry survives a power failure only once its directory is flushed. Windows cannot do so. */
async function flushDirectory(directory: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  const resolvePath = (key: string) => path.join(rootDirectory, key);

  return {
    async writeFile(key, content) {
      const filePath = resolvePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      const directory = path.dirname(filePath);
      await mkdir(directory, { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await Promise.all([directory, path.dirname(directory)].map(flushDirectory));
    },
    async readFile(key) {
      try {
        return await readFile(resolvePath(key));
      } catch (error) {
        // fs rejects only with ErrnoException.
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    deleteFile: (key) => rm(resolvePath(key), { force: true }),
  };
}
