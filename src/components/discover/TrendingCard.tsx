import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useStyles';
import type { NearbyShop } from '../../services/search/searchCriteria';
import { formatDistance, formatRating } from '../../utils/formatNumber';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Photo } from '../photos/Photo';
import { Touchable } from '../Touchable';

interface TrendingCardProps {
  shop: NearbyShop;
  rank: number;
}

const createStyles = defineStyles(({ colors, radii, spacing }) => ({
  card: { width: 124 },
  photo: { height: 84, marginBottom: spacing.xs },
  rank: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { flexGrow: 1, justifyContent: 'center' },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

export function TrendingCard({ shop, rank }: TrendingCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const rating = formatRating(shop.ratingAvg);
  const distance = formatDistance(shop.distanceKm);
  // With no delivery in the window, only reviews can have made the score positive.
  const reason =
    shop.recentDeliveryCount > 0 ? `${shop.recentDeliveryCount} delivered` : 'Good new reviews';
  return (
    <Touchable
      aria-label={`Number ${rank}: ${shop.name}, ${rating} stars, ${distance}, ${reason}`}
      onPress={() => navigation.navigate('ShopProfile', { shopId: shop.id })}
      style={styles.card}
    >
      <Photo path={shop.photoUrl} patternSeed={shop.id} thumbnail style={styles.photo} />
      <View style={styles.rank}>
        <AppText variant="footnote" weight="bold">
          {rank}
        </AppText>
      </View>
      <View style={styles.name}>
        <AppText variant="small" weight="semibold" align="left" numberOfLines={1}>
          {shop.name}
        </AppText>
      </View>
      <View style={styles.rating}>
        <Icon name="star" size={12} tone="star" />
        <AppText
          variant="caption"
          tone="inkSoft"
          numberOfLines={1}
        >{`${rating} · ${distance}`}</AppText>
      </View>
      <AppText variant="caption" weight="medium" tone="clay">
        {reason}
      </AppText>
    </Touchable>
  );
}
