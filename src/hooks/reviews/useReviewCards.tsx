import { useState, type ReactElement } from 'react';
import type { Review } from '../../../domain/reviews';
import { Button } from '../../components/Button';
import { ReplySheet } from '../../components/reviews/ReplySheet';
import { ReportDialog } from '../../components/reviews/ReportDialog';
import { ReviewCard } from '../../components/reviews/ReviewCard';
import { useCurrentUser } from '../useCurrentUser';

interface ReviewCards {
  renderReview: (review: Review) => ReactElement;
  /** Render this outside the list, whose rows are recycled and cannot hold state. */
  overlays: ReactElement;
}

/** Review cards that anyone can report, and that the shop's owner can reply to. */
export function useReviewCards(): ReviewCards {
  const user = useCurrentUser();
  const [reportTarget, setReportTarget] = useState<Review | null>(null);
  const [replyTarget, setReplyTarget] = useState<Review | null>(null);

  function closeReplySheet(): void {
    // A slow save must not close the sheet of another review.
    setReplyTarget((current) => (current === replyTarget ? null : current));
  }

  return {
    renderReview: (review) => (
      <ReviewCard review={review} onReport={() => setReportTarget(review)}>
        {review.shopId === user.shopId && (
          <Button
            label={review.reply ? 'Edit answer' : 'Answer'}
            icon={review.reply ? 'create-outline' : 'arrow-undo-outline'}
            variant="secondary"
            compact
            onPress={() => setReplyTarget(review)}
          />
        )}
      </ReviewCard>
    ),
    overlays: (
      <>
        {reportTarget && (
          <ReportDialog reviewId={reportTarget.id} onClose={() => setReportTarget(null)} />
        )}
        {replyTarget && <ReplySheet review={replyTarget} onClose={closeReplySheet} />}
      </>
    ),
  };
}
