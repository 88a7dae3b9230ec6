import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress: () => void };
  /** Further buttons, below `action`. */
  children?: ReactNode;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  ring: {
    marginBottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  hint: { maxWidth: 300 },
  actions: { minWidth: 200, gap: spacing.sm, marginTop: spacing.md },
}));

export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.ring}>
        <IconTile icon={icon} size={80} shape="circle" />
      </View>
      <AppText role="heading" variant="header" align="center">
        {title}
      </AppText>
      {hint ? (
        <AppText variant="small" tone="inkSoft" align="center" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}
