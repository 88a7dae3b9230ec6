import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { MeasurementProfile } from '../../../domain/measurements';
import { useMeasurementProfiles } from '../../hooks/measurements/useMeasurementProfiles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Banner } from '../Banner';
import { Chip } from '../Chip';
import { ChipGroup, type Option } from '../ChipGroup';
import { Skeleton, SkeletonGroup } from '../Skeleton';

interface ProfilePickerProps {
  profileId: string | null;
  onChange: (profileId: string | null) => void;
}

/** Selects a saved profile, or one that the user creates through its New chip. */
export function ProfilePicker({ profileId, onChange }: ProfilePickerProps): ReactElement {
  const navigation = useAppNavigation();
  const { data: profiles, error, refresh } = useMeasurementProfiles();
  const idsBeforeCreation = useRef<string[] | null>(null);

  const reconcileSelection = useEffectEvent((latestProfiles: MeasurementProfile[]) => {
    const ids = latestProfiles.map(({ id }) => id);
    const previousIds = idsBeforeCreation.current ?? ids;
    const createdId = ids.find((id) => !previousIds.includes(id));
    if (createdId) {
      idsBeforeCreation.current = null;
      onChange(createdId);
    } else if (profileId && !ids.includes(profileId)) {
      // A draft or a past order can name a profile that has since been deleted.
      onChange(null);
    }
  });
  useEffect(() => {
    if (profiles) reconcileSelection(profiles);
  }, [profiles, profileId]);

  if (!profiles) {
    return error ? (
      <Banner
        message="Your measurements didn’t load."
        action={{ label: 'Reload', onPress: refresh }}
      />
    ) : (
      <SkeletonGroup>
        <Skeleton width="70%" height={36} radius="pill" />
      </SkeletonGroup>
    );
  }

  const options: Option<string | null>[] = [
    ...profiles.map(({ id, label }) => ({ value: id, label })),
    { value: null, label: 'None' },
  ];
  const openEditor = (): void => {
    idsBeforeCreation.current = profiles.map(({ id }) => id);
    navigation.navigate('MeasurementEditor');
  };
  return (
    <ChipGroup label="Measurement profile" options={options} value={profileId} onChange={onChange}>
      <Chip label="New" aria-label="New profile" icon="add" onPress={openEditor} />
    </ChipGroup>
  );
}
