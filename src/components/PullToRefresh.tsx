import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** Forwards every prop, as Android's ScrollView injects `style` and `children` into its control. */
export function PullToRefresh(controlProps: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
      {...controlProps}
    />
  );
}
