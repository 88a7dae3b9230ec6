import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

interface CardHeaderProps {
  title: string;
  icon?: IconName;
  /** Faint text at the end of the row. */
  detail?: string;
  right?: ReactNode;
}

const createStyles = defineStyles(({ colors, spacing, radii, shadows }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 0 },
}));

export function Card({ onPress, style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [useStyles(createStyles).card, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

export function CardHeader({ title, icon, detail, right }: CardHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      {icon && <Icon name={icon} size={18} tone="clay" />}
      <AppText role="heading" variant="section" align="left" style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" tone="inkFaint" style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
      {right}
    </View>
  );
}
