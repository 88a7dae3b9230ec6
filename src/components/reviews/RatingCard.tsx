import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STAR_VALUES, type Review } from '../../../domain/reviews';
import type { Shop } from '../../../domain/shops';
import { useStyles } from '../../hooks/useStyles';
import { formatAge } from '../../utils/formatDate';
import { formatCount, formatRating } from '../../utils/formatNumber';
import { CATEGORY_LABELS } from '../../utils/labels';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProportionBar } from '../ProportionBar';
import { Stars } from '../Stars';
import { StitchDivider } from '../StitchDivider';

interface RatingCardProps {
  shop: Shop;
  latestReview: Review | undefined;
  onPress: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  average: { alignItems: 'center', gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  barLabel: { minWidth: spacing.sm, fontVariant: ['tabular-nums'] },
  excerpt: { gap: spacing.xs },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));

export function RatingCard({ shop, latestReview, onPress }: RatingCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const rating = formatRating(shop.ratingAvg);
  const reviewCount = formatCount(shop.ratingCount, 'review');
  return (
    <Card aria-label={`Rated ${rating} from ${reviewCount}. Read all reviews`} onPress={onPress}>
      <View style={styles.summary}>
        <View style={styles.average}>
          <AppText variant="display">{rating}</AppText>
          <Stars value={shop.ratingAvg} />
          <AppText variant="caption" tone="inkFaint">
            {reviewCount}
          </AppText>
        </View>
        <View style={styles.fill}>
          {[...STAR_VALUES].reverse().map((stars) => (
            <View key={stars} style={styles.row}>
              <AppText variant="caption" tone="inkFaint" align="center" style={styles.barLabel}>
                {stars}
              </AppText>
              <ProportionBar
                count={shop.starCounts[stars]}
                total={shop.ratingCount}
                tone="star"
                style={styles.fill}
              />
            </View>
          ))}
        </View>
      </View>
      <StitchDivider />
      {latestReview && (
        <View style={styles.excerpt}>
          <View style={styles.row}>
            <Stars value={latestReview.stars} />
            <AppText variant="caption" tone="inkFaint" numberOfLines={1} style={styles.fill}>
              {CATEGORY_LABELS[latestReview.category]}
            </AppText>
            <AppText variant="caption" tone="inkFaint">
              {formatAge(latestReview.createdAt)}
            </AppText>
          </View>
          <AppText variant="small" numberOfLines={2}>
            {latestReview.text}
          </AppText>
        </View>
      )}
      <View style={styles.link}>
        <AppText variant="small" weight="semibold" tone="brand">
          Read all reviews
        </AppText>
        <Icon name="arrow-down" size={14} tone="brand" />
      </View>
    </Card>
  );
}
