import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Review } from '../../../domain/reviews';
import { useStyles } from '../../hooks/useStyles';
import { formatAge } from '../../utils/formatDate';
import { CATEGORY_LABELS } from '../../utils/labels';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Avatar } from '../photos/Avatar';
import { Stars } from '../Stars';
import { ShopReply } from './ShopReply';

interface ReviewCardProps {
  review: Review;
  onReport?: () => void;
  header?: ReactNode;
  /** Actions under the review. */
  children?: ReactNode;
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  author: { flex: 1, marginLeft: spacing.xs },
  report: { marginRight: -spacing.sm },
  body: { gap: spacing.xs },
}));

export function ReviewCard({ review, onReport, header, children }: ReviewCardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card role="article">
      {header}
      <View style={styles.row}>
        <Avatar name={review.authorName} path={null} size={36} />
        <View style={styles.author}>
          <AppText weight="semibold" align="left" numberOfLines={1}>
            {review.authorName}
          </AppText>
          <AppText variant="caption" tone="inkFaint">
            {CATEGORY_LABELS[review.category]}
          </AppText>
        </View>
        {onReport && (
          <IconButton
            icon="flag-outline"
            label={`Report the review by ${review.authorName}`}
            variant="plain"
            tone="outline"
            onPress={onReport}
            style={styles.report}
          />
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.row}>
          <Stars value={review.stars} />
          <AppText variant="caption" tone="inkFaint">
            {formatAge(review.createdAt)}
            {review.editedAt ? ' · edited' : ''}
          </AppText>
        </View>
        <AppText>{review.text}</AppText>
      </View>
      {review.reply ? <ShopReply text={review.reply} /> : null}
      {children}
    </Card>
  );
}
