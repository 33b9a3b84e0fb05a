import { commonErrors, isProblem } from '@quadlet/core/contract/errors';
import { photoErrors } from '@quadlet/core/photos/errors';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useState } from 'react';
import { getErrorMessage } from '../../client/errors';
import { useApi, usePorts } from '../../services';
import { putFile } from './put-file';
import { uploadPhoto } from './upload-photo';

export type PendingUpload =
  | { status: 'offline' }
  | { status: 'uploading'; percent: number }
  /** The server cannot use this file, so a retry would fail again. */
  | { status: 'rejected'; message: string }
  | { status: 'failed'; message: string; retry: () => void };

/** Progress is rounded down to this step, which bounds the re-renders of one upload. */
const PROGRESS_STEP_PERCENT = 10;

/** A phone opens four or five connections to a host. More uploads would time other requests out. */
const MAX_CONCURRENT_UPLOADS = 2;

const fileErrors = [
  photoErrors.tooLarge,
  photoErrors.unsupported,
  photoErrors.heic,
  photoErrors.damaged,
];

interface PhotoUploadOptions {
  listingId: string;
  localUrisByPhotoId: Record<string, string>;
  /** Runs before each upload, which needs the listing to exist on the server. */
  ensureListing: () => Promise<void>;
}

function getPendingUpload(query: UseQueryResult, percent: number): PendingUpload {
  if (query.isPaused) return { status: 'offline' };
  if (!query.isError) return { status: 'uploading', percent };
  if (fileErrors.some((definition) => isProblem(query.error, definition))) {
    return { status: 'rejected', message: query.error.message };
  }
  const message = isProblem(query.error, commonErrors.unavailable)
    ? "It didn't upload. Check your connection and retry"
    : getErrorMessage(query.error);
  return { status: 'failed', message, retry: () => void query.refetch() };
}

/**
 * Uploads each local photo once, and returns the unfinished uploads by photo id.
 * An upload is idempotent, so it runs as a query, which starts by itself and pauses while offline.
 */
export function usePhotoUploads(options: PhotoUploadOptions): Map<string, PendingUpload> {
  const { listingId, localUrisByPhotoId, ensureListing } = options;
  const api = useApi();
  const { photoPicker } = usePorts();
  const [limitConcurrency] = useState(() => pLimit(MAX_CONCURRENT_UPLOADS));
  const [percentByPhotoId, setPercentByPhotoId] = useState<Record<string, number>>({});

  function recordProgress(photoId: string, fraction: number) {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    setPercentByPhotoId((current) =>
      current[photoId] === percent ? current : { ...current, [photoId]: percent },
    );
  }

  async function uploadLocalPhoto(photoId: string, uri: string) {
    await ensureListing();
    const body = await photoPicker.getUploadBody(uri);
    await uploadPhoto(api, { listingId, photoId }, (uploadUrl) =>
      putFile(uploadUrl, body, (fraction) => recordProgress(photoId, fraction)),
    );
    return photoId;
  }

  const queries = useQueries({
    queries: Object.entries(localUrisByPhotoId).map(([photoId, uri]) => ({
      queryKey: ['photo-upload', listingId, photoId],
      queryFn: () => limitConcurrency(() => uploadLocalPhoto(photoId, uri)),
      staleTime: 'static' as const,
    })),
  });

  const pendingUploads = new Map<string, PendingUpload>();
  for (const [index, photoId] of Object.keys(localUrisByPhotoId).entries()) {
    const query = queries[index];
    if (!query || query.isSuccess) continue;
    pendingUploads.set(photoId, getPendingUpload(query, percentByPhotoId[photoId] ?? 0));
  }
  return pendingUploads;
}
