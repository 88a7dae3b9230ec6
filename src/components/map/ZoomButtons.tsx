import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { MAX_ZOOM, MIN_ZOOM, zoomCamera, type MapCamera } from '../../services/map/mapGeometry';
import { defineStyles } from '../../utils/theme';
import { IconButton } from '../IconButton';

interface ZoomButtonsProps extends PropsWithChildren {
  camera: MapCamera;
  onCameraChange: (camera: MapCamera) => void;
}

const createStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  column: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));

/** Floats in the corner of a map. `children` are further buttons. */
export function ZoomButtons({ camera, onCameraChange, children }: ZoomButtonsProps): ReactElement {
  return (
    <View style={useStyles(createStyles).column}>
      <IconButton
        icon="add"
        label="Zoom in"
        variant="plain"
        disabled={camera.zoom >= MAX_ZOOM}
        onPress={() => onCameraChange(zoomCamera(camera, 1))}
      />
      <IconButton
        icon="remove"
        label="Zoom out"
        variant="plain"
        disabled={camera.zoom <= MIN_ZOOM}
        onPress={() => onCameraChange(zoomCamera(camera, -1))}
      />
      {children}
    </View>
  );
}
