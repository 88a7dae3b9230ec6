import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { ShopProfile } from '../../../domain/shops';
import type { ShopFormValues } from '../../components/myShop/shopFormValues';
import { useServices } from '../../context/ServicesContext';
import { getAccountKey } from '../../services/storage/storageService';
import { resetUploads } from '../../utils/draftPhoto';
import { showToast } from '../../utils/toast';
import { useCurrentUser } from '../useCurrentUser';

const FORMAT_VERSION = 1;

function showStorageError(): void {
  showToast('Unsaved edits can’t be kept on this phone. Save before you leave.', { type: 'error' });
}

/** Stores the form's values while it is dirty, and restores them after a restart. */
export function useShopDraft({
  reset,
  subscribe,
}: UseFormReturn<ShopFormValues, unknown, ShopProfile>): void {
  const { storage } = useServices();
  const key = getAccountKey(useCurrentUser().id, 'shopDraft');

  useEffect(() => {
    storage.readValue<ShopFormValues>(key, FORMAT_VERSION).then((draft) => {
      if (!draft) return;
      reset({ ...draft, photoUrls: resetUploads(draft.photoUrls) }, { keepDefaultValues: true });
    }, showStorageError);

    return subscribe({
      formState: { values: true, isDirty: true },
      callback({ values, isDirty }) {
        const update = isDirty
          ? storage.writeValue(key, FORMAT_VERSION, values)
          : storage.removeValue(key);
        update.catch(showStorageError);
      },
    });
  }, [storage, key, reset, subscribe]);
}
