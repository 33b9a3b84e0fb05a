import { isRoomRequest } from '@quadlet/core/listings/content';
import { MAX_PHOTOS } from '@quadlet/core/photos/limits';
import type { Photo } from '@quadlet/core/photos/photo';
import { usePorts } from '../../../services';
import { Field } from '../../../ui/form/Field';
import { Column } from '../../../ui/Layout';
import { Section } from '../../../ui/Section';
import { PhotoGrid } from '../../photos/PhotoGrid';
import { PhotoPickerButtons } from '../../photos/PhotoPickerButtons';
import type { EditorForm } from './use-editor-form';

function getHint(photoCount: number, needsRoom: boolean): string {
  if (photoCount > 0) return `${photoCount} of ${MAX_PHOTOS}. Tap a photo to move or remove it.`;
  return needsRoom
    ? 'Add a photo of yourself, or of something you like.'
    : 'The first photo is the cover.';
}

export function PhotoSection({ form, savedPhotos }: { form: EditorForm; savedPhotos: Photo[] }) {
  const { createId, photoPicker } = usePorts();
  const { localUrisByPhotoId } = form.values;
  const photos = form.values.photoIds.flatMap((id) => {
    const uri = localUrisByPhotoId[id] ?? savedPhotos.find((photo) => photo.id === id)?.cardUrl;
    return uri === undefined ? [] : { id, uri, upload: form.pendingUploads.get(id) };
  });
  const photoIds = photos.map(({ id }) => id);

  function addPhotos(uris: string[]) {
    const addedUris = Object.fromEntries(uris.map((uri) => [createId(), uri]));
    form.setValue('localUrisByPhotoId', { ...localUrisByPhotoId, ...addedUris });
    form.setValue('photoIds', [...photoIds, ...Object.keys(addedUris)]);
  }

  function movePhoto(photoId: string, targetIndex: number) {
    const reorderedIds = photoIds.filter((id) => id !== photoId);
    reorderedIds.splice(targetIndex, 0, photoId);
    form.setValue('photoIds', reorderedIds);
  }

  function removePhoto(photoId: string) {
    const { [photoId]: removedUri, ...remainingUris } = localUrisByPhotoId;
    const remainingIds = photoIds.filter((id) => id !== photoId);
    form.setValue('localUrisByPhotoId', remainingUris);
    form.setValue('photoIds', remainingIds);
    if (removedUri !== undefined) void photoPicker.deletePhoto(removedUri);
  }

  return (
    <Field
      hint={getHint(photos.length, isRoomRequest(form.values))}
      error={form.getError('photoIds')}
    >
      <Section title="Photos">
        <Column gap="sm">
          <PhotoGrid photos={photos} onMove={movePhoto} onRemove={removePhoto} />
          <PhotoPickerButtons photoCount={photos.length} onPick={addPhotos} />
        </Column>
      </Section>
    </Field>
  );
}
