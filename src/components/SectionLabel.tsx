import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { AppText } from './AppText';

export function SectionLabel(textProps: TextProps): ReactElement {
  return <AppText role="heading" variant="label" tone="inkFaint" {...textProps} />;
}
