import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { defineStyles, type Theme } from '../utils/theme';
import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: keyof Theme['radii'];
  style?: StyleProp<ViewStyle>;
}

interface SkeletonListProps {
  count?: number;
  /** The side of a square picture at the start of each card. */
  photoSize?: number;
}

const createStyles = defineStyles(({ spacing }) => ({
  group: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1, gap: spacing.sm },
}));

export function Skeleton({
  width = '100%',
  height = 14,
  radius = 'sm',
  style,
}: SkeletonProps): ReactElement {
  const { colors, radii } = useTheme();
  return (
    <View
      style={[
        { width, height, borderRadius: radii[radius], backgroundColor: colors.sunken },
        style,
      ]}
    />
  );
}

/** Pulses the skeletons inside it together, and announces them once as "Loading". */
export function SkeletonGroup({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactElement {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonList({ count = 4, photoSize }: SkeletonListProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          {photoSize !== undefined && <Skeleton width={photoSize} height={photoSize} />}
          <View style={styles.lines}>
            <Skeleton width="55%" height={18} />
            <Skeleton width="85%" />
            <Skeleton width="35%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
