import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ManagedShop } from '../../../domain/verification';
import { useStyles } from '../../hooks/useStyles';
import { formatAge } from '../../utils/formatDate';
import { SHOP_TYPE_LABELS } from '../../utils/labels';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Photo } from '../photos/Photo';
import { ShopStatusBadge } from './ShopStatusBadge';

interface QueueCardProps {
  shop: ManagedShop;
  onPress?: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  photo: { width: 72, height: 72 },
  details: { flex: 1, gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));

export function QueueCard({ shop, onPress }: QueueCardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Photo path={shop.photoUrl} patternSeed={shop.id} thumbnail isPrivate style={styles.photo} />
      <View style={styles.details}>
        <AppText variant="section" align="left" numberOfLines={2}>
          {shop.name}
        </AppText>
        <AppText variant="caption" tone="inkFaint" numberOfLines={1}>
          {SHOP_TYPE_LABELS[shop.type]} · {shop.areaLabel}
        </AppText>
        <View style={styles.status}>
          <ShopStatusBadge shop={shop} />
          {shop.submittedAt && (
            <AppText variant="caption" tone="inkFaint">
              {formatAge(shop.submittedAt)}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}
