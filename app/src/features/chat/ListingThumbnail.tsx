import type { ConversationListing } from '@quadlet/core/chat/conversation';
import House from 'lucide-react-native/icons/house';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../services';
import { Icon } from '../../ui/Icon';
import { createThemedStyles, radii } from '../../ui/theme';

interface ListingThumbnailProps {
  listing: ConversationListing;
  size: number;
}

export function ListingThumbnail({ listing: { photoUrl, blurhash }, size }: ListingThumbnailProps) {
  const styles = useStyles();
  const { Image } = usePorts();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {photoUrl ? (
        <Image uri={photoUrl} blurhash={blurhash ?? undefined} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={House} color="textMuted" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
