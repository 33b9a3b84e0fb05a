import { formatMonthlyPrice } from '@quadlet/core/listings/format';
import type { OwnListingSummary } from '@quadlet/core/listings/own-listing';
import { hasEnded } from '@quadlet/core/listings/status';
import { formatCount } from '@quadlet/core/text';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../services';
import { Banner } from '../../ui/Banner';
import { useDialogs } from '../../ui/DialogProvider';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useToday } from '../accounts/session';
import { ListingStatusBadge } from './ListingStatusBadge';
import { useListingActions } from './use-listing-actions';

function formatActivity({ status, saveCount, enquiryCount }: OwnListingSummary): string {
  if (status === 'draft') return 'Not published yet';
  return `${formatCount(saveCount, 'save')} · ${formatCount(enquiryCount, 'enquiry', 'enquiries')}`;
}

export const MyListingRow = memo(function MyListingRow({
  listing,
}: {
  listing: OwnListingSummary;
}) {
  const { Image } = usePorts();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const { showMenu } = useDialogs();
  const actions = useListingActions(listing);
  const { status, coverPhoto, priceMonthly, hiddenReason } = listing;
  const title = listing.title || 'Untitled draft';
  const params = { listingId: listing.id };
  const isExpired = status === 'paused' && hasEnded(listing.availableTo, today);

  const openEditor = () => navigation.navigate('ListingEditor', params);
  const openDetail = () => navigation.navigate('ListingDetail', params);
  const openChats = () => navigation.navigate('Tabs', { screen: 'Chats', params });
  const openConfirmation = () => navigation.navigate('ConfirmListing', params);
  const menuItems = [
    status === 'rented' ? null : { label: 'Edit', icon: Pencil, onPress: openEditor },
    listing.enquiryCount > 0
      ? { label: 'See enquiries', icon: MessageCircle, onPress: openChats }
      : null,
    ...Object.values(actions),
  ].filter((item) => item !== null);

  return (
    <>
      <Row gap="none" style={styles.row}>
        <Touchable onPress={status === 'draft' ? openEditor : openDetail} style={styles.summary}>
          <View style={styles.thumbnail}>
            <Icon icon={ImageIcon} color="textMuted" />
            {coverPhoto && (
              <Image
                uri={coverPhoto.url}
                blurhash={coverPhoto.blurhash}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
          <Column gap="xs" isFlexible>
            <Text isStrong numberOfLines={2}>
              {title}
            </Text>
            <Row isWrapping>
              <ListingStatusBadge listing={listing} />
              {priceMonthly !== null && (
                <Text variant="small">{formatMonthlyPrice(priceMonthly)}</Text>
              )}
            </Row>
            <Text variant="small" color="textMuted">
              {formatActivity(listing)}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          label={`Manage ${title}`}
          onPress={() => showMenu({ title, items: menuItems })}
        />
      </Row>
      {hiddenReason !== null && (
        <Banner isBar tone="danger" message={`A moderator hid this listing: ${hiddenReason}`} />
      )}
      {isExpired && (
        <Banner
          isBar
          message="The end date has passed."
          action={{ label: 'Change dates', onPress: openEditor }}
        />
      )}
      {listing.needsConfirmation && (
        <Banner
          isBar
          tone="warning"
          message="Still available?"
          action={{ label: 'Answer', onPress: openConfirmation }}
        />
      )}
    </>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.md, paddingLeft: spacing.md },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: sizes.control * 1.5,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
