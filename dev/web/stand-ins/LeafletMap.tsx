import 'leaflet/dist/leaflet.css';
import type { MapProps } from '@quadlet/app/ports';
import type { BoundingBox } from '@quadlet/core/geo';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { LeafletCircle, LeafletMarker } from './LeafletOverlays';

const MAX_ZOOM = 19;

function showBounds(map: Leaflet.Map, [west, south, east, north]: BoundingBox): void {
  map.fitBounds(Leaflet.latLngBounds([south, west], [north, east]));
}

function createMap(
  container: HTMLElement,
  tilesUrl: string | null,
  isStatic: boolean,
): Leaflet.Map {
  const map = Leaflet.map(container, {
    zoomControl: false,
    // Leaflet throws when a map is removed during a zoom animation.
    zoomAnimation: false,
    zoomSnap: 0,
    maxZoom: MAX_ZOOM,
    keyboard: !isStatic,
    attributionControl: tilesUrl !== null,
  });
  if (tilesUrl)
    Leaflet.tileLayer(tilesUrl, {
      maxZoom: MAX_ZOOM,
      attribution: '© OpenStreetMap contributors',
    }).addTo(map);
  return map;
}

export function createLeafletMap(tilesUrl: string | null) {
  return function LeafletMap({
    ref,
    label,
    initialBounds,
    markers,
    circles,
    isStatic = false,
    onBoundsChange,
    onPress,
  }: MapProps) {
    const containerRef = useRef<HTMLDivElement>(null);
    const [map, setMap] = useState<Leaflet.Map>();

    const reportPress = useEffectEvent(({ lat, lng }: Leaflet.LatLng) =>
      onPress?.({ lat, lon: lng }),
    );
    const reportBounds = useEffectEvent((bounds: Leaflet.LatLngBounds) =>
      onBoundsChange?.([bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()]),
    );
    const mountMap = useEffectEvent((container: HTMLElement) => {
      const newMap = createMap(container, tilesUrl, isStatic);
      newMap.on('click', ({ latlng }) => reportPress(latlng));
      newMap.on('moveend', () => reportBounds(newMap.getBounds()));
      showBounds(newMap, initialBounds);
      setMap(newMap);
      return newMap;
    });

    useEffect(() => {
      const container = containerRef.current;
      if (!container) return;
      let mountedMap: Leaflet.Map | undefined;
      // Bounds can be fitted only once the container has a size, which a hidden screen lacks.
      const observer = new ResizeObserver(() => {
        if (container.clientWidth === 0 || container.clientHeight === 0) return;
        mountedMap ??= mountMap(container);
        mountedMap.invalidateSize();
      });
      observer.observe(container);
      return () => {
        observer.disconnect();
        mountedMap?.remove();
      };
    }, []);

    useImperativeHandle(
      ref,
      () => ({
        showBounds(bounds) {
          if (map) showBounds(map, bounds);
        },
      }),
      [map],
    );

    return (
      <>
        <div
          ref={containerRef}
          className="map"
          role="group"
          aria-label={label}
          style={{ pointerEvents: isStatic ? 'none' : 'auto' }}
        />
        {map && circles?.map((circle) => <LeafletCircle key={circle.id} map={map} {...circle} />)}
        {map && markers?.map((marker) => <LeafletMarker key={marker.id} map={map} {...marker} />)}
      </>
    );
  };
}
