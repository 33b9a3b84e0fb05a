import { getBoundingBox, getDistanceMeters, type BoundingBox, type Point } from '@quadlet/core/geo';
import type { ListingDetail } from '@quadlet/core/listings/detail';
import { MAX_OFFSET_METERS } from '@quadlet/core/listings/public-point';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../../services';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { radii, useColors } from '../../../ui/theme';
import { useCampus } from '../../accounts/session';
import { CampusMarker } from '../../search/map/CampusMarker';

/** Beyond this distance, fitting the campus in would shrink the circle to a dot. */
const MAX_CAMPUS_DISTANCE_METERS = 1200;
const MIN_RADIUS_METERS = MAX_OFFSET_METERS * 2;
/** Keeps the campus marker clear of the map's edge. */
const CAMPUS_MARGIN_RATIO = 1.3;
/** 20% opacity, as the last two digits of a hex color. */
const CIRCLE_ALPHA_HEX = '33';

function getMapBounds(center: Point, campus: Point): BoundingBox {
  const distanceMeters = getDistanceMeters(center, campus);
  if (distanceMeters > MAX_CAMPUS_DISTANCE_METERS) return getBoundingBox(center, MIN_RADIUS_METERS);
  return getBoundingBox(center, Math.max(MIN_RADIUS_METERS, distanceMeters * CAMPUS_MARGIN_RATIO));
}

export function AreaSection({ listing }: { listing: ListingDetail }) {
  const { Map } = usePorts();
  const { accent } = useColors();
  const campus = useCampus();
  const center = { lat: listing.approxLat, lon: listing.approxLon };
  const circle = {
    id: 'approximate-area',
    center,
    radiusMeters: MAX_OFFSET_METERS,
    strokeColor: accent,
    fillColor: accent + CIRCLE_ALPHA_HEX,
  };

  return (
    <Section title={listing.needsRoom ? 'Preferred area' : 'Where it is'}>
      <View style={styles.map}>
        <Map
          key={`${center.lat},${center.lon}`}
          label="Approximate location"
          isStatic
          initialBounds={getMapBounds(center, campus)}
          circles={[circle]}
          markers={[{ id: 'campus', point: campus, label: campus.name, content: <CampusMarker /> }]}
        />
      </View>
      {!listing.needsRoom && (
        <Text variant="small" color="textMuted">
          The home is inside this circle. The poster can share the address in a chat.
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 3 / 2, borderRadius: radii.lg, overflow: 'hidden' },
});
