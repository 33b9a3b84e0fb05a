import type { BoundingBox, Point } from '@quadlet/core/geo';
import { isEmptyFilter } from '@quadlet/core/search/filter';
import type { MapResult } from '@quadlet/core/search/results';
import { useIsOnline } from '../../../services';
import { formatListingCount } from '../format';
import { useSearchState } from '../search-state';
import { containsPoint } from './bounds';
import { MapNotice } from './MapControls';

interface MapStatusProps {
  result: MapResult | undefined;
  isLoading: boolean;
  viewport: BoundingBox;
  onShowPoints: (points: Point[]) => void;
}

/** Says how many listings match, or why the map shows none. */
export function MapStatus({ result, isLoading, viewport, onShowPoints }: MapStatusProps) {
  const isOnline = useIsOnline();
  const { filter, setFilter } = useSearchState();

  if (isLoading) return <MapNotice message="Finding listings…" />;
  if (!result) return isOnline ? null : <MapNotice message="Pins load when you're back online" />;
  if (result.matchCount === 0) {
    const clearAction = { label: 'Clear Filters', onPress: () => setFilter({}) };
    const action = isEmptyFilter(filter) ? undefined : clearAction;
    return <MapNotice message="No listings match" action={action} />;
  }
  const areAllInView = result.points.every((point) => containsPoint(viewport, point));
  const showAllAction = { label: 'Show all', onPress: () => onShowPoints(result.points) };
  return (
    <MapNotice
      message={formatListingCount(result.matchCount)}
      action={areAllInView ? undefined : showAllAction}
    />
  );
}
