import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import type { Order } from '../../../domain/orders';
import { getCurrentBookedUntil, type Shop } from '../../../domain/shops';
import type { BookingDraft } from '../../hooks/booking/useBookingDraft';
import { useSendBooking } from '../../hooks/booking/useSendBooking';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatDate } from '../../utils/formatDate';
import { showToast } from '../../utils/toast';
import { Banner } from '../Banner';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { DiscardDialog } from '../Dialog';
import { FormLayout } from '../FormLayout';
import { PartyRow } from '../PartyRow';
import { FitAndFabricFields, GarmentFields, HandoverFields } from './BookingFields';
import {
  createBookingFormSchema,
  createBookingFormValues,
  type BookingFormValues,
} from './bookingFormValues';

export interface BookingFormProps {
  shop: Shop;
  draft: BookingDraft;
  pastOrder?: Order;
}

/** The invalid field may be off screen. */
function showFirstError(errors: FieldErrors<BookingFormValues>): void {
  showToast('Not sent yet', { type: 'error', detail: Object.values(errors)[0]?.message });
}

export function BookingForm({ shop, draft, pastOrder }: BookingFormProps): ReactElement {
  const isOffline = useIsOffline();
  const [defaultValues] = useState(
    () => draft.storedValues ?? createBookingFormValues(shop, pastOrder),
  );
  const form = useForm({ resolver: zodResolver(createBookingFormSchema(shop)), defaultValues });
  const { control, subscribe } = form;
  const send = useSendBooking(form, draft);
  const [isRestored, setIsRestored] = useState(draft.storedValues !== null);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  const writeValues = useEffectEvent(draft.writeValues);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => writeValues(values) }),
    [subscribe],
  );

  function resetForm(): void {
    const discardedValues = form.getValues();
    form.reset(createBookingFormValues(shop, pastOrder));
    void draft.discardValues(discardedValues);
    setIsRestored(false);
    setIsConfirmingReset(false);
  }

  const bookedUntil = getCurrentBookedUntil(shop, new Date());
  const footer = (
    <BottomBar
      note={
        send.isUnconfirmed
          ? 'No answer came. Retrying never books twice.'
          : 'Free to book. You pay the shop directly.'
      }
    >
      <Button
        label={send.isUnconfirmed ? 'Retry' : 'Send request'}
        busy={send.isPending}
        disabled={isOffline}
        onPress={form.handleSubmit(send.run, showFirstError)}
      />
    </BottomBar>
  );

  return (
    <FormLayout footer={footer}>
      <PartyRow
        name={shop.name}
        detail={shop.areaLabel}
        photoUrl={shop.photoUrl}
        shopId={shop.id}
      />
      {bookedUntil ? (
        <Banner
          icon="calendar-outline"
          message={`Booked until ${formatDate(bookedUntil)}. You can still send a request.`}
        />
      ) : null}
      {isRestored && (
        <Banner
          tone="brand"
          icon="create-outline"
          message="We kept your draft."
          action={{ label: 'Start over', onPress: () => setIsConfirmingReset(true) }}
        />
      )}
      <GarmentFields control={control} shop={shop} />
      <FitAndFabricFields control={control} />
      <HandoverFields control={control} shop={shop} />
      <DiscardDialog
        visible={isConfirmingReset}
        title="Discard this draft?"
        message="What you entered and its photos are removed."
        onConfirm={resetForm}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </FormLayout>
  );
}
