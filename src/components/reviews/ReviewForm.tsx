import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { LIMITS } from '../../../domain/limits';
import type { Order } from '../../../domain/orders';
import { reviewContentSchema, type OwnReview, type ReviewContent } from '../../../domain/reviews';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { CATEGORY_LABELS } from '../../utils/labels';
import { Banner } from '../Banner';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { Card } from '../Card';
import { FormLayout } from '../FormLayout';
import { FormTextField } from '../FormTextField';
import { PartyRow } from '../PartyRow';
import { StitchDivider } from '../StitchDivider';
import { DeleteReviewButton } from './DeleteReviewButton';
import { RatingField } from './RatingField';
import { REVIEW_DEPENDENT_KEYS } from './reviewQueryKeys';
import { ShopReply } from './ShopReply';

interface ReviewFormProps {
  order: Order;
  review: OwnReview | null;
  /** Receives the saved review, or null after a deletion. */
  onDone: (review: OwnReview | null) => void;
}

export function ReviewForm({ order, review, onDone }: ReviewFormProps): ReactElement {
  const { api } = useServices();
  const isOffline = useIsOffline();
  const { control, handleSubmit, formState } = useForm<ReviewContent>({
    resolver: zodResolver(reviewContentSchema),
    defaultValues: { stars: undefined, text: '' },
    values: review ? { stars: review.stars, text: review.text } : undefined,
    // A refetch must not replace what is being typed.
    resetOptions: { keepDirtyValues: true },
  });
  const { discardDialog, allowLeave } = useLeaveGuard(
    Object.keys(formState.dirtyFields).length > 0,
  );

  function finishEditing(result: OwnReview | null): void {
    allowLeave();
    onDone(result);
  }

  const saveReview = useAction(
    (content: ReviewContent) =>
      review
        ? api.reviews.editReview(review.id, content)
        : api.reviews.createReview({ ...content, orderId: order.id }),
    {
      invalidates: REVIEW_DEPENDENT_KEYS,
      successMessage: review ? 'Review updated' : 'Review posted. Thank you!',
      onSuccess: finishEditing,
    },
  );

  const footer = (
    <BottomBar>
      <Button
        label={review ? 'Save changes' : 'Post review'}
        busy={saveReview.isPending}
        disabled={isOffline}
        onPress={handleSubmit((content) => saveReview.run(content))}
      />
    </BottomBar>
  );

  return (
    <FormLayout footer={footer}>
      {review?.hidden && (
        <Banner
          icon="eye-off-outline"
          title="Our team has hidden this review"
          message="Only you can see it. It stays hidden if you change it."
        />
      )}
      <Card>
        <PartyRow
          name={order.shopName}
          detail={`Order #${order.number} · ${CATEGORY_LABELS[order.category]}`}
          photoUrl={order.shopPhotoUrl}
          shopId={order.shopId}
          wrapDetail
        />
        <StitchDivider />
        <RatingField control={control} />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="text"
          label="Your review"
          placeholder="How were the fit and the finish? Was it ready on time?"
          hint="Reviews are public and show your name."
          maxLength={LIMITS.reviewTextLength}
          multiline
        />
        {review?.reply ? <ShopReply text={review.reply} /> : null}
      </Card>
      {review && <DeleteReviewButton reviewId={review.id} onDeleted={() => finishEditing(null)} />}
      {discardDialog}
    </FormLayout>
  );
}
