import { zodResolver } from '@hookform/resolvers/zod';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { CODE_LENGTH, contactSchema, type Contact } from '../../../domain/auth';
import { WelcomeHeader } from '../../components/auth/WelcomeHeader';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { FormLayout } from '../../components/FormLayout';
import { FormTextField } from '../../components/FormTextField';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../context/ServicesContext';
import { useTokenRevocation } from '../../hooks/auth/useTokenRevocation';
import { useAction } from '../../hooks/useAction';
import { useResource } from '../../hooks/useResource';
import type { AuthScreenProps } from '../../navigation/routes';
import { getErrorMessage, hasErrorStatus } from '../../services/api/http';

const signInSchema = z
  .object({ method: z.enum(['email', 'phone']), email: z.string(), phone: z.string() })
  .transform((form): Contact => ({ [form.method]: form[form.method] }))
  .pipe(contactSchema);

const METHOD_OPTIONS = [
  { value: 'email', label: 'E-mail', icon: 'mail-outline' },
  { value: 'phone', label: 'Phone', icon: 'call-outline' },
] as const;

const CONTACT_FIELDS = {
  email: {
    label: 'E-mail address',
    placeholder: 'name@example.com',
    inputMode: 'email',
    autoComplete: 'email',
  },
  phone: {
    label: 'Phone number',
    placeholder: '0300 1234567',
    inputMode: 'tel',
    autoComplete: 'tel',
  },
} as const;

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { api, session } = useServices();
  const wasRejected = useSyncExternalStore(session.onSessionChange, session.wasRejected);
  useTokenRevocation();
  const insets = useSafeAreaInsets();
  const methods = useResource(['auth', 'methods'], () => api.auth.getSignInMethods());
  const [isRateLimited, setIsRateLimited] = useState(false);
  const { control, handleSubmit, setError } = useForm<
    z.input<typeof signInSchema>,
    unknown,
    Contact
  >({
    resolver: zodResolver(signInSchema),
    defaultValues: { method: 'email', email: '', phone: '' },
  });
  const { value: method, onChange: setMethod } = useController({ control, name: 'method' }).field;

  const requestCode = useAction((contact: Contact) => api.auth.requestCode(contact), {
    onSuccess: (_result, contact) => navigation.navigate('VerifyCode', contact),
    onError(error) {
      setError(method, { message: getErrorMessage(error) });
      setIsRateLimited(hasErrorStatus(error, 429));
    },
  });
  const submitForm = handleSubmit((contact) => requestCode.run(contact));

  return (
    <Screen>
      <View style={{ height: insets.top }} />
      <OfflineBanner detail="Connect to sign in." />
      {wasRejected && (
        <Banner
          fullWidth
          icon="time-outline"
          message="Your sign-in has expired. Please sign in again."
        />
      )}
      <FormLayout
        footer={
          <BottomBar note="Free for customers. No hidden charges.">
            <Button label="Send code" busy={requestCode.isPending} onPress={submitForm} />
          </BottomBar>
        }
      >
        <WelcomeHeader />
        <Card>
          <CardHeader title="Sign in or create an account" />
          {methods.data?.phone && (
            <SegmentedControl
              label="Sign in with"
              options={METHOD_OPTIONS}
              value={method}
              onChange={setMethod}
            />
          )}
          <FormTextField
            key={method}
            control={control}
            name={method}
            {...CONTACT_FIELDS[method]}
            hint={`We’ll send you a ${CODE_LENGTH}-digit code.`}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => submitForm()}
          />
          {isRateLimited && (
            <Button
              label="I already have a code"
              variant="secondary"
              compact
              onPress={handleSubmit((contact) => navigation.navigate('VerifyCode', contact))}
            />
          )}
        </Card>
      </FormLayout>
    </Screen>
  );
}
