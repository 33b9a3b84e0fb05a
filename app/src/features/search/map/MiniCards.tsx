import { formatDateRange } from '@quadlet/core/dates';
import { listingTypeLabels } from '@quadlet/core/listings/attributes';
import type { ListingCard } from '@quadlet/core/listings/card';
import type { ListingFilter } from '@quadlet/core/search/filter';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { NextPageButton } from '../../../ui/NextPageButton';
import { QueryView } from '../../../ui/QueryView';
import { Skeleton } from '../../../ui/Skeleton';
import { Heading, Text } from '../../../ui/Text';
import { createThemedStyles, floatingShadow, radii, spacing } from '../../../ui/theme';
import { useToday } from '../../accounts/session';
import { SaveButton } from '../../saved/SaveButton';
import { StaySummary } from '../cards/StaySummary';
import { LARGE_THUMBNAIL_SIZE, ThumbnailRow } from '../cards/ThumbnailRow';
import { formatCardPrice, formatDistance, formatListingCount, formatRooms } from '../format';
import { useSearchResults } from '../queries';

const MiniCard = memo(function MiniCard({ listing }: { listing: ListingCard }) {
  const styles = useStyles();
  const dates = formatDateRange(listing.availableFrom, listing.availableTo, useToday());
  return (
    <View role="article" aria-label={listing.title} style={styles.card}>
      <ThumbnailRow listing={listing} size="large">
        <Text
          variant="title"

          style={styles.saveButtonInset}
        >
          {formatCardPrice(listing)}
        </Text>
        <Text numberOfLines={1}>{listing.title}</Text>
        <Text variant="caption" color="textMuted">
          {listing.seekerName ? `${listing.seekerName} needs a room` : formatRooms(listing)}
        </Text>
        <Text variant="caption" color="textMuted">
          {listingTypeLabels[listing.type]} · {dates}
        </Text>
      </ThumbnailRow>
      {!listing.needsRoom && <StaySummary listing={listing} />}
      <View style={styles.saveButton}>
        <SaveButton listing={listing} variant="plain" />
      </View>
    </View>
  );
});

interface MiniCardsProps {
  /** The current filter, narrowed to the selected pin. */
  filter: ListingFilter;
  count: number;
  onClose: () => void;
}

export function MiniCards({ filter, count, onClose }: MiniCardsProps) {
  const styles = useStyles();
  const { query } = useSearchResults(filter, 'price');
  const onlyListing = count === 1 ? query.data?.[0] : undefined;
  const skeleton = (
    <View style={styles.card}>
      <Skeleton height={LARGE_THUMBNAIL_SIZE} radius="md" />
    </View>
  );
  return (
    <View style={styles.panel}>
      <Row isSpread style={styles.header}>
        <Heading variant="small" color="textMuted" isStrong>
          {onlyListing
            ? formatDistance(onlyListing.distanceMiles)
            : `${formatListingCount(count)} here`}
        </Heading>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled">
        <QueryView query={query} skeleton={skeleton}>
          {(listings) => listings.map((listing) => <MiniCard key={listing.id} listing={listing} />)}
        </QueryView>
        {query.data?.length === 0 && <Text style={styles.card}>No longer available</Text>}
        <NextPageButton query={query} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  header: { paddingLeft: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.border },
  card: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  saveButtonInset: { paddingRight: spacing.xl },
  saveButton: { position: 'absolute', top: spacing.none, right: spacing.none },
}));
