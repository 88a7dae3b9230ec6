import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { DeleteButton } from '../DeleteButton';
import { REVIEW_DEPENDENT_KEYS } from './reviewQueryKeys';

interface DeleteReviewButtonProps {
  reviewId: string;
  onDeleted: () => void;
}

export function DeleteReviewButton({ reviewId, onDeleted }: DeleteReviewButtonProps): ReactElement {
  const { api } = useServices();
  const deleteReview = useAction(() => api.reviews.deleteReview(reviewId), {
    invalidates: REVIEW_DEPENDENT_KEYS,
    successMessage: 'Review deleted',
    onSuccess: onDeleted,
  });
  return (
    <DeleteButton
      label="Delete review"
      question="Delete your review?"
      consequence="It will be removed from the shop’s profile and rating."
      action={deleteReview}
    />
  );
}
