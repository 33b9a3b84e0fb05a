import { formatDateRange } from '@quadlet/core/dates';
import { listingEndpoints } from '@quadlet/core/listings/endpoints';
import type { OwnListing } from '@quadlet/core/listings/own-listing';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { useApi, useIsOnline, usePorts } from '../../services';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Heading, Text } from '../../ui/Text';
import { radii } from '../../ui/theme';
import { useShowError, useShowToast } from '../../ui/ToastProvider';
import { useToday } from '../accounts/session';
import { ListingStatusBanner } from './ListingStatusBanner';
import { ListingUnavailable } from './ListingUnavailable';
import { useOwnListing } from './queries';
import { useListingActions } from './use-listing-actions';

function AnswerButtons({ listing }: { listing: OwnListing }) {
  const api = useApi();
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { markRented, pause, resume } = useListingActions(listing, () => navigation.goBack());
  const confirmation = useMutation({
    mutationFn: () => api.request(listingEndpoints.confirmListing, { params: { id: listing.id } }),
    onSuccess() {
      showToast('Thanks! Your listing is confirmed');
      navigation.goBack();
    },
    onError: useShowError(),
    onSettled: () => void queryClient.invalidateQueries(),
  });

  return (
    <>
      {listing.status === 'active' && (
        <Button
          label={listing.needsRoom ? 'Yes, still looking' : 'Yes, still available'}
          isDisabled={!isOnline}
          isLoading={confirmation.isPending}
          onPress={confirmation.mutate}
        />
      )}
      {[markRented, pause, resume].map(
        (action) => action && <Button key={action.label} variant="secondary" {...action} />,
      )}
    </>
  );
}

function ListingPreview({ listing }: { listing: OwnListing }) {
  const { Image } = usePorts();
  const today = useToday();
  const [coverPhoto] = listing.photos;
  return (
    <Column>
      {coverPhoto && (
        <Image uri={coverPhoto.cardUrl} blurhash={coverPhoto.blurhash} style={styles.photo} />
      )}
      <Column gap="xs">
        <Heading>{listing.title}</Heading>
        <Text>{formatDateRange(listing.availableFrom, listing.availableTo, today)}</Text>
      </Column>
      <ListingStatusBanner listing={listing} />
      {listing.status === 'active' && (
        <Text color="textMuted">
          Students see when you last confirmed a listing, so they know it's worth a message.
        </Text>
      )}
    </Column>
  );
}

export function ConfirmListingScreen({ route }: ScreenProps<'ConfirmListing'>) {
  const query = useOwnListing(route.params.listingId);
  const { data } = query;
  return (
    <Screen footer={data && data.status !== 'rented' && <AnswerButtons listing={data} />}>
      <QueryView query={query}>
        {(listing) => (listing ? <ListingPreview listing={listing} /> : <ListingUnavailable />)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3, borderRadius: radii.lg } });
