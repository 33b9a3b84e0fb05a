import { listingTypeLabels } from '@quadlet/core/listings/attributes';
import { formatMonthlyPrice } from '@quadlet/core/listings/format';
import type { Favorite } from '@quadlet/core/saved/favorite';
import House from 'lucide-react-native/icons/house';
import { useIsOnline } from '../../services';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, radii, sizes, spacing } from '../../ui/theme';
import { useSetSaved } from './queries';

export function UnavailableFavorite({ favorite: { listingId, summary } }: { favorite: Favorite }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const setSaved = useSetSaved();
  return (
    <Row role="article" aria-label={summary?.title} gap="md" style={styles.card}>
      <Icon icon={House} color="textMuted" size={sizes.iconLarge} />
      <Column gap="none" isFlexible>
        <Text variant="small" color="textMuted" isStrong>
          No longer available
        </Text>
        {summary && (
          <>
            <Text variant="small" color="textMuted" numberOfLines={2}>
              {summary.title}
            </Text>
            <Text variant="small" color="textMuted">
              {listingTypeLabels[summary.type]} · {formatMonthlyPrice(summary.priceMonthly)}
            </Text>
          </>
        )}
      </Column>
      <Button
        label="Remove"
        variant="plain"
        isDisabled={!isOnline || setSaved.isPending}
        onPress={() => setSaved.mutate({ listingId, isSaved: false })}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginBottom: spacing.xl,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
}));
