import { formatDateRange } from '@quadlet/core/dates';
import type { ListingCard } from '@quadlet/core/listings/card';
import { formatDollars } from '@quadlet/core/listings/format';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { radii, spacing } from '../../../ui/theme';
import { useToday } from '../../accounts/session';
import { ListingTypeBadge } from '../../listings/ListingTypeBadge';
import { formatCardPrice, formatDistance, formatRooms } from '../format';
import { COVER_ASPECT_RATIO, CoverPhoto } from './CoverPhoto';
import { StaySummary } from './StaySummary';

function formatUtilities({ utilitiesIncluded, utilitiesMonthly }: ListingCard): string {
  if (utilitiesIncluded) return 'Utilities included';
  return utilitiesMonthly ? `+ ${formatDollars(utilitiesMonthly)} utilities` : '';
}

export function PlaceCardContent({ listing }: { listing: ListingCard }) {
  const dates = formatDateRange(listing.availableFrom, listing.availableTo, useToday());
  return (
    <>
      <CoverPhoto listing={listing} style={styles.photo} />
      <View style={styles.badge}>
        <ListingTypeBadge listing={listing} />
      </View>
      <Column gap="none">
        <Row isWrapping style={styles.priceRow}>
          <Text variant="title">{formatCardPrice(listing)}</Text>
          <Text variant="small" color="textMuted">
            {formatUtilities(listing)}
          </Text>
        </Row>
        <Text numberOfLines={2}>{listing.title}</Text>
        {[formatRooms(listing), dates, formatDistance(listing.distanceMiles)].map((fact, index) => (
          <Text key={index} variant="small" color="textMuted">
            {fact}
          </Text>
        ))}
      </Column>
      <StaySummary listing={listing} />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: COVER_ASPECT_RATIO, borderRadius: radii.lg },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  priceRow: { alignItems: 'baseline', rowGap: spacing.none },
});
