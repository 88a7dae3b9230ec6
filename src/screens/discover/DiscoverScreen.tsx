import type { ReactElement } from 'react';
import { OriginPrompt } from '../../components/discover/OriginPrompt';
import { ShopSearch } from '../../components/discover/ShopSearch';
import { Screen } from '../../components/Screen';
import { useFilterStore, useOrigin, useOriginStore } from '../../context/DiscoverContext';
import { useCitySync } from '../../hooks/discover/useCitySync';
import { useOriginTracking } from '../../hooks/discover/useOriginTracking';

export function DiscoverScreen(): ReactElement {
  useOriginTracking();
  useCitySync();
  const origin = useOrigin();
  const isOriginRestored = useOriginStore((state) => state.isRestored);
  const areFiltersRestored = useFilterStore((state) => state.isRestored);

  if (!isOriginRestored || !areFiltersRestored) return <Screen />;
  return <Screen>{origin ? <ShopSearch origin={origin} /> : <OriginPrompt />}</Screen>;
}
