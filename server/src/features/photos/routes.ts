import { photoEndpoints } from '@quadlet/core/photos/endpoints';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { requireOwnListing } from '../listings/own-listing';
import { buildUploadUrl } from './photo-url';

export function createPhotoRoutes(context: Context): Route[] {
  return [
    createRoute(photoEndpoints.createUploadUrl, async ({ viewer, params }) => {
      const listing = await requireOwnListing(context.db, viewer, params.id);
      return buildUploadUrl(context, { listingId: listing.id, photoId: params.photoId });
    }),
  ];
}
