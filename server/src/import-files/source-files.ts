import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import yauzl from 'yauzl';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** A file on disk, or an entry of a zip archive. */
export interface SourceFile {
  /** The base name, with its extension. */
  name: string;
  byteCount: number;
  openStream: () => Promise<Readable>;
}

async function isZipArchive(filePath: string): Promise<boolean> {
  const signature = await text(createReadStream(filePath, { end: ZIP_SIGNATURE.length - 1 }));
  return signature === ZIP_SIGNATURE;
}

async function listZipEntries(archive: yauzl.ZipFile): Promise<SourceFile[]> {
  const files: SourceFile[] = [];
  for await (const entry of archive.eachEntry()) {
    if (entry.fileName.endsWith('/') || entry.fileName.startsWith('__MACOSX/')) continue;
    files.push({
      name: path.posix.basename(entry.fileName),
      byteCount: entry.uncompressedSize,
      openStream: () => archive.openReadStreamPromise(entry),
    });
  }
  return files;
}

/** Runs `action` on the entries of the zip archive at `filePath`, or on that one plain file. */
export async function withSourceFiles<Result>(
  filePath: string,
  action: (files: SourceFile[]) => Promise<Result>,
): Promise<Result> {
  const stats = await stat(filePath);
  if (!stats.isFile()) throw new Error(`${filePath} is not a regular file`);

  if (!(await isZipArchive(filePath))) {
    const openStream = () => Promise.resolve(createReadStream(filePath));
    return action([{ name: path.basename(filePath), byteCount: stats.size, openStream }]);
  }

  const archive = await yauzl
    .openPromise(filePath, { autoClose: false })
    .catch((error: unknown) => {
      throw new Error(`${filePath} is a truncated or corrupt zip archive`, { cause: error });
    });
  try {
    return await action(await listZipEntries(archive));
  } finally {
    archive.close();
  }
}
