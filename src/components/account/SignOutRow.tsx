import { useState, type ReactElement } from 'react';
import { useUnsentCount } from '../../hooks/chat/useChat';
import { useSignOut } from '../../hooks/useSignOut';
import { Dialog } from '../Dialog';
import { SettingsRow } from '../SettingsRow';

export function SignOutRow(): ReactElement {
  const signOut = useSignOut();
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        label="Sign out"
        onPress={unsentCount > 0 ? () => setIsConfirming(true) : signOut.run}
      />
      <Dialog
        visible={isConfirming}
        title="Sign out with unsent messages?"
        message="Messages that are still waiting to be sent will be deleted from this phone."
        confirmLabel="Delete and sign out"
        cancelLabel="Stay signed in"
        destructive
        onConfirm={signOut.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
