import { useState, type ReactElement } from 'react';
import { Banner } from '../../src/components/Banner';
import { Card, CardHeader } from '../../src/components/Card';
import { SettingsRow } from '../../src/components/SettingsRow';
import { useAction } from '../../src/hooks/useAction';
import { TEST_LOGINS } from '../testLogins';
import { signInThroughMailbox } from './mailboxClient';
import type { DevUrls } from './panelData';

const ROLE_ROWS = [
  { role: 'customer', icon: 'shirt-outline' },
  { role: 'shop', icon: 'storefront-outline' },
  { role: 'verifier', icon: 'shield-checkmark-outline' },
] as const;

interface TestLoginListProps {
  urls: DevUrls;
  onSignedIn: () => void;
}

export function TestLoginList({ urls, onSignedIn }: TestLoginListProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const signIn = useAction((email: string) => signInThroughMailbox(urls, email), {
    onSuccess() {
      setErrorMessage(null);
      onSignedIn();
    },
    onError: (error) => setErrorMessage(`${error.message}. Is npm run dev still running?`),
  });
  return (
    <Card>
      <CardHeader icon="key-outline" title="Test logins" />
      {ROLE_ROWS.map(({ role, icon }) => (
        <SettingsRow
          key={role}
          icon={icon}
          label={`Sign in as ${role}`}
          hint={`${TEST_LOGINS[role].email}\n${TEST_LOGINS[role].description}`}
          onPress={() => signIn.run(TEST_LOGINS[role].email)}
        />
      ))}
      {errorMessage !== null && <Banner tone="critical" message={errorMessage} />}
    </Card>
  );
}
