import type { ListingCard } from '@quadlet/core/listings/card';
import type { ListingDetail } from '@quadlet/core/listings/detail';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { ScreenProps } from '../../../navigation/routes';
import { Column } from '../../../ui/Layout';
import { QueryView } from '../../../ui/QueryView';
import { Screen } from '../../../ui/Screen';
import { Skeleton } from '../../../ui/Skeleton';
import { spacing } from '../../../ui/theme';
import { CAROUSEL_ASPECT_RATIO, PhotoCarousel } from '../../photos/PhotoCarousel';
import { ListingStatusBanner } from '../ListingStatusBanner';
import { ListingUnavailable } from '../ListingUnavailable';
import { useListing, useOpenedCard } from '../queries';
import { DetailFooter } from './DetailFooter';
import { DetailSections } from './DetailSections';
import { DetailToolbar } from './DetailToolbar';
import { ListingSummary } from './ListingSummary';

/** The share of the carousel that scrolls away before the toolbar gets a background. */
const OPAQUE_TOOLBAR_THRESHOLD = 0.65;

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>) {
  const { listingId } = route.params;
  const query = useListing(listingId);
  const card = useOpenedCard(listingId);
  const carouselHeight = useWindowDimensions().width / CAROUSEL_ASPECT_RATIO;
  const [isToolbarOpaque, setIsToolbarOpaque] = useState(false);

  if (query.data === null) {
    return (
      <Screen isScrollable={false}>
        <DetailToolbar listing={null} isOpaque={false} />
        <ListingUnavailable />
      </Screen>
    );
  }

  const listing: ListingDetail | ListingCard | undefined = query.data ?? card;
  // The owner can open a paused, closed or hidden listing, which cannot be shared or saved.
  const isPublic =
    !query.data || (query.data.status === 'active' && query.data.hiddenReason === null);
  return (
    <Screen isScrollable={false} footer={listing && <DetailFooter listing={listing} />}>
      <DetailToolbar listing={isPublic ? listing : null} isOpaque={isToolbarOpaque} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsToolbarOpaque(
            nativeEvent.contentOffset.y > carouselHeight * OPAQUE_TOOLBAR_THRESHOLD,
          )
        }
      >
        {listing ? (
          <PhotoCarousel photos={query.data?.photos ?? [listing.coverPhoto]} />
        ) : (
          <Skeleton aspectRatio={CAROUSEL_ASPECT_RATIO} />
        )}
        <Column gap="xl" style={styles.content}>
          {query.data && <ListingStatusBanner listing={query.data} />}
          {listing && <ListingSummary listing={listing} />}
          <QueryView query={query}>
            {(detail) => detail && <DetailSections listing={detail} />}
          </QueryView>
        </Column>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, paddingBottom: spacing.xl } });
