import type { BoundingBox } from '@quadlet/core/geo';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, type MapPressEvent } from 'react-native-maps';
import type { MapProps } from '../src/ports';
import { convertToBounds, convertToLatLng, convertToPoint, convertToRegion } from './map-geometry';
import { PhoneMapMarker } from './PhoneMapMarker';

const ANIMATION_DURATION_MS = 300;

/** Apple Maps on iOS and Google Maps on Android. */
export function PhoneMap({
  ref,
  label,
  initialBounds,
  markers,
  circles,
  isStatic,
  onBoundsChange,
  onPress,
}: MapProps) {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const pendingBoundsRef = useRef<BoundingBox>(null);

  function showBounds(bounds: BoundingBox) {
    // The native map drops a camera move that arrives before it is ready.
    if (isReadyRef.current)
      mapRef.current?.animateToRegion(convertToRegion(bounds), ANIMATION_DURATION_MS);
    else pendingBoundsRef.current = bounds;
  }
  useImperativeHandle(ref, () => ({ showBounds }), []);

  async function reportFirstBounds(map: MapView) {
    const { southWest, northEast } = await map.getMapBoundaries();
    const hasLayout = northEast.latitude > southWest.latitude;
    onBoundsChange?.(
      hasLayout
        ? [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude]
        : initialBounds,
    );
  }

  function handleMapReady() {
    isReadyRef.current = true;
    if (pendingBoundsRef.current) showBounds(pendingBoundsRef.current);
    else if (mapRef.current && onBoundsChange) void reportFirstBounds(mapRef.current);
    pendingBoundsRef.current = null;
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') onPress?.(convertToPoint(nativeEvent.coordinate));
  }

  return (
    <View style={[StyleSheet.absoluteFill, isStatic && styles.static]}>
      <MapView
        ref={mapRef}
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        initialRegion={convertToRegion(initialBounds)}
        // A bounding box describes the view only while the map is flat and north is up.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={(region) => onBoundsChange?.(convertToBounds(region))}
        onPress={handlePress}
        // Google Maps reports a tap on a labelled building here, and not to `onPress`.
        onPoiClick={({ nativeEvent }) => onPress?.(convertToPoint(nativeEvent.coordinate))}
      >
        {circles?.map(({ id, center, radiusMeters, strokeColor, fillColor = 'transparent' }) => (
          <Circle
            key={id}
            center={convertToLatLng(center)}
            radius={radiusMeters}
            strokeWidth={2}
            strokeColor={strokeColor}
            fillColor={fillColor}
          />
        ))}
        {markers?.map((marker) => (
          <PhoneMapMarker key={marker.id} {...marker} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ static: { pointerEvents: 'none' } });
