import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Stat {
  value: string;
  label: string;
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: spacing.md },
  stat: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
}));

export function StatRow({ stats }: { stats: readonly Stat[] }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.row}>
      {stats.map(({ value, label }, index) => (
        <View key={label} accessible style={[styles.stat, index > 0 && styles.divided]}>
          <AppText variant="header" align="center">
            {value}
          </AppText>
          <AppText variant="caption" tone="inkFaint" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
