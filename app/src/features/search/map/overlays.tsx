import type { University } from '@quadlet/core/campuses/university';
import { METERS_PER_MILE, movePoint, type Point } from '@quadlet/core/geo';
import { formatMonthlyPrice } from '@quadlet/core/listings/format';
import type { MapCircle, MapMarker } from '../../../ports';
import { Badge } from '../../../ui/Badge';
import { FontScaleLimit } from '../../../ui/Text';
import { maxFontScales } from '../../../ui/theme';
import { formatListingCount } from '../format';
import { CampusMarker } from './CampusMarker';
import type { Pin } from './pin-index';
import { OwnLocationMarker, PinMarker } from './PinMarker';

const RING_MILES = [0.5, 1];
/** Below this zoom level the labels overlap each other and the campus marker. */
const MIN_RING_LABEL_ZOOM = 12.5;
const zIndexes = { ringLabel: 0, landmark: 1, pin: 2, selectedPin: 3 };

export function buildCampusRings(campus: Point, strokeColor: string): MapCircle[] {
  return RING_MILES.map((miles) => ({
    id: `ring-${miles}`,
    center: campus,
    radiusMeters: miles * METERS_PER_MILE,
    strokeColor,
  }));
}

export function buildCampusMarkers(campus: University, zoom = MIN_RING_LABEL_ZOOM): MapMarker[] {
  const ringLabels = RING_MILES.map((miles) => ({
    id: `ring-label-${miles}`,
    point: movePoint(campus, miles * METERS_PER_MILE, 0),
    label: `${miles} mile ring around campus`,
    content: (
      <FontScaleLimit max={maxFontScales.grid}>
        <Badge label={`${miles}\u00a0mi`} />
      </FontScaleLimit>
    ),
    zIndex: zIndexes.ringLabel,
  }));
  const campusMarker = {
    id: 'campus',
    point: campus,
    label: campus.name,
    content: <CampusMarker />,
    zIndex: zIndexes.landmark,
  };
  return zoom < MIN_RING_LABEL_ZOOM ? [campusMarker] : [...ringLabels, campusMarker];
}

export function buildOwnLocationMarker(point: Point): MapMarker {
  return {
    id: 'own-location',
    point,
    label: 'Your location',
    content: <OwnLocationMarker />,
    zIndex: zIndexes.landmark,
  };
}

export function buildPinMarker(pin: Pin, isSelected: boolean, onPress: () => void): MapMarker {
  const { id, count, minPrice } = pin;
  const price = formatMonthlyPrice(minPrice);
  return {
    id,
    point: pin,
    label: count === 1 ? `Listing at ${price}` : `${formatListingCount(count)} from ${price}`,
    content: <PinMarker count={count} minPrice={minPrice} isSelected={isSelected} />,
    zIndex: isSelected ? zIndexes.selectedPin : zIndexes.pin,
    onPress,
  };
}
