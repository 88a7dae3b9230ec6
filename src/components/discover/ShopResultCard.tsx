import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { getCurrentBookedUntil } from '../../../domain/shops';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useStyles } from '../../hooks/useStyles';
import type { NearbyShop } from '../../services/search/searchCriteria';
import { formatDate } from '../../utils/formatDate';
import { formatDistance } from '../../utils/formatNumber';
import { CATEGORY_SHORT_LABELS } from '../../utils/labels';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { VerifiedBadge } from '../Badge';
import { Card } from '../Card';
import { OpenStatus } from '../OpenStatus';
import { Photo } from '../photos/Photo';
import { ShopRating } from './ShopRating';

export const SHOP_PHOTO_SIZE = 88;

const createStyles = defineStyles(({ spacing }) => ({
  card: { flexDirection: 'row', padding: spacing.md },
  photo: { width: SHOP_PHOTO_SIZE, minHeight: SHOP_PHOTO_SIZE },
  details: { flex: 1, justifyContent: 'space-between', gap: spacing.xs / 2 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  areaRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  ratingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  area: { maxWidth: '65%' },
  fill: { flex: 1 },
}));

export const ShopResultCard = memo(function ShopResultCard({
  shop,
}: {
  shop: NearbyShop;
}): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const bookedUntil = getCurrentBookedUntil(shop, useCurrentMinute());
  const specialities = shop.categories
    .map((category) => CATEGORY_SHORT_LABELS[category])
    .join(', ');
  return (
    <Card
      testID="shop-card"
      onPress={() => navigation.navigate('ShopProfile', { shopId: shop.id })}
      style={styles.card}
    >
      <Photo path={shop.photoUrl} patternSeed={shop.id} thumbnail style={styles.photo} />
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <AppText variant="section" align="left" numberOfLines={2} style={styles.fill}>
            {shop.name}
          </AppText>
          <AppText variant="small" weight="semibold" tone="brand">
            {formatDistance(shop.distanceKm)}
          </AppText>
        </View>
        <View style={styles.areaRow}>
          <AppText variant="caption" tone="inkFaint" numberOfLines={1} style={styles.area}>
            {shop.areaLabel}
          </AppText>
          <AppText
            variant="caption"
            tone="inkFaint"
            numberOfLines={1}
            style={styles.fill}
          >{`· ${specialities}`}</AppText>
        </View>
        <View style={styles.ratingRow}>
          <ShopRating shop={shop} />
          {shop.verification === 'verified' && <VerifiedBadge />}
        </View>
        <AppText variant="caption" tone="inkSoft">
          <OpenStatus shop={shop} />
        </AppText>
        {bookedUntil !== null && (
          <AppText
            variant="caption"
            weight="medium"
            tone="caution"
          >{`Booked until ${formatDate(bookedUntil)}`}</AppText>
        )}
      </View>
    </Card>
  );
});
