// Draws bundled state outlines and requests no tiles.
import L from 'leaflet';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { Pressable, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { feature } from 'topojson-client';
import atlas from 'us-atlas/states-10m.json';

export const PROVIDER_GOOGLE = 'google';

const MapContext = createContext(null);

const pointOf = ({ latitude, longitude }) => [latitude, longitude];

function frame(map, { latitude, longitude, latitudeDelta, longitudeDelta }) {
  const corner = sign => [
    latitude + (sign * latitudeDelta) / 2,
    longitude + (sign * longitudeDelta) / 2,
  ];
  map.invalidateSize().fitBounds([corner(-1), corner(1)], { animate: false });
}

export default function MapView({
  ref,
  initialRegion,
  onMapLoaded,
  onPress,
  style,
  children,
}) {
  const { colors } = useTheme();
  const container = useRef(null);
  const region = useRef(initialRegion);
  const announceLoaded = useRef(onMapLoaded);
  const [map, setMap] = useState(null);

  useImperativeHandle(ref, () => ({
    animateToRegion(next) {
      region.current = next;
      if (map) {
        frame(map, next);
      }
    },
    pointForCoordinate: async coordinate =>
      map.latLngToContainerPoint(pointOf(coordinate)),
  }));

  useEffect(() => {
    const press = ({ latlng: { lat, lng }, originalEvent: { target } }) =>
      target.closest('.marker') ??
      onPress?.({
        nativeEvent: { coordinate: { latitude: lat, longitude: lng } },
      });
    map?.on('click', press);
    return () => map?.off('click', press);
  }, [map, onPress]);

  useEffect(() => {
    const created = L.map(container.current, {
      zoomControl: false,
      zoomSnap: 0,
      maxZoom: 18,
      zoomAnimation: false,
    });
    created.attributionControl.setPrefix('Preview: state outlines only');
    frame(created, region.current);
    const resizes = new window.ResizeObserver(
      ([{ contentRect }]) =>
        contentRect.width > 0 && frame(created, region.current),
    );
    resizes.observe(container.current);
    setMap(created);
    announceLoaded.current();
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    const outlines = L.geoJSON(feature(atlas, atlas.objects.states), {
      interactive: false,
      style: {
        color: colors.outline,
        weight: 1,
        fillColor: colors.surfaceVariant,
        fillOpacity: 1,
      },
    });
    if (map) {
      outlines.addTo(map).bringToBack();
    }
    return () => outlines.remove();
  }, [map, colors]);

  return (
    <View style={style}>
      <div
        ref={container}
        className="map"
        style={{ background: colors.background }}
      />
      {map && <MapContext value={map}>{children}</MapContext>}
    </View>
  );
}

export function Polyline({
  coordinates,
  strokeColor,
  strokeWidth,
  lineDashPattern,
}) {
  const map = useContext(MapContext);
  useEffect(() => {
    const options = {
      color: strokeColor,
      weight: strokeWidth,
      dashArray: lineDashPattern,
      className: 'route',
    };
    const line = L.polyline(coordinates.map(pointOf), options).addTo(map);
    return () => line.remove();
  }, [map, coordinates, strokeColor, strokeWidth, lineDashPattern]);
  return null;
}

export function Marker({
  coordinate: { latitude, longitude },
  zIndex,
  accessibilityLabel,
  onPress,
  children,
}) {
  const map = useContext(MapContext);
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const icon = L.divIcon({
      html: element,
      iconSize: [0, 0],
      className: 'marker',
    });
    const marker = L.marker([latitude, longitude], {
      icon,
      keyboard: false,
      // Leaflet adds this to the marker's distance from the top.
      zIndexOffset: zIndex * 1000,
    }).addTo(map);
    return () => marker.remove();
  }, [map, element, latitude, longitude, zIndex]);
  return createPortal(
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    >
      {children}
    </Pressable>,
    element,
  );
}
