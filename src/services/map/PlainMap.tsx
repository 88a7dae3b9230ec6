import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStyles } from '../../hooks/useStyles';
import { CITIES } from '../../utils/cities';
import { defineStyles } from '../../utils/theme';
import { toScreenPoint } from './mapGeometry';
import { getMarkerBox, isOverlapping, layOutLabels, type Box } from './mapLabels';
import { getScreenRings } from './mapRings';
import type { MapViewProps } from './mapView';
import { PlainMapBackground } from './PlainMapBackground';
import { PlainMapScale } from './PlainMapScale';
import { useMapGestures } from './useMapGestures';

/** Large enough to centre any marker. */
const MARKER_FRAME = { width: 100, height: 100 };

const createStyles = defineStyles(({ colors, fonts, isDark, radii, spacing, typography }) => ({
  map: { overflow: 'hidden', backgroundColor: isDark ? colors.page : colors.sunken },
  centered: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  // The background keeps the rings from striking through the text.
  label: {
    ...typography.tab,
    fontFamily: fonts.semibold,
    lineHeight: typography.caption.lineHeight,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    color: colors.inkFaint,
    backgroundColor: colors.surface,
  },
  ringLabel: { color: colors.clay },
  pressed: { opacity: 0.35, borderRadius: radii.pill, backgroundColor: colors.surface },
}));

function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return { left: x - width / 2, top: y - height / 2, width, height };
}

/** A map without tiles, which needs neither a key nor a network. */
export function PlainMap(props: MapViewProps): ReactElement {
  const { size, markers = [], ring, areas = [] } = props;
  const styles = useStyles(createStyles);
  const { moveGesture, tapGesture, liveCamera } = useMapGestures(props);
  const isMoving = liveCamera !== props.camera;

  const viewport = { camera: liveCamera, size };
  const rings = ring ? getScreenRings(ring, viewport) : [];
  const markerBoxes = markers.map(({ position }) => getMarkerBox(position, viewport));
  const ringLabels = rings
    .map(({ label }) => label)
    .filter((label) => !markerBoxes.some((box) => isOverlapping(label, box)));
  const areaLabels = layOutLabels([...areas, ...CITIES], [...markerBoxes, ...ringLabels], viewport);

  return (
    <GestureDetector gesture={moveGesture}>
      <View collapsable={false} style={[styles.map, size]}>
        <GestureDetector gesture={tapGesture}>
          <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
            <PlainMapBackground viewport={viewport} rings={rings} />
            {[...ringLabels, ...areaLabels].map((label, index) => (
              <View key={index} style={[styles.centered, getBoxStyle(label)]}>
                <Text
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={[styles.label, ringLabels.includes(label) && styles.ringLabel]}
                >
                  {label.text}
                </Text>
              </View>
            ))}
            <PlainMapScale camera={liveCamera} />
          </View>
        </GestureDetector>
        {markers.map(({ key, position, view, button }) => (
          <View
            key={key}
            style={[
              styles.centered,
              getBoxStyle({ ...toScreenPoint(position, viewport), ...MARKER_FRAME }),
            ]}
          >
            <View>
              {view}
              {/* Removed during a gesture, so that a drag that starts here does not end as a press. */}
              {button && !isMoving && (
                <Pressable
                  role="button"
                  aria-label={button.label}
                  onPress={button.onPress}
                  style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
                />
              )}
            </View>
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}
