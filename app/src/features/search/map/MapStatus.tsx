import type { Point } from '@quadlet/core/geo';
import { isEmptyFilter } from '@quadlet/core/search/filter';
import type { MapResult } from '@quadlet/core/search/results';
import Maximize from 'lucide-react-native/icons/maximize';
import { useIsOnline } from '../../../services';
import { Banner } from '../../../ui/Banner';
import { formatListingCount } from '../format';
import { useSearchState } from '../search-state';
import { MapPillButton } from './MapControls';

interface MapStatusProps {
  result: MapResult | undefined;
  isLoading: boolean;
  onShowPoints: (points: Point[]) => void;
}

/** Says how many listings match, or why the map shows none. */
export function MapStatus({ result, isLoading, onShowPoints }: MapStatusProps) {
  const isOnline = useIsOnline();
  const { filter, setFilter } = useSearchState();

  if (isLoading) return <Banner tone="accent" message="Finding listings…" />;
  if (!result) {
    return isOnline ? null : <Banner tone="accent" message="Pins load when you're back online." />;
  }
  if (result.matchCount === 0) {
    const clearAction = { label: 'Clear Filters', onPress: () => setFilter({}) };
    const action = isEmptyFilter(filter) ? undefined : clearAction;
    return <Banner tone="accent" message="No listings match" action={action} />;
  }
  return (
    <MapPillButton
      icon={Maximize}
      label={`View ${formatListingCount(result.matchCount)}`}
      onPress={() => onShowPoints(result.points)}
    />
  );
}
