import type { Fit } from '@quadlet/core/roommates/fit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';

/** Keeps a card to about two lines. The profile screen compares every habit. */
const MAX_SHARED_NOTES = 3;

export function FitSummary({ fit }: { fit: Fit | null | undefined }) {
  if (!fit || fit.notes.length === 0) return null;
  const dealBreakers = fit.notes.filter(({ outcome }) => outcome === 'deal_breaker');
  const shared = fit.notes.filter(({ outcome }) => outcome === 'shared');
  const differences = fit.notes.filter(({ outcome }) => outcome === 'different');
  const summary = [...shared.slice(0, MAX_SHARED_NOTES), ...differences]
    .map(({ text }) => text)
    .join(' · ');
  return (
    <Column gap="xs">
      {dealBreakers.map(({ habit, text }) => (
        <Badge key={habit} label={text} tone="warning" icon={TriangleAlert} />
      ))}
      {summary !== '' && (
        <Text variant="small" color="roommate" isStrong>
          {summary}
        </Text>
      )}
    </Column>
  );
}
