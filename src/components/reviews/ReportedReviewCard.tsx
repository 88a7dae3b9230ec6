import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ModeratedReview, ReviewDecision } from '../../../domain/reviews';
import { useStyles } from '../../hooks/useStyles';
import { formatDate } from '../../utils/formatDate';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { StitchDivider } from '../StitchDivider';
import { ReviewCard } from './ReviewCard';

interface ReportedReviewCardProps {
  review: ModeratedReview;
  pendingDecision: ReviewDecision | undefined;
  disabled: boolean;
  onDismiss: () => void;
  onHide: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));

export function ReportedReviewCard({
  review,
  pendingDecision,
  disabled,
  onDismiss,
  onHide,
}: ReportedReviewCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const buttonProps = { compact: true, disabled, style: styles.action };
  const header = (
    <>
      <View>
        <AppText role="heading" variant="section" align="left">
          {review.shopName}
        </AppText>
        {review.reportedAt ? (
          <AppText variant="caption" tone="clay">
            Reported on {formatDate(review.reportedAt)}
          </AppText>
        ) : null}
      </View>
      <StitchDivider />
    </>
  );
  return (
    <ReviewCard review={review} header={header}>
      <View style={styles.actions}>
        <Button
          label="Dismiss"
          variant="secondary"
          busy={pendingDecision === 'dismiss'}
          onPress={onDismiss}
          {...buttonProps}
        />
        <Button
          label="Hide"
          icon="eye-off-outline"
          variant="dangerSecondary"
          busy={pendingDecision === 'hide'}
          onPress={onHide}
          {...buttonProps}
        />
      </View>
    </ReviewCard>
  );
}
