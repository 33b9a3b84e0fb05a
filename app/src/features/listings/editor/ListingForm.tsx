import { isRoomRequest } from '@quadlet/core/listings/content';
import { Banner } from '../../../ui/Banner';
import { Divider } from '../../../ui/Card';
import { Screen } from '../../../ui/Screen';
import { ListingStatusBanner } from '../ListingStatusBanner';
import { AboutSection } from './AboutSection';
import { EditorFooter } from './EditorFooter';
import { ExtrasSection } from './ExtrasSection';
import { LocationSection } from './LocationSection';
import { ManageSection } from './ManageSection';
import { OnBehalfSection } from './OnBehalfSection';
import { PhotoSection } from './PhotoSection';
import { TermsSection } from './TermsSection';
import { TypeSection } from './TypeSection';
import { useEditorForm, type EditorFormOptions } from './use-editor-form';

interface ListingFormProps extends EditorFormOptions {
  /** `initialDraft` was read from this device's storage. */
  isRestored: boolean;
  onDiscard: () => void;
}

function getDraftNotice({ listingId, listing, initialDraft, isRestored }: ListingFormProps) {
  if (listingId !== undefined && listing === null) {
    return 'This listing was closed or deleted. You can post your changes as a new one.';
  }
  if (listing && listing.version !== initialDraft.baseVersion) {
    return 'Another device saved a newer version. Discard yours to see it.';
  }
  return isRestored ? 'Your unsaved changes are back.' : undefined;
}

export function ListingForm(props: ListingFormProps) {
  const { listing, onDiscard } = props;
  const form = useEditorForm(props);
  const isDraft = listing === null || listing.status === 'draft';
  return (
    <Screen submitCount={form.submitCount} footer={<EditorFooter form={form} isDraft={isDraft} />}>
      {listing && <ListingStatusBanner listing={listing} />}
      <Banner message={getDraftNotice(props)} action={{ label: 'Discard', onPress: onDiscard }} />
      <TypeSection form={form} />
      <PhotoSection form={form} savedPhotos={listing?.photos ?? []} />
      <AboutSection form={form} />
      <TermsSection form={form} />
      <LocationSection form={form} />
      {!isRoomRequest(form.values) && (
        <>
          <Divider />
          <ExtrasSection form={form} />
          <Divider />
          <OnBehalfSection form={form} />
        </>
      )}
      {listing && <ManageSection form={form} listing={listing} />}
    </Screen>
  );
}
