import type { ListingCard } from '@quadlet/core/listings/card';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../ui/Layout';
import { radii, sizes } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useOpenListing } from '../../listings/use-open-listing';
import { CoverPhoto } from './CoverPhoto';

export const LARGE_THUMBNAIL_SIZE = sizes.touchTarget * 2;

type ThumbnailRowProps = PropsWithChildren<{ listing: ListingCard; size: 'small' | 'large' }>;

/** Opens `listing`, and shows its photo beside `children`. */
export function ThumbnailRow({ listing, size, children }: ThumbnailRowProps) {
  const openListing = useOpenListing();
  return (
    <Touchable onPress={() => openListing(listing)}>
      <Row gap="md" style={styles.row}>
        <CoverPhoto listing={listing} style={styles[size]} />
        <Column gap="none" isFlexible>
          {children}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  small: { width: sizes.control, height: sizes.control, borderRadius: radii.sm },
  large: { width: LARGE_THUMBNAIL_SIZE, height: LARGE_THUMBNAIL_SIZE, borderRadius: radii.md },
});
