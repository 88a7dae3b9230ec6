import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ShopCard } from '../../../domain/shops';
import { useStyles } from '../../hooks/useStyles';
import { formatCount, formatRating } from '../../utils/formatNumber';
import { defineStyles } from '../../utils/theme';
import { AppText, TextSpan } from '../AppText';
import { Icon } from '../Icon';

const createStyles = defineStyles(({ spacing }) => ({
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

export function ShopRating({ shop: { ratingAvg, ratingCount } }: { shop: ShopCard }): ReactElement {
  const styles = useStyles(createStyles);
  const isRated = ratingCount > 0;
  const rating = formatRating(ratingAvg);
  const label = isRated
    ? `${rating} stars from ${formatCount(ratingCount, 'review')}`
    : 'New, no reviews yet';
  return (
    <View role="img" aria-label={label} style={styles.rating}>
      <Icon name={isRated ? 'star' : 'star-outline'} size={14} tone="star" />
      <AppText variant="small" tone="inkFaint">
        <TextSpan weight="semibold" tone="ink">
          {isRated ? rating : 'New'}
        </TextSpan>
        {isRated && ` (${ratingCount.toLocaleString('en-US')})`}
      </AppText>
    </View>
  );
}
