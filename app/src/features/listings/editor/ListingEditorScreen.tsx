import { useState } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { ListingUnavailable } from '../ListingUnavailable';
import { useOwnListing } from '../queries';
import { ListingEditor } from './ListingEditor';

function SavedListingEditor({ listingId }: { listingId: string }) {
  const query = useOwnListing(listingId);
  // A cached version could make the first save a conflict, so the form waits for one refresh.
  const [hasRefreshed, setHasRefreshed] = useState(false);
  if (!hasRefreshed && !query.isFetching) setHasRefreshed(true);
  const listing = hasRefreshed ? query.data : undefined;

  if (listing) return <ListingEditor listing={listing} />;
  return (
    <Screen>
      <QueryView query={{ ...query, data: listing }}>{() => <ListingUnavailable />}</QueryView>
    </Screen>
  );
}

export function ListingEditorScreen({ route: { params } }: ScreenProps<'ListingEditor'>) {
  return params ? (
    <SavedListingEditor listingId={params.listingId} />
  ) : (
    <ListingEditor listing={null} />
  );
}
