import { useState, type ReactElement } from 'react';
import { DeletionSummary } from '../../components/account/DeletionSummary';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { DetailHeader } from '../../components/DetailHeader';
import { Dialog } from '../../components/Dialog';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, ScreenBody } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../services/api/http';
import { clearAccount } from '../../services/session/clearAccount';

export function DeleteAccountScreen(): ReactElement {
  const services = useServices();
  const user = useCurrentUser();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const deleteAccount = useAction(() => services.api.users.deleteAccount(), {
    successMessage: 'Your account was deleted',
    onSuccess: () => clearAccount(services, user.id),
    onError(error) {
      setIsConfirming(false);
      setErrorMessage(getErrorMessage(error));
    },
  });

  return (
    <Screen>
      <DetailHeader title="Delete account" />
      <OfflineBanner detail="Connect to delete your account." />
      {errorMessage !== null && (
        <Banner fullWidth tone="critical" icon="alert-circle-outline" message={errorMessage} />
      )}
      <ScreenBody>{user.role && <DeletionSummary role={user.role} />}</ScreenBody>
      <BottomBar>
        <Button
          label="Delete my account"
          variant="danger"
          disabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </BottomBar>
      <Dialog
        visible={isConfirming}
        title="Delete your account?"
        message="This can’t be undone."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        destructive
        busy={deleteAccount.isPending}
        onConfirm={deleteAccount.run}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
