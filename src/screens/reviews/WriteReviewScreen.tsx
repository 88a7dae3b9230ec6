import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { STATUS_LABELS } from '../../../domain/orderText';
import { canReviewOrder, type OwnReview } from '../../../domain/reviews';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ResourceView } from '../../components/ResourceView';
import { ReviewForm } from '../../components/reviews/ReviewForm';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { useServices } from '../../context/ServicesContext';
import { useResource } from '../../hooks/useResource';
import type { StackScreenProps } from '../../navigation/routes';

export function WriteReviewScreen({
  navigation,
  route,
}: StackScreenProps<'WriteReview'>): ReactElement {
  const { orderId } = route.params;
  const { api } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['orders', 'review', orderId];
  // One resource, so that the form stays mounted when a refetch finds that a review now exists.
  const resource = useResource(queryKey, async () => {
    const order = await api.orders.getOrder(orderId);
    const review = order.reviewId ? await api.reviews.getOwnReview(order.reviewId) : null;
    return { order, review };
  });

  function closeForm(review: OwnReview | null): void {
    queryClient.setQueryData(queryKey, { ...resource.data, review });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <DetailHeader title={resource.data?.review ? 'Edit review' : 'Write review'} />
      <OfflineBanner detail="You can post when you’re back." />
      <ResourceView resource={resource} skeleton={<SkeletonList count={2} />}>
        {({ order, review }) =>
          canReviewOrder(order) ? (
            <ReviewForm order={order} review={review} onDone={closeForm} />
          ) : (
            <EmptyState
              icon="star-outline"
              title="Only a delivered order can be reviewed"
              hint={`Order #${order.number} is marked ${STATUS_LABELS[order.status]}.`}
              action={{
                label: 'View order',
                onPress: () => navigation.popTo('OrderDetail', { orderId }),
              }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}
