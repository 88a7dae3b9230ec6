import { useEffect, useState } from 'react';
import type { BookingFormValues } from '../../components/booking/bookingFormValues';
import { useServices } from '../../context/ServicesContext';
import { getAccountKey } from '../../services/storage/storageService';
import { getLocalUris } from '../../utils/draftPhoto';
import { showToast } from '../../utils/toast';
import { useCurrentUser } from '../useCurrentUser';

const FORMAT_VERSION = 1;

export interface BookingDraft {
  /** What was stored when the screen opened. */
  storedValues: BookingFormValues | null;
  writeValues: (values: BookingFormValues) => Promise<void>;
  /** Removes the stored draft and the local photo files of `values`. */
  discardValues: (values: BookingFormValues) => Promise<void>;
}

function showStorageError(): void {
  showToast('Your draft couldn’t be saved on this phone.', { type: 'error' });
}

/** One draft per `sourceId`, a shop or an order being repeated. Undefined while it is being read. */
export function useBookingDraft(sourceId: string): BookingDraft | undefined {
  const { storage, photos } = useServices();
  const key = getAccountKey(useCurrentUser().id, `bookingDraft/${sourceId}`);
  const [storedValues, setStoredValues] = useState<BookingFormValues | null>();

  useEffect(() => {
    storage
      .readValue<BookingFormValues>(key, FORMAT_VERSION)
      .then(setStoredValues, () => setStoredValues(null));
  }, [storage, key]);

  if (storedValues === undefined) return undefined;
  // A storage failure must not block a booking, or make one that succeeded look failed.
  return {
    storedValues,
    writeValues: (values) =>
      storage.writeValue(key, FORMAT_VERSION, values).catch(showStorageError),
    async discardValues({ referencePhotoUrls }) {
      await Promise.allSettled([
        storage.removeValue(key),
        ...getLocalUris(referencePhotoUrls).map(photos.deletePhoto),
      ]);
    },
  };
}
