import type { BoundingBox } from '@quadlet/core/geo';
import type { ListingFilter } from '@quadlet/core/search/filter';
import type { MapResult } from '@quadlet/core/search/results';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { usePorts } from '../../../services';
import { Column } from '../../../ui/Layout';
import { FontScaleLimit } from '../../../ui/Text';
import { maxFontScales, sizes, spacing, useColors } from '../../../ui/theme';
import { useCampus } from '../../accounts/session';
import { useSearchState } from '../search-state';
import { CameraButtons } from './CameraButtons';
import { MapPillButton } from './MapControls';
import { MapStatus } from './MapStatus';
import { MiniCards } from './MiniCards';
import {
  buildCampusMarkers,
  buildCampusRings,
  buildOwnLocationMarker,
  buildPinMarker,
} from './overlays';
import type { Pin } from './pin-index';
import { useMapCamera } from './use-map-camera';
import { useOwnLocation } from './use-own-location';
import { usePinIndex } from './use-pin-index';

interface Selection {
  pin: Pin;
  bbox: BoundingBox;
  /** The filter under which `pin` was tapped. Another filter ends the selection. */
  filter: ListingFilter;
}

interface ResultsMapProps {
  result: MapResult | undefined;
  isLoading: boolean;
}

export function ResultsMap({ result, isLoading }: ResultsMapProps) {
  const { Map } = usePorts();
  const campus = useCampus();
  const colors = useColors();
  const { filter, setFilter } = useSearchState();
  const camera = useMapCamera(campus);
  const pinIndex = usePinIndex(filter, camera.bounds, result);
  const { ownLocation, isLocating, locateDevice } = useOwnLocation(camera.centerOn);
  const [latestSelection, setSelection] = useState<Selection | null>(null);
  const selection = latestSelection?.filter === filter ? latestSelection : null;

  function openPin(pin: Pin) {
    Keyboard.dismiss();
    const target = pinIndex.getTarget(pin, camera.zoom);
    if (target.kind === 'zoom') {
      setSelection(null);
      camera.zoomTo(target.zoom, pin);
    } else {
      setSelection({ pin, bbox: target.bbox, filter });
    }
  }

  function handleMapPress() {
    Keyboard.dismiss();
    setSelection(null);
  }

  function revealSelectedPin({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (selection && layout.height > 0)
      camera.keepPointAbove(selection.pin, layout.y - sizes.control);
  }

  const markers = [
    ...buildCampusMarkers(campus, camera.zoom),
    ...(ownLocation ? [buildOwnLocationMarker(ownLocation)] : []),
    ...pinIndex
      .getPins(camera.bounds, camera.zoom)
      .map((pin) => buildPinMarker(pin, pin.id === selection?.pin.id, () => openPin(pin))),
  ];

  return (
    <Column isFlexible onLayout={camera.handleLayout}>
      <Map
        {...camera.mapProps}
        label="Map of listings"
        markers={markers}
        circles={buildCampusRings(campus, colors.borderStrong)}
        onPress={handleMapPress}
      />
      <FontScaleLimit max={maxFontScales.bar}>
        <View style={styles.top}>
          {filter.bbox !== camera.bounds && (
            <MapPillButton
              icon={Search}
              label="Search this area"
              onPress={() => setFilter({ ...filter, bbox: camera.bounds })}
            />
          )}
        </View>
        <View style={styles.controls}>
          <CameraButtons isLocating={isLocating} onZoom={camera.zoomBy} onLocate={locateDevice} />
        </View>
        <View key={selection?.pin.id} onLayout={revealSelectedPin} style={styles.bottom}>
          {selection ? (
            <MiniCards
              filter={{ ...filter, bbox: selection.bbox }}
              count={selection.pin.count}
              onClose={() => setSelection(null)}
            />
          ) : (
            <MapStatus
              result={result}
              isLoading={isLoading}
              viewport={camera.bounds}
              onShowPoints={camera.showPoints}
            />
          )}
        </View>
      </FontScaleLimit>
    </Column>
  );
}

const overlay = { position: 'absolute', pointerEvents: 'box-none' } as const;

const styles = StyleSheet.create({
  top: { ...overlay, top: spacing.md, alignSelf: 'center', maxWidth: '60%' },
  controls: { ...overlay, top: spacing.md, right: spacing.md, gap: spacing.sm },
  // The margin leaves the map's own attribution visible.
  bottom: {
    ...overlay,
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.xxl,
    maxHeight: '55%',
  },
});
