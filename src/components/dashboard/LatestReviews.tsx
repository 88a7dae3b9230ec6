import { Fragment, type ReactElement } from 'react';
import type { Dashboard } from '../../../domain/dashboard';
import { useReviewCards } from '../../hooks/reviews/useReviewCards';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, CardHeader } from '../Card';
import { SectionLabel } from '../SectionLabel';

interface LatestReviewsProps {
  dashboard: Dashboard;
  onShowAll: () => void;
}

export function LatestReviews({ dashboard, onShowAll }: LatestReviewsProps): ReactElement {
  const { latestReviews, ratingCount } = dashboard;
  const { renderReview, overlays } = useReviewCards();

  if (latestReviews.length === 0) {
    return (
      <Card>
        <CardHeader icon="star-outline" title="Latest reviews" />
        <AppText variant="small" tone="inkSoft">
          No reviews yet. A customer can write one once you mark their order as delivered.
        </AppText>
      </Card>
    );
  }
  return (
    <>
      <SectionLabel>Latest reviews</SectionLabel>
      {latestReviews.map((review) => (
        <Fragment key={review.id}>{renderReview(review)}</Fragment>
      ))}
      {ratingCount > latestReviews.length && (
        <Button
          label={`See all ${formatCount(ratingCount, 'review')}`}
          variant="plain"
          onPress={onShowAll}
        />
      )}
      {overlays}
    </>
  );
}
