import { commonErrors, createNotFoundError, ProblemError } from '@quadlet/core/contract/errors';
import { DAY_MS } from '@quadlet/core/dates';
import { photoErrors } from '@quadlet/core/photos/errors';
import { MAX_UPLOAD_MEGABYTES } from '@quadlet/core/photos/limits';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import { consumeThrottle, type Throttle } from '../../throttle';
import { getStorageKey, hasValidSignature, type PhotoReference } from './photo-url';
import { processPhoto } from './process-photo';
import { storePhoto } from './store-photo';

const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
/** sharp shares libuv's four threads with file reads and password hashing. */
const MAX_CONCURRENT_UPLOADS = 2;
const MAX_QUEUED_UPLOADS = 64;
const DOWNLOAD_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'private, max-age=1209600, immutable',
  'x-content-type-options': 'nosniff',
};

const uploadThrottle: Throttle = {
  name: 'photo-upload',
  limit: 500,
  windowMs: DAY_MS,
  message: "You've uploaded a lot of photos today. Try again tomorrow",
};

interface UploadRoute {
  Params: PhotoReference;
  Body: Buffer | undefined;
}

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
}

function registerUploadRoute(scope: FastifyInstance, context: Context): void {
  const limitConcurrency = pLimit(MAX_CONCURRENT_UPLOADS);

  // The format is read from the content, so the declared type is ignored.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  scope.put<UploadRoute>('/media/listings/:listingId/:photoId.jpg', {
    schema: { hide: true },
    bodyLimit: MAX_UPLOAD_BYTES,
    // Runs before the body is read, so a refused upload takes no memory.
    async onRequest(request) {
      if (limitConcurrency.pendingCount >= MAX_QUEUED_UPLOADS) {
        throw new ProblemError(commonErrors.unavailable, { retryAfterSeconds: 5 });
      }
      await authorizeUpload(context, request);
      if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES) {
        throw new ProblemError(photoErrors.tooLarge);
      }
    },
    async handler({ params, body = Buffer.alloc(0) }, reply) {
      await limitConcurrency(async () => storePhoto(context, params, await processPhoto(body)));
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
