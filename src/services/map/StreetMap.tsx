import { useEffect, useRef, useState, type ReactElement } from 'react';
import NativeMap, {
  Circle,
  Marker,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import type { Position } from '../../../domain/geo';
import { useTheme } from '../../hooks/useTheme';
import { getBounds, WORLD_SIZE, type MapCamera, type Size, type Viewport } from './mapGeometry';
import type { MapViewProps } from './mapView';

const ANIMATION_MS = 250;
// Apple Maps centres a marker's view by default. Google Maps anchors its bottom edge.
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const RING_FILL_ALPHA = '14';

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

function toRegion(viewport: Viewport): Region {
  const { southWest, northEast } = getBounds(viewport);
  return {
    ...toLatLng(viewport.camera.center),
    latitudeDelta: northEast.lat - southWest.lat,
    longitudeDelta: northEast.lng - southWest.lng,
  };
}

function toCamera(region: Region, size: Size): MapCamera {
  const worldSize = (size.width * 360) / region.longitudeDelta;
  return { center: toPosition(region), zoom: Math.log2(worldSize / WORLD_SIZE) };
}

/** Apple Maps on iOS. Google Maps on Android, where it crashes without an API key. */
export function StreetMap({
  size,
  camera,
  onCameraChange,
  onPress,
  markers = [],
  ring,
}: MapViewProps): ReactElement {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<NativeMap>(null);
  const shownCamera = useRef(camera);
  const [initialRegion] = useState(() => toRegion({ camera, size }));
  const [isReady, setIsReady] = useState(false);
  const isInteractive = onCameraChange !== undefined;

  useEffect(() => {
    if (!isReady || camera === shownCamera.current) return;
    shownCamera.current = camera;
    mapRef.current?.animateToRegion(toRegion({ camera, size }), ANIMATION_MS);
  }, [camera, size, isReady]);

  function handleRegionChange(region: Region): void {
    if (!isReady || !onCameraChange) return;
    shownCamera.current = toCamera(region, size);
    onCameraChange(shownCamera.current);
  }

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress?.(toPosition(nativeEvent.coordinate));
  }

  return (
    <NativeMap
      ref={mapRef}
      style={size}
      initialRegion={initialRegion}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      // Android ignores `userInterfaceStyle` if this prop is present, even as false.
      liteMode={isInteractive ? undefined : true}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
    >
      {ring && (
        <Circle
          center={toLatLng(ring.center)}
          radius={ring.radiusKm * 1000}
          strokeWidth={2}
          strokeColor={colors.clay}
          fillColor={colors.clay + RING_FILL_ALPHA}
        />
      )}
      {markers.map(({ key, position, view, button }) => (
        <Marker
          key={key}
          coordinate={toLatLng(position)}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={button?.label}
          onPress={button?.onPress}
          stopPropagation
        >
          {view}
        </Marker>
      ))}
    </NativeMap>
  );
}
