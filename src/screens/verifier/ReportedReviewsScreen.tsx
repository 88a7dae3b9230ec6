import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { ReviewDecision } from '../../../domain/reviews';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { ReportedReviewCard } from '../../components/reviews/ReportedReviewCard';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePagedList } from '../../hooks/usePagedList';
import { showToast } from '../../utils/toast';

const QUERY_KEY = ['reviews', 'reported'];

export function ReportedReviewsScreen(): ReactElement {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [reviewIdToHide, setReviewIdToHide] = useState<string | null>(null);
  const list = usePagedList(QUERY_KEY, (cursor) => api.reviews.listReportedReviews({ cursor }));
  // Stays pending until the list has reloaded, so that a decided card takes no second tap.
  const decideReview = useAction(
    ({ reviewId, decision }: { reviewId: string; decision: ReviewDecision }) =>
      api.reviews
        .decideReview(reviewId, decision)
        .finally(() => queryClient.invalidateQueries({ queryKey: QUERY_KEY })),
    { onSuccess: (review) => showToast(review.hidden ? 'Review hidden' : 'Report dismissed') },
  );
  const { pendingInput } = decideReview;

  function hideReview(): void {
    setReviewIdToHide(null);
    if (reviewIdToHide) decideReview.run({ reviewId: reviewIdToHide, decision: 'hide' });
  }

  return (
    <Screen>
      <TabHeader title="Reported reviews" />
      <OfflineBanner detail="You can decide when you’re back." />
      <PagedList
        list={list}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="No reports"
            hint="Reviews that people report appear here, oldest first."
            action={{ label: 'Check again', onPress: list.refresh }}
          />
        }
        renderItem={(review) => (
          <ReportedReviewCard
            review={review}
            pendingDecision={
              pendingInput?.reviewId === review.id ? pendingInput.decision : undefined
            }
            disabled={isOffline || decideReview.isPending}
            onDismiss={() => decideReview.run({ reviewId: review.id, decision: 'dismiss' })}
            onHide={() => setReviewIdToHide(review.id)}
          />
        )}
      />
      <Dialog
        visible={reviewIdToHide !== null}
        title="Hide this review?"
        message="It will be removed from the shop’s profile and rating. This can’t be undone."
        confirmLabel="Hide review"
        destructive
        onConfirm={hideReview}
        onCancel={() => setReviewIdToHide(null)}
      />
    </Screen>
  );
}
