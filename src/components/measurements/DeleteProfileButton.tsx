import { useState, type ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useIsOffline';
import { PROFILES_KEY } from '../../hooks/useMeasurementProfiles';
import { Button } from '../Button';
import { Dialog } from '../Dialog';

interface DeleteProfileButtonProps {
  profileId: string;
  onDeleted: () => void;
}

export function DeleteProfileButton({
  profileId,
  onDeleted,
}: DeleteProfileButtonProps): ReactElement {
  const { api } = useServices();
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAction(api.measurements.deleteProfile, {
    invalidates: [PROFILES_KEY],
    successMessage: 'Profile deleted',
    onSuccess: onDeleted,
  });

  function confirmDeletion(): void {
    setIsConfirming(false);
    deletion.run(profileId);
  }

  return (
    <>
      <Button
        label="Delete profile"
        icon="trash-outline"
        variant="dangerSecondary"
        busy={deletion.isPending}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming}
        title="Delete this profile?"
        message="Orders that you booked with it keep their own copy."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        destructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
