import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { AppText } from './AppText';

interface FieldProps {
  label: string;
  counter?: string;
  hint?: string;
  /** Replaces `hint` while set. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const createStyles = defineStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  label: { flexShrink: 1 },
}));

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  // Text ignores `aria-live`, and iOS has no live regions at all.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" tone="critical">
      {message}
    </AppText>
  );
}

/** The label, counter, hint and error around any form control. */
export function Field({ label, counter, hint, error, style, children }: FieldProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <AppText variant="label" tone="inkFaint" style={styles.label}>
          {label}
        </AppText>
        {counter ? (
          <AppText variant="footnote" tone="inkFaint">
            {counter}
          </AppText>
        ) : null}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" tone="inkFaint">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
