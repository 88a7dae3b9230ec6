import { useState, type ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { REVIEW_DEPENDENT_KEYS } from './reviewQueryKeys';

interface DeleteReviewButtonProps {
  reviewId: string;
  onDeleted: () => void;
}

export function DeleteReviewButton({ reviewId, onDeleted }: DeleteReviewButtonProps): ReactElement {
  const { api } = useServices();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteReview = useAction(() => api.reviews.deleteReview(reviewId), {
    invalidates: REVIEW_DEPENDENT_KEYS,
    successMessage: 'Review deleted',
    onSuccess: onDeleted,
  });

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteReview.run();
  }

  return (
    <>
      <Button
        label="Delete review"
        icon="trash-outline"
        variant="dangerSecondary"
        busy={deleteReview.isPending}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming}
        title="Delete your review?"
        message="It will be removed from the shop’s profile and rating."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        destructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
