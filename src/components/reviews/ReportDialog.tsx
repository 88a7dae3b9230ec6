import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { Dialog } from '../Dialog';

interface ReportDialogProps {
  reviewId: string;
  onClose: () => void;
}

export function ReportDialog({ reviewId, onClose }: ReportDialogProps): ReactElement {
  const { api } = useServices();
  // Closes on failure too, because a modal would cover the error toast.
  const reportReview = useAction(() => api.reviews.reportReview(reviewId).finally(onClose), {
    invalidates: [['reviews', 'reported']],
    successMessage: 'Reported. Our team will read it.',
  });
  return (
    <Dialog
      visible
      title="Report this review?"
      message="Report a review that is abusive or gives away private details. It stays up until our team has read it."
      confirmLabel="Report"
      busy={reportReview.isPending}
      onConfirm={reportReview.run}
      onCancel={onClose}
    />
  );
}
