import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { LocationFailure } from '../../services/location/locationService';
import { Banner } from '../Banner';

export function LocationFailureBanner({ failure }: { failure: LocationFailure }): ReactElement {
  const { openSettings } = useServices();
  return failure === 'denied' ? (
    <Banner
      message="Turpai isn’t allowed to use your location."
      action={{ label: 'Open settings', onPress: openSettings }}
    />
  ) : (
    <Banner message="We couldn’t find your location. Check that it’s switched on." />
  );
}
