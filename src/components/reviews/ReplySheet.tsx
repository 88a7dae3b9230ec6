import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { LIMITS } from '../../../domain/limits';
import { replySchema, type Review } from '../../../domain/reviews';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { Sheet } from '../Sheet';
import { REVIEW_DEPENDENT_KEYS } from './reviewQueryKeys';

interface ReplySheetProps {
  review: Review;
  onClose: () => void;
}

export function ReplySheet({ review, onClose }: ReplySheetProps): ReactElement {
  const { api } = useServices();
  const isOffline = useIsOffline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { text: review.reply ?? '' },
  });
  const saveReply = useAction((text: string) => api.reviews.saveReply(review.id, text), {
    invalidates: REVIEW_DEPENDENT_KEYS,
    successMessage: 'Answer posted',
    onSuccess: onClose,
  });
  return (
    <Sheet visible title="Answer this review" isDirty={formState.isDirty} onClose={onClose}>
      <AppText variant="small" tone="inkSoft" numberOfLines={3}>
        {review.text}
      </AppText>
      <FormTextField
        control={control}
        name="text"
        label="Your answer"
        hint={
          isOffline
            ? 'Offline. You can post this when you’re back.'
            : 'Everyone can read it under the review.'
        }
        maxLength={LIMITS.reviewTextLength}
        multiline
      />
      <Button
        label="Post answer"
        busy={saveReply.isPending}
        disabled={isOffline}
        onPress={handleSubmit(({ text }) => saveReply.run(text))}
      />
    </Sheet>
  );
}
