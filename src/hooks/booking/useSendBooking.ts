import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { Booking, Order } from '../../../domain/orders';
import { REFUSAL_CODES } from '../../../domain/wire';
import type { BookingFormValues } from '../../components/booking/bookingFormValues';
import { useServices } from '../../context/ServicesContext';
import { ApiError, hasErrorCode, hasErrorStatus } from '../../services/api/http';
import { isServerPath } from '../../utils/draftPhoto';
import { showErrorToast, showToast } from '../../utils/toast';
import { getOrderKey } from '../orders/useOrder';
import { useAction, type Action } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import type { BookingDraft } from './useBookingDraft';

interface SendBooking extends Action<Booking> {
  /** The last attempt got no response, so the order may or may not exist. */
  isUnconfirmed: boolean;
}

export function useSendBooking(
  form: UseFormReturn<BookingFormValues, unknown, Booking>,
  draft: BookingDraft,
): SendBooking {
  const { api, photos } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);

  async function reuploadPhotos(): Promise<string[]> {
    const uploads = [];
    for (const { source } of form.getValues('referencePhotoUrls')) {
      const path = isServerPath(source)
        ? source
        : await api.media.uploadImage(await photos.createUploadBody(source));
      uploads.push({ source, path });
    }
    form.setValue('referencePhotoUrls', uploads);
    return uploads.map(({ path }) => path);
  }

  async function sendBooking(booking: Booking): Promise<Order> {
    // The `clientId` is stored before the request, so that a retry after a restart repeats it.
    await draft.writeValues(form.getValues());
    try {
      return await api.orders.bookOrder(booking);
    } catch (error) {
      if (!hasErrorCode(error, REFUSAL_CODES.uploadMissing)) throw error;
      return api.orders.bookOrder({ ...booking, referencePhotoUrls: await reuploadPhotos() });
    }
  }

  function openOrder(orderId: string): void {
    if (navigation.isFocused()) navigation.replace('OrderDetail', { orderId });
  }

  const action = useAction(sendBooking, {
    // A refusal can mean that the chosen profile was deleted on another device.
    invalidates: [['orders'], ['measurements']],
    successMessage: 'Request sent',
    async onSuccess(order) {
      queryClient.setQueryData(getOrderKey(order.id), order);
      await draft.discardValues(form.getValues());
      openOrder(order.id);
    },
    async onError(error) {
      if (error instanceof ApiError && error.orderId) {
        // The edits may describe another garment, so they stay as the draft of a new booking.
        await draft.writeValues({ ...form.getValues(), clientId: randomUUID() });
        openOrder(error.orderId);
        showToast(error.message, {
          type: 'info',
          detail: 'They are kept in your draft, and were not sent.',
        });
        return;
      }
      setIsUnconfirmed(hasErrorStatus(error, null));
      showErrorToast(error);
    },
  });

  return { ...action, isUnconfirmed };
}
