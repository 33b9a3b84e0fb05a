import {
  getBoundingBox,
  getDistanceMeters,
  movePoint,
  type BoundingBox,
  type Point,
} from '@quadlet/core/geo';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapPin from 'lucide-react-native/icons/map-pin';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { View } from 'react-native';
import type { MapHandle } from '../../ports';
import { usePorts } from '../../services';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createThemedStyles, floatingShadow, radii, sizes, spacing } from '../../ui/theme';

const MAP_HEIGHT = 220;
const MIN_RADIUS_METERS = 40;
const MAX_RADIUS_METERS = 2_000_000;
/** One press of an arrow moves the pin by this share of the visible radius. */
const STEP_RATIO = 0.15;

const directions = [
  { name: 'west', bearingDegrees: 270, icon: ArrowLeft },
  { name: 'north', bearingDegrees: 0, icon: ArrowUp },
  { name: 'south', bearingDegrees: 180, icon: ArrowDown },
  { name: 'east', bearingDegrees: 90, icon: ArrowRight },
];

interface PinMapProps {
  point: Point;
  initialRadiusMeters: number;
  onMove: (point: Point) => void;
}

/** A pin that moves by a drag, by a tap on the map, or by the arrow buttons. */
export function PinMap({ point, initialRadiusMeters, onMove }: PinMapProps) {
  const { Map } = usePorts();
  const styles = useStyles();
  const mapRef = useRef<MapHandle>(null);
  const radiusMetersRef = useRef(initialRadiusMeters);

  function trackRadius([west, south, , north]: BoundingBox) {
    const heightMeters = getDistanceMeters({ lat: south, lon: west }, { lat: north, lon: west });
    radiusMetersRef.current = heightMeters / 2;
  }

  function scaleRadius(factor: number) {
    const radiusMeters = Math.max(MIN_RADIUS_METERS, radiusMetersRef.current * factor);
    mapRef.current?.showBounds(getBoundingBox(point, Math.min(radiusMeters, MAX_RADIUS_METERS)));
  }

  function stepPin(bearingDegrees: number) {
    const nextPoint = movePoint(point, radiusMetersRef.current * STEP_RATIO, bearingDegrees);
    onMove(nextPoint);
    mapRef.current?.showBounds(getBoundingBox(nextPoint, radiusMetersRef.current));
  }

  const pin = (
    <View style={styles.pin}>
      <Icon icon={MapPin} color="onAccent" />
    </View>
  );

  return (
    <View style={styles.frame}>
      <View style={styles.map}>
        <Map
          ref={mapRef}
          label="Pin location"
          initialBounds={getBoundingBox(point, initialRadiusMeters)}
          markers={[{ id: 'pin', point, label: 'Pin', content: pin, onDragEnd: onMove }]}
          onBoundsChange={trackRadius}
          onPress={onMove}
        />
        <Column gap="sm" style={styles.zoomButtons}>
          <IconButton
            icon={Plus}
            label="Zoom in"
            variant="floating"
            onPress={() => scaleRadius(0.5)}
          />
          <IconButton
            icon={Minus}
            label="Zoom out"
            variant="floating"
            onPress={() => scaleRadius(2)}
          />
        </Column>
      </View>
      <Row isSpread style={styles.toolbar}>
        <Text variant="small" color="textMuted">
          Move pin
        </Text>
        <Row gap="none">
          {directions.map(({ name, bearingDegrees, icon }) => (
            <IconButton
              key={name}
              icon={icon}
              label={`Move pin ${name}`}
              onPress={() => stepPin(bearingDegrees)}
            />
          ))}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  map: { height: MAP_HEIGHT },
  zoomButtons: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  toolbar: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  pin: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    ...floatingShadow,
  },
}));
