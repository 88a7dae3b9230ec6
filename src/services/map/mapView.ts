import type { ReactElement } from 'react';
import type { Position } from '../../../domain/geo';
import type { MapCamera, Size } from './mapGeometry';

export interface MapMarker {
  /** Change it whenever `view` looks different: Android draws a marker once, into a bitmap. */
  key: string;
  position: Position;
  /** Centred on `position`. */
  view: ReactElement;
  button?: { label: string; onPress: () => void };
}

export interface MapRing {
  center: Position;
  radiusKm: number;
}

export interface NamedPosition extends Position {
  name: string;
}

export interface MapViewProps {
  size: Size;
  camera: MapCamera;
  /** Called when a gesture ends. Without it the map is a still picture. */
  onCameraChange?: (camera: MapCamera) => void;
  onPress?: (position: Position) => void;
  markers?: MapMarker[];
  ring?: MapRing;
  /** Most important first. A map that has its own place names ignores them. */
  areas?: NamedPosition[];
}
