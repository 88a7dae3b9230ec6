import { useState, type ReactElement } from 'react';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_SECONDS,
  codeSchema,
} from '../../../domain/auth';
import { AppText, TextSpan } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { FormLayout } from '../../components/FormLayout';
import { IconTile } from '../../components/IconTile';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useServices } from '../../context/ServicesContext';
import { useCountdown } from '../../hooks/auth/useCountdown';
import { useAction } from '../../hooks/useAction';
import type { AuthScreenProps } from '../../navigation/routes';
import { getErrorMessage } from '../../services/api/http';
import { formatContact } from '../../utils/formatContact';

export function VerifyCodeScreen({ route }: AuthScreenProps<'VerifyCode'>): ReactElement {
  const contact = route.params;
  const { api, session } = useServices();
  const { secondsLeft, restartCountdown } = useCountdown(CODE_RESEND_SECONDS);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const verifyCode = useAction((code: string) => api.auth.verifyCode({ ...contact, code }), {
    onSuccess: (result) => session.startSession(result),
    onError: (error) => setErrorMessage(getErrorMessage(error)),
  });
  const resendCode = useAction(() => api.auth.requestCode(contact), {
    successMessage: 'New code sent',
    onSuccess() {
      restartCountdown();
      changeText('');
    },
  });

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
    const code = codeSchema.safeParse(newText);
    if (code.success) verifyCode.run(code.data);
  }

  function submitCode(): void {
    const code = codeSchema.safeParse(text);
    if (code.success) verifyCode.run(code.data);
    else setErrorMessage(code.error.issues[0]?.message);
  }

  return (
    <Screen>
      <DetailHeader title="Enter your code" />
      <OfflineBanner detail="Connect to sign in." />
      <FormLayout
        footer={
          <BottomBar>
            <Button label="Sign in" busy={verifyCode.isPending} onPress={submitCode} />
          </BottomBar>
        }
      >
        <Card>
          <IconTile icon={contact.email ? 'mail-unread-outline' : 'chatbox-outline'} size={48} />
          <AppText tone="inkSoft">
            We sent a {CODE_LENGTH}-digit code to{' '}
            <TextSpan tone="ink" weight="semibold">
              {formatContact(contact)}
            </TextSpan>
          </AppText>
          <TextField
            label="Code"
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitCode}
            error={errorMessage}
            hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        </Card>
        {secondsLeft > 0 ? (
          <AppText variant="small" tone="inkFaint" align="center">
            You can ask for a new code in {secondsLeft} s
          </AppText>
        ) : (
          <Button
            label="Send a new code"
            variant="plain"
            busy={resendCode.isPending}
            onPress={resendCode.run}
          />
        )}
      </FormLayout>
    </Screen>
  );
}
