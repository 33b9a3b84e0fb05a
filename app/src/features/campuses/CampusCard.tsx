import { formatCampusTown } from '@quadlet/core/campuses/format';
import type { University } from '@quadlet/core/campuses/university';
import { getBoundingBox, METERS_PER_MILE } from '@quadlet/core/geo';
import { View } from 'react-native';
import { usePorts } from '../../services';
import { Badge } from '../../ui/Badge';
import { Column } from '../../ui/Layout';
import { Heading, Text } from '../../ui/Text';
import { createThemedStyles, radii, spacing, useColors } from '../../ui/theme';
import { buildCampusMarkers, buildCampusRings } from '../search/map/overlays';

export const CAMPUS_MAP_HEIGHT = 200;
const MAP_RADIUS_METERS = METERS_PER_MILE * 1.25;

export function CampusCard({ campus }: { campus: University }) {
  const { Map } = usePorts();
  const colors = useColors();
  const styles = useStyles();
  const town = formatCampusTown(campus);

  return (
    <View style={styles.card}>
      <View style={styles.map}>
        <Map
          key={`${campus.lat},${campus.lon}`}
          label="Campus location"
          isStatic
          initialBounds={getBoundingBox(campus, MAP_RADIUS_METERS)}
          markers={buildCampusMarkers(campus)}
          circles={buildCampusRings(campus, colors.accent)}
        />
      </View>
      <Column gap="xs" style={styles.caption}>
        <Heading>{campus.name}</Heading>
        {town !== '' && <Text color="textMuted">{town}</Text>}
        {campus.isProvisional && <Badge tone="warning" label="Added by a student" />}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  map: { height: CAMPUS_MAP_HEIGHT },
  caption: { padding: spacing.lg },
}));
