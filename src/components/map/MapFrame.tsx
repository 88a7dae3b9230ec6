import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import type { Size } from '../../services/map/mapGeometry';
import { defineStyles } from '../../utils/theme';

interface MapFrameProps extends Omit<ViewProps, 'children'> {
  children: (size: Size) => ReactNode;
}

const createStyles = defineStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sunken },
}));

/** Measures the space for a map, and renders `children` once it is known. */
export function MapFrame({ children, style, ...viewProps }: MapFrameProps): ReactElement {
  const styles = useStyles(createStyles);
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another can measure zero.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View onLayout={handleLayout} style={[styles.frame, style]} {...viewProps}>
      {size && children(size)}
    </View>
  );
}
