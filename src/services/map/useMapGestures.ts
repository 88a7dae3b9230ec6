import { useState } from 'react';
import {
  Gesture,
  type ComposedGesture,
  type PanGestureHandlerEventPayload,
  type PinchGestureHandlerEventPayload,
  type TapGesture,
} from 'react-native-gesture-handler';
import { getPositionAt, panCamera, zoomCamera, type MapCamera, type Point } from './mapGeometry';
import type { MapViewProps } from './mapView';

const MAX_TAP_DISTANCE = 8;

/** `liveCamera` follows the fingers. `onCameraChange` receives it once, when they lift. */
export function useMapGestures({ camera, size, onCameraChange, onPress }: MapViewProps): {
  moveGesture: ComposedGesture;
  tapGesture: TapGesture;
  liveCamera: MapCamera;
} {
  const [gestureCamera, setGestureCamera] = useState<MapCamera | null>(null);
  const isInteractive = onCameraChange !== undefined;

  function getCenterOffset(x: number, y: number): Point {
    return { x: x - size.width / 2, y: y - size.height / 2 };
  }

  function applyPan({ translationX, translationY }: PanGestureHandlerEventPayload): MapCamera {
    return panCamera(camera, { x: translationX, y: translationY });
  }

  function applyPinch({ scale, focalX, focalY }: PinchGestureHandlerEventPayload): MapCamera {
    return zoomCamera(camera, Math.log2(scale), getCenterOffset(focalX, focalY));
  }

  function commitCamera(finalCamera: MapCamera): void {
    setGestureCamera(null);
    onCameraChange?.(finalCamera);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isInteractive)
    .maxPointers(1)
    .onUpdate((event) => setGestureCamera(applyPan(event)))
    .onEnd((event) => commitCamera(applyPan(event)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isInteractive)
    // When one finger lifts, the focal point jumps to the other.
    .onUpdate((event) => {
      if (event.numberOfPointers > 1) setGestureCamera(applyPinch(event));
    })
    .onEnd(() => commitCamera(gestureCamera ?? camera));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .enabled(isInteractive)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => onPress?.(getPositionAt(camera, getCenterOffset(x, y))));

  return {
    moveGesture: Gesture.Simultaneous(pan, pinch),
    tapGesture,
    liveCamera: gestureCamera ?? camera,
  };
}
