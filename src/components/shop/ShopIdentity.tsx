import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ShopCard } from '../../../domain/shops';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Avatar } from '../photos/Avatar';

interface ShopIdentityProps {
  shop: Pick<ShopCard, 'id' | 'name' | 'photoUrl'>;
  detail: string;
  right?: ReactNode;
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));

export function ShopIdentity({ shop, detail, right }: ShopIdentityProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Avatar name={shop.name} path={shop.photoUrl} patternSeed={shop.id} />
      <View style={styles.text}>
        <AppText variant="section" align="left" numberOfLines={2}>
          {shop.name}
        </AppText>
        <AppText variant="caption" tone="inkFaint">
          {detail}
        </AppText>
      </View>
      {right}
    </View>
  );
}
