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
const MAX_CAMPUS_DISTANCE_METERS = 3000;
const MARGIN_METERS = MAX_OFFSET_METERS * 1.25;
/** 20% opacity, as the last two digits of a hex colour. */
const CIRCLE_ALPHA_HEX = '33';

function getMapBounds(center: Point, campus: Point): BoundingBox {
  const distanceMeters = getDistanceMeters(center, campus);
  if (distanceMeters > MAX_CAMPUS_DISTANCE_METERS) return getBoundingBox(center, MARGIN_METERS * 2);
  const midpoint = { lat: (center.lat + campus.lat) / 2, lon: (center.lon + campus.lon) / 2 };
  return getBoundingBox(midpoint, distanceMeters / 2 + MARGIN_METERS);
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
