import type { ReactElement } from 'react';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { MeasurementForm } from '../../components/measurements/MeasurementForm';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { useMeasurementProfiles } from '../../hooks/measurements/useMeasurementProfiles';
import type { StackScreenProps } from '../../navigation/routes';

function SavedProfileForm({ profileId }: { profileId: string }): ReactElement {
  return (
    <ResourceView resource={useMeasurementProfiles()}>
      {(profiles) => {
        const profile = profiles.find(({ id }) => id === profileId);
        return profile ? (
          <MeasurementForm profile={profile} />
        ) : (
          <EmptyState
            icon="body-outline"
            title="This profile was deleted"
            hint="Go back to see your other profiles."
          />
        );
      }}
    </ResourceView>
  );
}

export function MeasurementEditorScreen({
  route,
}: StackScreenProps<'MeasurementEditor'>): ReactElement {
  const profileId = route.params?.profileId;
  return (
    <Screen>
      <DetailHeader title={profileId ? 'Edit measurements' : 'New measurements'} />
      <OfflineBanner detail="You can save when you’re back." />
      {profileId ? <SavedProfileForm profileId={profileId} /> : <MeasurementForm />}
    </Screen>
  );
}
