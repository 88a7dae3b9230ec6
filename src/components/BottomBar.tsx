import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { AppText } from './AppText';

interface BottomBarProps {
  /** The main action, which takes the remaining width. */
  children: ReactNode;
  /** A secondary action before the main one. */
  secondary?: ReactNode;
  note?: string;
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.surface },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  main: { flex: 1, gap: spacing.sm },
}));

export function BottomBar({ children, secondary, note }: BottomBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View style={styles.content}>
        <View style={styles.actions}>
          {secondary}
          <View style={styles.main}>{children}</View>
        </View>
        {note ? (
          <AppText variant="caption" tone="inkFaint" align="center">
            {note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
