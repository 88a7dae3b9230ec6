import type { ReactElement } from 'react';
import type { Shop } from '../../../domain/shops';
import { useServices } from '../../context/ServicesContext';
import { showToast } from '../../utils/toast';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, CardHeader } from '../Card';
import { PinMap } from '../map/PinMap';
import { HoursCard } from './HoursCard';

export function ShopDetails({ shop }: { shop: Shop }): ReactElement {
  const { openUrl } = useServices();
  const { description, areaLabel, displayPhone } = shop;

  function dialNumber(phone: string): void {
    openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast('This device can’t make calls.', { type: 'error' }),
    );
  }

  return (
    <>
      {description ? (
        <Card>
          <CardHeader icon="storefront-outline" title="About" />
          <AppText tone="inkSoft">{description}</AppText>
        </Card>
      ) : null}
      <HoursCard shop={shop} />
      <Card>
        <CardHeader icon="location-outline" title="Where to find it" />
        <PinMap position={shop} />
        <AppText tone="inkSoft" selectable>
          {areaLabel}
        </AppText>
        {displayPhone ? (
          <Button
            label={`Call ${displayPhone}`}
            icon="call-outline"
            variant="secondary"
            compact
            onPress={() => dialNumber(displayPhone)}
          />
        ) : null}
      </Card>
    </>
  );
}
