import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string | ReactElement;
  right?: ReactNode;
  /** Rows under the title, such as a search field. */
  children?: ReactNode;
}

const createStyles = defineStyles(({ colors, spacing, sizes }) => ({
  band: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  title: { flex: 1 },
}));

export function TabHeader({ title, right, children }: TabHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: insets.top }]}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          {typeof title === 'string' ? (
            <AppText role="heading" variant="title" align="left" numberOfLines={1}>
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {right}
      </View>
      {children}
    </View>
  );
}
