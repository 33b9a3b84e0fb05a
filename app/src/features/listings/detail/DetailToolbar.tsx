import { buildWebLink } from '@quadlet/core/links';
import type { ListingCard } from '@quadlet/core/listings/card';
import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline, usePorts, useServerUrl } from '../../../services';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { createThemedStyles, spacing } from '../../../ui/theme';
import { useShowError } from '../../../ui/ToastProvider';
import { SaveButton } from '../../saved/SaveButton';

const STATUS_BAR_BACKDROP_OPACITY = 0.7;

interface DetailToolbarProps {
  listing: ListingCard | null | undefined;
  /** True once text, and not the photo, scrolls under the toolbar. */
  isOpaque: boolean;
}

export function DetailToolbar({ listing, isOpaque }: DetailToolbarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { shareLink } = usePorts();
  const serverUrl = useServerUrl();
  const showError = useShowError();
  const insets = useSafeAreaInsets();
  // While offline, the screen's offline bar already clears the status bar.
  const topInset = useIsOnline() ? insets.top : 0;

  function shareListing({ id, title }: ListingCard) {
    shareLink({ title, url: buildWebLink(serverUrl, { screen: 'listing', id }) }).catch(showError);
  }

  return (
    <Row
      isSpread
      style={[styles.toolbar, isOpaque && styles.opaque, { paddingTop: topInset + spacing.sm }]}
    >
      <View style={[styles.statusBarBackdrop, { height: topInset }]} />
      <IconButton
        icon={ArrowLeft}
        label="Go back"
        variant="floating"
        onPress={() => navigation.goBack()}
      />
      {listing && (
        <Row>
          <IconButton
            icon={Share}
            label="Share"
            variant="floating"
            onPress={() => shareListing(listing)}
          />
          <SaveButton listing={listing} />
        </Row>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  // Keeps the status bar's icons legible over any photo.
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
    opacity: STATUS_BAR_BACKDROP_OPACITY,
  },
  opaque: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
}));
