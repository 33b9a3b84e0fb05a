import { formatDateRange } from '@quadlet/core/dates';
import type { ListingCard } from '@quadlet/core/listings/card';
import { formatMiles } from '@quadlet/core/listings/format';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { radii, sizes, spacing } from '../../../ui/theme';
import { useToday } from '../../accounts/session';
import { ListingTypeBadge } from '../../listings/ListingTypeBadge';
import { formatCardPrice } from '../format';
import { CoverPhoto } from './CoverPhoto';

const PORTRAIT_SIZE = sizes.touchTarget * 2;

/** An "I need a room" post. */
export function PersonCardContent({ listing }: { listing: ListingCard }) {
  const dates = formatDateRange(listing.availableFrom, listing.availableTo, useToday());
  return (
    <>
      <Row gap="lg">
        <CoverPhoto listing={listing} style={styles.portrait} />
        <Column gap="xs" isFlexible>
          <Column style={styles.saveButtonInset}>
            <ListingTypeBadge listing={listing} />
          </Column>
          <Text variant="title" numberOfLines={2}>
            {listing.seekerName}
          </Text>
          <Text isStrong>{formatCardPrice(listing)}</Text>
        </Column>
      </Row>
      <Column gap="none">
        <Text numberOfLines={2}>{listing.title}</Text>
        <Text variant="small" color="textMuted">
          {dates}
        </Text>
        <Text variant="small" color="textMuted">
          Prefers an area {formatMiles(listing.distanceMiles)} from campus
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  portrait: { width: PORTRAIT_SIZE, height: PORTRAIT_SIZE, borderRadius: radii.round },
  saveButtonInset: { paddingRight: spacing.xxl },
});
