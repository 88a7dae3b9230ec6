import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';

interface RoleCardProps {
  title: string;
  hint: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

const createStyles = defineStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderColor: colors.surface },
  selected: { borderColor: colors.brand },
  text: { flex: 1 },
}));

export function RoleCard({ title, hint, icon, isSelected, onPress }: RoleCardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <IconTile icon={icon} size={44} />
      <View style={styles.text}>
        <AppText variant="section">{title}</AppText>
        <AppText variant="caption" tone="inkSoft">
          {hint}
        </AppText>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={isSelected ? 'brand' : 'outline'}
      />
    </Card>
  );
}
