import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  reply: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.page,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

export function ShopReply({ text }: { text: string }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.reply}>
      <View style={styles.heading}>
        <Icon name="storefront-outline" size={14} tone="clay" />
        <AppText variant="caption" weight="semibold" tone="clay">
          The shop’s answer
        </AppText>
      </View>
      <AppText variant="small" tone="inkSoft">
        {text}
      </AppText>
    </View>
  );
}
