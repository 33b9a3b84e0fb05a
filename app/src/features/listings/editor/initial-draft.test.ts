import { BLANK_DRAFT_VERSION } from '@quadlet/core/listings/own-listing';
import { newListingValues } from './editor-values';
import { getInitialDraft } from './initial-draft';

const deletedTarget = { listingId: 'deleted-id', listing: null };
const storedDraft = {
  listingId: 'deleted-id',
  baseVersion: 3,
  values: {
    ...newListingValues,
    title: 'Room by the lake',
    photoIds: ['stored-photo', 'local-photo'],
    localUrisByPhotoId: { 'local-photo': 'file:///photo.jpg' },
  },
};

test('unsaved changes to a deleted listing become a new listing', () => {
  expect(getInitialDraft(deletedTarget, storedDraft, 'new-id')).toMatchObject({
    listingId: 'new-id',
    baseVersion: BLANK_DRAFT_VERSION,
    values: { title: 'Room by the lake' },
  });
});

test('a recovered draft keeps only the photos on the device', () => {
  const recoveredDraft = getInitialDraft(deletedTarget, storedDraft, 'new-id');
  expect(recoveredDraft?.values.photoIds).toEqual(['local-photo']);
});

test('a recovered draft keeps its id when it is opened again', () => {
  const recoveredDraft = getInitialDraft(deletedTarget, storedDraft, 'new-id');
  expect(getInitialDraft(deletedTarget, recoveredDraft, 'another-id')?.listingId).toBe('new-id');
});

test('a deleted listing without unsaved changes has nothing to edit', () => {
  expect(getInitialDraft(deletedTarget, null, 'new-id')).toBeNull();
});
