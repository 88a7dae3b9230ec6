import type { ReactElement, ReactNode } from 'react';
import type { Shop } from '../../../domain/shops';
import { BookingForm, type BookingFormProps } from '../../components/booking/BookingForm';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useBookingDraft } from '../../hooks/booking/useBookingDraft';
import { useOrder } from '../../hooks/orders/useOrder';
import { useShop } from '../../hooks/shop/useShop';
import type { StackScreenProps } from '../../navigation/routes';

function RepeatBookingForm({
  orderId,
  ...formProps
}: BookingFormProps & { orderId: string }): ReactElement {
  return (
    <ResourceView resource={useOrder(orderId)}>
      {(order) => <BookingForm {...formProps} pastOrder={order} />}
    </ResourceView>
  );
}

export function BookOrderScreen({
  route,
  navigation,
}: StackScreenProps<'BookOrder'>): ReactElement {
  const { shopId, fromOrderId } = route.params;
  const shopResource = useShop(shopId);
  const draft = useBookingDraft(fromOrderId ?? shopId);

  function renderForm(shop: Shop): ReactNode {
    if (shop.verification !== 'verified') {
      return (
        <EmptyState
          icon="storefront-outline"
          title="This shop isn’t taking bookings"
          hint="It is no longer listed on Turpai."
          action={{
            label: 'Discover tailors',
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          }}
        />
      );
    }
    if (!draft) return null;
    return fromOrderId ? (
      <RepeatBookingForm shop={shop} draft={draft} orderId={fromOrderId} />
    ) : (
      <BookingForm shop={shop} draft={draft} />
    );
  }

  return (
    <Screen>
      <DetailHeader title="Book order" />
      <OfflineBanner detail="You can send this when you’re back." />
      <ResourceView resource={shopResource}>{renderForm}</ResourceView>
    </Screen>
  );
}
