import type { ListingCard } from '@quadlet/core/listings/card';
import type { ViewStyle } from 'react-native';
import { usePorts } from '../../../services';
import { useColors } from '../../../ui/theme';

export const COVER_ASPECT_RATIO = 3 / 2;

export function CoverPhoto({ listing, style }: { listing: ListingCard; style: ViewStyle }) {
  const { Image } = usePorts();
  const { surfaceMuted } = useColors();
  const { url, blurhash } = listing.coverPhoto;
  return <Image uri={url} blurhash={blurhash} style={[style, { backgroundColor: surfaceMuted }]} />;
}
