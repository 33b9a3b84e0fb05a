import { useState } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { useOwnListing } from '../queries';
import { ListingEditor } from './ListingEditor';

function SavedListingEditor({ listingId }: { listingId: string }) {
  const query = useOwnListing(listingId);
  // A cached version could make the first save a conflict, so the form waits for one refresh.
  const [hasRefreshed, setHasRefreshed] = useState(false);
  if (!hasRefreshed && !query.isFetching) setHasRefreshed(true);

  if (!hasRefreshed || query.data === undefined) {
    return (
      <Screen>
        <QueryView query={{ ...query, data: undefined }} />
      </Screen>
    );
  }
  const listing = query.data?.status === 'rented' ? null : query.data;
  // The key restarts the editor when another device deletes or closes the listing.
  return <ListingEditor key={listing?.id} listingId={listingId} listing={listing} />;
}

export function ListingEditorScreen({ route: { params } }: ScreenProps<'ListingEditor'>) {
  return params ? (
    <SavedListingEditor listingId={params.listingId} />
  ) : (
    <ListingEditor listing={null} />
  );
}
