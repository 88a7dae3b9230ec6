import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import type { ShopProfile } from '../../../domain/shops';
import { isAwaitingReview, type ManagedShop } from '../../../domain/verification';
import { useServices } from '../../context/ServicesContext';
import { useShopDraft } from '../../hooks/myShop/useShopDraft';
import { useAction } from '../../hooks/useAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getLocalUris } from '../../utils/draftPhoto';
import { showToast } from '../../utils/toast';
import { Banner } from '../Banner';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';
import { DiscardDialog } from '../Dialog';
import { FormLayout } from '../FormLayout';
import { AboutFields, LocationFields, ScheduleFields } from './ShopFields';
import { getShopFormValues, shopFormSchema, type ShopFormValues } from './shopFormValues';
import { VerificationBanner } from './VerificationBanner';

export const MY_SHOP_KEY = ['myShop', 'profile'];

/** The form is long, so the invalid field may be off screen. */
function showFirstError(errors: FieldErrors<ShopFormValues>): void {
  const firstError = shopFormSchema
    .keyof()
    .options.map((name) => errors[name])
    .find(Boolean);
  // Errors in the hours are nested by day, and have no message at this level.
  const message = firstError?.message ?? 'Check the break in your hours.';
  showToast('Not saved yet', { type: 'error', detail: message });
}

export function ShopForm({ shop }: { shop: ManagedShop | null }): ReactElement {
  const { api, photos, session } = useServices();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const form = useForm<ShopFormValues, unknown, ShopProfile>({
    resolver: zodResolver(shopFormSchema),
    defaultValues: getShopFormValues(shop),
  });
  const { control, handleSubmit, reset, getValues } = form;
  const { isDirty } = form.formState;

  const adoptServerProfile = useEffectEvent((latest: ManagedShop | null) => {
    if (!isDirty) reset(getShopFormValues(latest));
  });
  useEffect(() => adoptServerProfile(shop), [shop]);
  useShopDraft(form);

  function clearEdits(latest: ManagedShop | null): void {
    const localUris = getLocalUris(getValues('photoUrls'));
    reset(getShopFormValues(latest));
    setIsDiscarding(false);
    void Promise.allSettled(localUris.map(photos.deletePhoto));
  }

  function hasEditsSince(submitted: ShopProfile): boolean {
    return JSON.stringify(shopFormSchema.safeParse(getValues()).data) !== JSON.stringify(submitted);
  }

  const save = useAction(api.myShop.saveProfile, {
    invalidates: [['myShop'], ['shops']],
    async onSuccess(saved, submitted) {
      if (hasEditsSince(submitted))
        reset(getShopFormValues(saved), { keepValues: true, keepDirty: true });
      else clearEdits(saved);
      queryClient.setQueryData(MY_SHOP_KEY, saved);
      showToast(isAwaitingReview(saved) ? 'Saved and sent for verification' : 'Saved');
      await session.updateUser({ ...user, shopId: saved.id });
    },
  });

  const isSubmitted = shop?.verification === 'verified' || shop?.verification === 'pending';
  const footer = (
    <BottomBar
      secondary={
        shop &&
        isDirty && (
          <Button
            label="Undo edits"
            variant="secondary"
            disabled={save.isPending}
            onPress={() => setIsDiscarding(true)}
          />
        )
      }
    >
      <Button
        label={isSubmitted ? 'Save changes' : 'Submit for verification'}
        busy={save.isPending}
        disabled={isOffline || (isSubmitted && !isDirty)}
        onPress={handleSubmit(save.run, showFirstError)}
      />
    </BottomBar>
  );

  return (
    <FormLayout footer={footer}>
      {shop ? (
        <VerificationBanner shop={shop} />
      ) : (
        <Banner
          tone="brand"
          icon="shield-checkmark-outline"
          message="We check every shop. Once yours is approved, customers nearby can find and book you."
        />
      )}
      <AboutFields control={control} />
      <LocationFields control={control} />
      <ScheduleFields control={control} today={dayjs().format('YYYY-MM-DD')} />
      <DiscardDialog
        visible={isDiscarding}
        onConfirm={() => clearEdits(shop)}
        onCancel={() => setIsDiscarding(false)}
      />
    </FormLayout>
  );
}
