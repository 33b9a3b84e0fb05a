import { ProblemError } from '@quadlet/core/contract/errors';
import { HOUR_MS } from '@quadlet/core/dates';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import { listingErrors } from '@quadlet/core/listings/errors';
import { BLANK_DRAFT_VERSION } from '@quadlet/core/listings/own-listing';
import { getEffectiveStatus } from '@quadlet/core/listings/status';
import type { Context } from '../../context';
import { createRoute, type Route } from '../../http/route';
import { consumeThrottle, type Throttle } from '../../throttle';
import { withStudentLock } from '../accounts/student-lock';
import { copyListing } from './copy-listing';
import { getListingDetail } from './detail';
import { findOrCreateListing } from './drafts';
import { editListing } from './edit-listing';
import { listOwnListings } from './list-own-listings';
import { getOwnListing, requireOwnListing } from './own-listing';
import { removeListing } from './remove-listing';

const editThrottle: Throttle = { name: 'listing_edits', limit: 600, windowMs: HOUR_MS };

export function createListingRoutes(context: Context): Route[] {
  const { db, clock } = context;
  return [
    createRoute(listingEndpoints.getListing, ({ viewer, params }) =>
      getListingDetail(context, viewer, params.id),
    ),

    createRoute(listingEndpoints.getOwnListing, ({ viewer, params }) =>
      getOwnListing(context, viewer, params.id),
    ),

    createRoute(listingEndpoints.listOwnListings, ({ viewer, query }) =>
      listOwnListings(context, viewer, query.cursor),
    ),

    createRoute(listingEndpoints.createListing, async ({ viewer, params, body }) => {
      await withStudentLock(context, viewer, async (transaction, owner) => {
        const listing = await findOrCreateListing(transaction, owner, params.id, clock.now());
        if (listing.version !== BLANK_DRAFT_VERSION) return;
        await editListing(transaction, owner, listing, body, clock.now());
      });
      return getOwnListing(context, viewer, params.id);
    }),

    createRoute(listingEndpoints.updateListing, async ({ viewer, params, body }) => {
      await consumeThrottle(db, editThrottle, viewer.userId, clock.now());
      await withStudentLock(context, viewer, async (transaction, owner) => {
        const listing = await requireOwnListing(transaction, owner, params.id);
        await editListing(transaction, owner, listing, body, clock.now());
      });
      return getOwnListing(context, viewer, params.id);
    }),

    createRoute(listingEndpoints.deleteListing, ({ viewer, params }) =>
      withStudentLock(context, viewer, async (transaction, owner) => {
        const listing = await requireOwnListing(transaction, owner, params.id);
        await removeListing(transaction, listing.id, clock.now());
      }),
    ),

    createRoute(listingEndpoints.copyListing, async ({ viewer, params, body }) => {
      const source = await requireOwnListing(db, viewer, params.id);
      await copyListing(context, viewer, source, body.draftId);
      return getOwnListing(context, viewer, body.draftId);
    }),

    createRoute(listingEndpoints.confirmListing, async ({ viewer, params }) => {
      const listing = await requireOwnListing(db, viewer, params.id);
      if (getEffectiveStatus(listing, viewer.today) !== 'active') {
        throw new ProblemError(listingErrors.invalidTransition);
      }
      await db
        .updateTable('listings')
        .set({ confirmedAt: clock.now(), confirmationRequestedAt: null })
        .where('id', '=', listing.id)
        .execute();
    }),
  ];
}
