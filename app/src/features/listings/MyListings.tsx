import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/Card';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { MyListingRow } from './MyListingRow';
import { useLocalDrafts, useOwnListings } from './queries';

export function MyListings() {
  const navigation = useNavigation();
  const query = useOwnListings();
  const { refetch: refetchListings } = query;
  const { data: localDrafts = [], refetch: refetchLocalDrafts } = useLocalDrafts();
  const hasUnsavedListing = localDrafts.some(({ listingId }) => listingId === undefined);

  // The Profile tab stays mounted, while other students keep changing the saves and enquiries.
  useFocusEffect(
    useCallback(() => {
      void refetchListings({ cancelRefetch: false });
      void refetchLocalDrafts();
    }, [refetchListings, refetchLocalDrafts]),
  );

  return (
    <Section title="My Listings">
      <Button
        label={hasUnsavedListing ? 'Finish your listing' : 'Post a listing'}
        icon={hasUnsavedListing ? Pencil : Plus}
        onPress={() => navigation.navigate('ListingEditor')}
      />
      {localDrafts.map(
        ({ listingId, title }) =>
          listingId !== undefined && (
            <Banner
              key={listingId}
              tone="warning"
              message={`Unsaved changes to ${title ? `“${title}”` : 'an untitled listing'}`}
              action={{
                label: 'Continue',
                onPress: () => navigation.navigate('ListingEditor', { listingId }),
              }}
            />
          ),
      )}
      <QueryView query={query} skeleton={<Skeleton height={sizes.control * 2} radius="lg" />}>
        {(listings) =>
          listings.length === 0 ? (
            <Text color="textMuted">
              No listings yet. Have a place to sublet, or looking for a roommate? Posting takes
              about two minutes.
            </Text>
          ) : (
            <CardList>
              {listings.map((listing) => (
                <MyListingRow key={listing.id} listing={listing} />
              ))}
            </CardList>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
