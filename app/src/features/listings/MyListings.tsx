import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useState } from 'react';
import { useAccountStorage } from '../../services';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/Card';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { getDraftKey, readLocalDraft } from './local-drafts';
import { MyListingRow } from './MyListingRow';
import { useOwnListings } from './queries';

export function MyListings() {
  const navigation = useNavigation();
  const storage = useAccountStorage();
  const query = useOwnListings();
  const { refetch } = query;
  const [hasUnsavedListing, setHasUnsavedListing] = useState(false);

  // The Profile tab stays mounted, while other students keep changing the saves and enquiries.
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
      void readLocalDraft(storage, getDraftKey()).then((draft) =>
        setHasUnsavedListing(draft !== null),
      );
    }, [refetch, storage]),
  );

  return (
    <Section title="My Listings">
      <Button
        label={hasUnsavedListing ? 'Finish your listing' : 'Post a listing'}
        icon={hasUnsavedListing ? Pencil : Plus}
        onPress={() => navigation.navigate('ListingEditor')}
      />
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
