import { useState, type ReactElement } from 'react';
import { useOriginStore } from '../../context/DiscoverContext';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ScreenBody } from '../Screen';
import { SkeletonList } from '../Skeleton';
import { TabHeader } from '../TabHeader';
import { OriginPicker } from './OriginPicker';
import { SHOP_PHOTO_SIZE } from './ShopResultCard';

/** Discover before it has an origin: a skeleton while locating, then the city picker. */
export function OriginPrompt(): ReactElement {
  const hasLocationFailed = useOriginStore((state) => state.locationFailure !== null);
  const [prefersCity, setPrefersCity] = useState(false);

  if (hasLocationFailed || prefersCity) {
    return (
      <>
        <TabHeader title="Choose your city" />
        <ScreenBody keyboardDismissMode="on-drag">
          <Card>
            <AppText variant="small" tone="inkSoft">
              We’ll show the tailors nearest its centre.
            </AppText>
            <OriginPicker />
          </Card>
        </ScreenBody>
      </>
    );
  }
  return (
    <>
      <TabHeader title="Tailors near you" />
      <ScreenBody>
        <Banner
          tone="brand"
          icon="locate"
          message="Finding your location…"
          action={{ label: 'Choose a city', onPress: () => setPrefersCity(true) }}
        />
        <SkeletonList photoSize={SHOP_PHOTO_SIZE} />
      </ScreenBody>
    </>
  );
}
