import type { ReactElement } from 'react';
import { ActivityIndicator, type ViewProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../utils/theme';

interface SpinnerProps extends ViewProps {
  tone?: ColorName;
}

export function Spinner({ tone = 'brand', ...viewProps }: SpinnerProps): ReactElement {
  return <ActivityIndicator color={useTheme().colors[tone]} {...viewProps} />;
}
