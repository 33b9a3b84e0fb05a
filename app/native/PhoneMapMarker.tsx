import { useEffect, useRef, type ComponentRef } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../src/ports';
import { convertToLatLng, convertToPoint } from './map-geometry';

/** For Google Maps. Apple Maps centers a marker by default. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function PhoneMapMarker({ point, label, content, zIndex, onPress, onDragEnd }: MapMarker) {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const isDraggable = onDragEnd !== undefined;

  // Android draws `content` into a bitmap, and misses a change that keeps its size.
  useEffect(() => {
    if (Platform.OS === 'android') markerRef.current?.redraw();
  }, [content]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(point)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={label}
      stopPropagation
      onPress={() => onPress?.()}
      draggable={isDraggable}
      // Apple Maps drags only a selected marker.
      isPreselected={isDraggable}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(convertToPoint(nativeEvent.coordinate))}
    >
      <View accessible role={onPress ? 'button' : 'img'} aria-label={label} collapsable={false}>
        {content}
      </View>
    </Marker>
  );
}
