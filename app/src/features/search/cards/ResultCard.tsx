import type { SearchResult } from '@quadlet/core/search/results';
import Clock from 'lucide-react-native/icons/clock';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { createThemedStyles, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useOpenListing } from '../../listings/use-open-listing';
import { FitSummary } from '../../roommates/FitSummary';
import { SaveButton } from '../../saved/SaveButton';
import { PersonCardContent } from './PersonCardContent';
import { PlaceCardContent } from './PlaceCardContent';

export const ResultCard = memo(function ResultCard({ listing }: { listing: SearchResult }) {
  const styles = useStyles();
  const openListing = useOpenListing();
  const { needsRoom } = listing;
  return (
    <View role="article" aria-label={listing.title} style={styles.card}>
      <Touchable
        onPress={() => openListing(listing)}
        style={[styles.content, needsRoom && styles.framed]}
      >
        {needsRoom ? (
          <PersonCardContent listing={listing} />
        ) : (
          <PlaceCardContent listing={listing} />
        )}
        <FitSummary fit={listing.fit} />
        {listing.isStale && <Badge icon={Clock} label="Not confirmed recently" />}
      </Touchable>
      <View style={styles.saveButton}>
        <SaveButton listing={listing} variant={needsRoom ? 'plain' : 'floating'} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: spacing.xl },
  content: { gap: spacing.sm },
  framed: {
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  saveButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
