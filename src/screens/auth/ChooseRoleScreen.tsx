import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { roleChoiceSchema, type RoleChoice } from '../../../domain/users';
import { RoleCard } from '../../components/auth/RoleCard';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { Field } from '../../components/Field';
import { FormLayout } from '../../components/FormLayout';
import { FormTextField } from '../../components/FormTextField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useSignOut } from '../../hooks/useSignOut';
import { useUserRefresh } from '../../hooks/useUserRefresh';

const ROLE_OPTIONS = [
  {
    role: 'customer',
    title: 'Customer',
    hint: 'Find a tailor, book and follow my orders',
    icon: 'shirt-outline',
  },
  {
    role: 'shop',
    title: 'Shop owner',
    hint: 'Take orders for my tailoring shop or boutique',
    icon: 'storefront-outline',
  },
] as const;

export function ChooseRoleScreen(): ReactElement {
  const { api, session } = useServices();
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(roleChoiceSchema),
    defaultValues: { displayName: '' },
  });

  // The role is already set if an earlier response was lost, or another device chose it.
  useUserRefresh();
  const chooseRole = useAction((choice: RoleChoice) => api.users.chooseRole(choice), {
    invalidates: [['users']],
    onSuccess: (user) => session.updateUser(user),
  });

  return (
    <Screen>
      <DetailHeader title="Welcome to Turpai" onBack={signOut.run} />
      <OfflineBanner detail="Connect to finish signing up." />
      <FormLayout
        footer={
          <BottomBar>
            <Button
              label="Continue"
              busy={chooseRole.isPending}
              onPress={handleSubmit((choice) => chooseRole.run(choice))}
            />
          </BottomBar>
        }
      >
        <Controller
          control={control}
          name="role"
          render={({ field, fieldState }) => (
            <Field
              label="I am a"
              hint="This can’t be changed later."
              error={fieldState.error?.message}
            >
              {ROLE_OPTIONS.map(({ role, ...cardProps }) => (
                <RoleCard
                  key={role}
                  {...cardProps}
                  isSelected={field.value === role}
                  onPress={() => field.onChange(role)}
                />
              ))}
            </Field>
          )}
        />
        <Card>
          <FormTextField
            control={control}
            name="displayName"
            label="Your name"
            hint="Others see this name, never your e-mail or phone."
            autoComplete="name"
            autoCapitalize="words"
          />
        </Card>
      </FormLayout>
    </Screen>
  );
}
