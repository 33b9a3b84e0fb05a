import { createNotFoundError, ProblemError } from '@quadlet/core/contract/errors';
import { DAY_MS } from '@quadlet/core/dates';
import { photoErrors } from '@quadlet/core/photos/errors';
import { MAX_UPLOAD_MEGABYTES } from '@quadlet/core/photos/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { finished } from 'node:stream';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { consumeThrottle, type Throttle } from '../../throttle';
import { getStorageKey, hasValidSignature, type PhotoReference } from './photo-url';
import { processPhoto } from './process-photo';
import { storePhotos } from './store-photos';
import { createUploadBudget, MEGABYTE } from './upload-budget';

const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * MEGABYTE;
/** One upload is stored while the next is encoded. */
const MAX_CONCURRENT_UPLOADS = 2;
const DOWNLOAD_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'private, max-age=1209600, immutable',
  'x-content-type-options': 'nosniff',
};

const uploadThrottle: Throttle = {
  name: 'photo_uploads',
  limit: 500,
  windowMs: DAY_MS,
  message: "You've uploaded a lot of photos today. Try again tomorrow",
};

interface UploadRoute {
  Params: PhotoReference;
  Body: Buffer | undefined;
}

/** Returns the id of the listing's owner. */
async function authorizeUpload(context: Context, { params, query }: FastifyRequest<UploadRoute>) {
  if (!hasValidSignature(context, 'photo-upload', getStorageKey(params, 'full'), query)) {
    throw new ProblemError(photoErrors.invalidUrl);
  }
  const { ownerId } = await context.db
    .selectFrom('listings')
    .select('ownerId')
    .where('id', '=', params.listingId)
    .where('status', '<>', 'removed')
    .executeTakeFirstOrThrow(createNotFoundError);
  await consumeThrottle(context.db, uploadThrottle, ownerId, context.clock.now());
  return ownerId;
}

function registerUploadRoute(scope: FastifyInstance, context: Context): void {
  const limitConcurrency = pLimit(MAX_CONCURRENT_UPLOADS);
  const budget = createUploadBudget();

  // The format is read from the content, so the declared type is ignored.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  scope.put<UploadRoute>('/media/listings/:listingId/:photoId.jpg', {
    schema: { hide: true },
    bodyLimit: MAX_UPLOAD_BYTES,
    // Runs before the body is read, so a refused upload takes no memory.
    async onRequest(request, reply) {
      const ownerId = await authorizeUpload(context, request);
      const byteCount = Number(request.headers['content-length'] ?? MAX_UPLOAD_BYTES);
      if (byteCount > MAX_UPLOAD_BYTES) throw new ProblemError(photoErrors.tooLarge);
      const releaseBytes = budget.reserveBytes(ownerId, byteCount);
      finished(reply.raw, releaseBytes);
    },
    async handler({ params, body = Buffer.alloc(0) }, reply) {
      await limitConcurrency(async () => {
        // The client disconnected while its upload was queued.
        if (reply.raw.destroyed) return;
        const photo = await processPhoto(body);
        await storePhotos(context, [{ ...params, ...photo }]);
      });
      return reply.code(204).send();
    },
  });
}

function registerDownloadRoute(scope: FastifyInstance, context: Context): void {
  scope.get<{ Params: { '*': string } }>('/media/*', {
    schema: { hide: true },
    async handler({ params: { '*': key }, query }, reply) {
      if (!hasValidSignature(context, 'photo-download', key, query)) {
        throw new ProblemError(photoErrors.invalidUrl);
      }
      const content = await context.files.readFile(key);
      if (!content) throw createNotFoundError();
      return reply.headers(DOWNLOAD_HEADERS).send(content);
    },
  });
}

/** These routes take a signed URL in place of a session token. */
export function registerMediaRoutes(scope: FastifyInstance, context: Context): void {
  registerUploadRoute(scope, context);
  registerDownloadRoute(scope, context);
}
