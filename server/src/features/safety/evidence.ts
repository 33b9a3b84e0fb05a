import { hash } from 'node:crypto';
import type { Database } from '../../db/database';
import type { Evidence } from '../../db/tables/safety';
import type { FileStore } from '../../ports';
import { getStorageKey, type PhotoReference } from '../photos/photo-url';

/** A listing, profile or message as it is now. Its photos are still in the file store. */
export interface ContentSnapshot extends Omit<Evidence, 'photos'> {
  authorId: string;
  photos: (PhotoReference & { caption: string })[];
}

export interface CollectedEvidence {
  authorId: string;
  evidence: Evidence;
  photoContentByDigest: Map<string, Buffer>;
}

/** Reads the photo files. Call before the transaction, since the file store can be slow. */
export async function collectEvidence(
  files: FileStore,
  { authorId, photos, ...content }: ContentSnapshot,
): Promise<CollectedEvidence> {
  const evidence: Evidence = { ...content, photos: [] };
  const photoContentByDigest = new Map<string, Buffer>();
  const photoContents = await Promise.all(
    photos.map((photo) => files.readFile(getStorageKey(photo, 'full'))),
  );
  for (const [index, photo] of photos.entries()) {
    const photoContent = photoContents[index];
    if (!photoContent) continue;
    const digest = hash('sha256', photoContent);
    evidence.photos.push({ digest, caption: photo.caption });
    photoContentByDigest.set(digest, photoContent);
  }
  return { authorId, evidence, photoContentByDigest };
}

export async function insertEvidencePhotos(
  transaction: Database,
  caseId: string,
  { photoContentByDigest }: CollectedEvidence,
): Promise<void> {
  for (const [digest, content] of photoContentByDigest) {
    await transaction
      .insertInto('evidence_photos')
      .values({ caseId, digest, content })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export function findEvidencePhoto(db: Database, caseId: string, digest: string) {
  return db
    .selectFrom('evidence_photos')
    .select('content')
    .where('caseId', '=', caseId)
    .where('digest', '=', digest)
    .executeTakeFirst();
}
