import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { PROFILES_KEY } from '../../hooks/measurements/useMeasurementProfiles';
import { useAction } from '../../hooks/useAction';
import { DeleteButton } from '../DeleteButton';

interface DeleteProfileButtonProps {
  profileId: string;
  onDeleted: () => void;
}

export function DeleteProfileButton({
  profileId,
  onDeleted,
}: DeleteProfileButtonProps): ReactElement {
  const { api } = useServices();
  const deletion = useAction(() => api.measurements.deleteProfile(profileId), {
    invalidates: [PROFILES_KEY],
    successMessage: 'Profile deleted',
    onSuccess: onDeleted,
  });
  return (
    <DeleteButton
      label="Delete profile"
      question="Delete this profile?"
      consequence="Orders that you booked with it keep their own copy."
      action={deletion}
    />
  );
}
