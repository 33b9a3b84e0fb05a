import type { Conversation } from '@quadlet/core/chat/conversation';
import { formatListingType, formatMonthlyPrice } from '@quadlet/core/listings/format';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createThemedStyles, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { ListingThumbnail } from '../ListingThumbnail';

export const PinnedListing = memo(function PinnedListing({
  listing,
}: Pick<Conversation, 'listing'>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const price =
    listing.priceMonthly === null ? '' : ` · ${formatMonthlyPrice(listing.priceMonthly)}`;

  const summary = (
    <Row gap="md" style={styles.bar}>
      <ListingThumbnail listing={listing} size={sizes.touchTarget} />
      <Column gap="none" isFlexible>
        <Text variant="small" isStrong numberOfLines={1}>
          {listing.title}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {formatListingType(listing) + price}
        </Text>
      </Column>
      {listing.isViewable && <Icon icon={ChevronRight} color="textMuted" />}
    </Row>
  );
  if (!listing.isViewable) return summary;
  return (
    <Touchable
      aria-label={`View listing: ${listing.title}`}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id }, { pop: true })}
    >
      {summary}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
