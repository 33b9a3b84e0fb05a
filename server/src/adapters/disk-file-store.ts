import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../ports';

export function createDiskFileStore(rootDirectory: string): FileStore {
  const resolvePath = (key: string) => path.join(rootDirectory, key);

  return {
    async writeFile(key, content) {
      const filePath = resolvePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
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
