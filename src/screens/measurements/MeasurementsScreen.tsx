import type { ReactElement } from 'react';
import { looksLikeInches } from '../../../domain/measurements';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, CardHeader } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { MeasurementGrid } from '../../components/measurements/MeasurementGrid';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useMeasurementProfiles } from '../../hooks/measurements/useMeasurementProfiles';
import type { TabScreenProps } from '../../navigation/routes';
import { formatDay } from '../../utils/formatDate';

export function MeasurementsScreen({ navigation }: TabScreenProps<'Measurements'>): ReactElement {
  const resource = useMeasurementProfiles();
  const hasProfiles = Boolean(resource.data?.length);
  const addProfile = (): void => navigation.navigate('MeasurementEditor');
  return (
    <Screen>
      <TabHeader
        title="Measurements"
        right={
          hasProfiles && (
            <Button
              label="New"
              aria-label="New profile"
              icon="add"
              variant="secondary"
              compact
              onPress={addProfile}
            />
          )
        }
      />
      <OfflineBanner />
      <ResourceView resource={resource}>
        {(profiles) => (
          <ScreenBody loadState={resource}>
            {profiles.map((profile) => (
              <Card
                key={profile.id}
                accessibilityHint="Edits this profile"
                onPress={() => navigation.navigate('MeasurementEditor', { profileId: profile.id })}
              >
                <CardHeader
                  title={profile.label}
                  icon="body-outline"
                  detail={formatDay(profile.updatedAt)}
                  right={<Icon name="chevron-forward" size={18} tone="inkFaint" />}
                />
                <MeasurementGrid profile={profile} />
                {looksLikeInches(profile.unit, profile) && (
                  <Banner message="These look like inches. Tap to check the unit." />
                )}
              </Card>
            ))}
            {!hasProfiles && (
              <EmptyState
                icon="body-outline"
                title="No measurements yet"
                hint="Save them once for you and your family, then share them with any tailor."
                action={{ label: 'Add your first profile', onPress: addProfile }}
              />
            )}
          </ScreenBody>
        )}
      </ResourceView>
    </Screen>
  );
}
