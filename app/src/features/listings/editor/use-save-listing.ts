import { commonErrors, createNotFoundError, isProblem } from '@quadlet/core/contract/errors';
import type { ListingContent } from '@quadlet/core/listings/content';
import { listingEndpoints, type ListingEdit } from '@quadlet/core/listings/endpoints';
import { listingErrors } from '@quadlet/core/listings/errors';
import type { OwnListing } from '@quadlet/core/listings/own-listing';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../services';
import { useDialogs } from '../../../ui/DialogProvider';
import type { LocalDraft } from '../local-drafts';
import { createOwnListingQuery } from '../queries';
import { getDiscriminationWarning } from './discrimination-warning';

type FullEdit = ListingContent & Pick<ListingEdit, 'status'>;

export function useSaveListing({ listingId, baseVersion }: LocalDraft, listing: OwnListing | null) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { askToConfirm } = useDialogs();
  const params = { id: listingId };

  async function ensureListing() {
    if (!listing) await api.request(listingEndpoints.createListing, { params, body: {} });
  }

  async function confirmWording(edit: FullEdit): Promise<boolean> {
    const warning = getDiscriminationWarning(edit);
    const isDraft = (edit.status ?? listing?.status ?? 'draft') === 'draft';
    if (warning === undefined || isDraft) return true;
    return askToConfirm({
      title: 'This wording may exclude people',
      message: `${warning}\n\nIf you keep it, a moderator will review the listing.`,
      confirmLabel: 'Keep wording',
      cancelLabel: 'Edit wording',
      isDestructive: true,
    });
  }

  async function resolveConflict(edit: FullEdit, localPhotoIds: string[]) {
    const latest = await queryClient.query(createOwnListingQuery(api, listingId));
    if (!latest) throw createNotFoundError();
    const shouldOverwrite = await askToConfirm({
      title: listingErrors.staleEdit.title,
      message: 'What you typed is still here. Saving it replaces the other changes.',
      confirmLabel: 'Save my version',
    });
    if (!shouldOverwrite) return null;

    // A photo that the other device removed no longer exists.
    const existingPhotoIds = [...localPhotoIds, ...latest.photos.map(({ id }) => id)];
    const photoIds = edit.photoIds.filter((id) => existingPhotoIds.includes(id));
    const body = { ...edit, photoIds, version: latest.version };
    return api.request(listingEndpoints.updateListing, { params, body });
  }

  /** Resolves to null when the student chooses to keep editing. */
  async function saveListing(edit: FullEdit, localPhotoIds: string[]): Promise<OwnListing | null> {
    if (!(await confirmWording(edit))) return null;
    await ensureListing();
    try {
      const body = { ...edit, version: baseVersion };
      return await api.request(listingEndpoints.updateListing, { params, body });
    } catch (error) {
      if (isProblem(error, listingErrors.staleEdit)) return resolveConflict(edit, localPhotoIds);
      if (isProblem(error, commonErrors.notFound) || isProblem(error, listingErrors.rented)) {
        // The refresh restarts the editor, which then offers the changes as a new listing.
        await queryClient.query(createOwnListingQuery(api, listingId));
      }
      throw error;
    }
  }

  return { ensureListing, saveListing };
}
