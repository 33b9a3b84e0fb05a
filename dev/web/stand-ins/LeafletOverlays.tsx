import type { MapCircle, MapMarker } from '@quadlet/app/ports';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

interface OverlayProps {
  map: Leaflet.Map;
}

export function LeafletCircle({
  map,
  center: { lat, lon },
  radiusMeters,
  strokeColor,
  fillColor,
}: MapCircle & OverlayProps) {
  useEffect(() => {
    const circle = Leaflet.circle([lat, lon], {
      radius: radiusMeters,
      color: strokeColor,
      weight: 1,
      fillColor: fillColor ?? 'transparent',
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    return () => void circle.remove();
  }, [map, lat, lon, radiusMeters, strokeColor, fillColor]);
  return null;
}

export function LeafletMarker({
  map,
  point: { lat, lon },
  label,
  content,
  zIndex = 0,
  onPress,
  onDragEnd,
}: MapMarker & OverlayProps) {
  const [element] = useState(() => document.createElement('div'));
  const reportDragEnd = useEffectEvent(({ lat, lng }: Leaflet.LatLng) =>
    onDragEnd?.({ lat, lon: lng }),
  );
  const reportPress = useEffectEvent(() => onPress?.());
  const draggable = onDragEnd !== undefined;
  const interactive = draggable || onPress !== undefined;

  useEffect(() => {
    const marker = Leaflet.marker([lat, lon], {
      icon: Leaflet.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      zIndexOffset: zIndex * 1000,
      keyboard: false,
      draggable,
      interactive,
    }).addTo(map);
    marker.on('click', () => reportPress());
    marker.on('dragend', () => reportDragEnd(marker.getLatLng()));
    return () => void marker.remove();
  }, [map, element, lat, lon, zIndex, draggable, interactive]);

  return createPortal(
    <div
      className="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={label}
      tabIndex={onPress && 0}
      onKeyDown={({ key }) => {
        if (key === 'Enter') onPress?.();
      }}
    >
      {content}
    </div>,
    element,
  );
}
