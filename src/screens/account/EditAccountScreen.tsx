import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '../../../domain/limits';
import { displayNameSchema, type UserUpdate } from '../../../domain/users';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { FormLayout } from '../../components/FormLayout';
import { FormTextField } from '../../components/FormTextField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PhotoField } from '../../components/photos/PhotoField';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { StackScreenProps } from '../../navigation/routes';
import { getLocalUris, toDraftPhotos, uploadedPathsSchema } from '../../utils/draftPhoto';

const accountFormSchema = z
  .object({ displayName: displayNameSchema, photos: uploadedPathsSchema })
  .transform(({ displayName, photos }) => ({ displayName, photoUrl: photos[0] ?? null }));

export function EditAccountScreen({ navigation }: StackScreenProps<'EditAccount'>): ReactElement {
  const { api, session, photos } = useServices();
  const { displayName, photoUrl } = useCurrentUser();
  const isOffline = useIsOffline();
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: { displayName, photos: toDraftPhotos(photoUrl ? [photoUrl] : []) },
  });
  const { discardDialog, allowLeave } = useLeaveGuard(formState.isDirty);

  const saveAccount = useAction((update: UserUpdate) => api.users.updateUser(update), {
    successMessage: 'Account updated',
    async onSuccess(user) {
      await session.updateUser(user);
      getLocalUris(getValues('photos')).forEach((localUri) => void photos.deletePhoto(localUri));
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <Screen>
      <DetailHeader title="Name and photo" />
      <OfflineBanner detail="Connect to save your changes." />
      <FormLayout
        footer={
          <BottomBar>
            <Button
              label="Save"
              busy={saveAccount.isPending}
              disabled={isOffline}
              onPress={handleSubmit((update) => saveAccount.run(update))}
            />
          </BottomBar>
        }
      >
        <Card>
          <FormTextField
            control={control}
            name="displayName"
            label="Your name"
            maxLength={LIMITS.displayNameLength}
            autoComplete="name"
            autoCapitalize="words"
          />
          <Controller
            control={control}
            name="photos"
            render={({ field, fieldState }) => (
              <PhotoField
                label="Photo"
                maxCount={1}
                value={field.value}
                onChange={field.onChange}
                error={fieldState.error?.message}
              />
            )}
          />
        </Card>
      </FormLayout>
      {discardDialog}
    </Screen>
  );
}
