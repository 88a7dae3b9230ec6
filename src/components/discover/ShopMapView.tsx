import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOrigin } from '../../context/DiscoverContext';
import { useMapShops } from '../../hooks/discover/useShopSearch';
import type { SearchCriteria } from '../../services/search/searchCriteria';
import { formatCount } from '../../utils/formatNumber';
import { ErrorState } from '../ErrorState';
import { MapFrame } from '../map/MapFrame';
import { ScreenBody } from '../Screen';
import { ShopMap } from './ShopMap';
import { StaleShopsBanner } from './StaleShopsBanner';

interface ShopMapViewProps {
  criteria: SearchCriteria;
  empty: ReactNode;
}

const styles = StyleSheet.create({ map: { flex: 1 } });

export function ShopMapView({ criteria, empty }: ShopMapViewProps): ReactElement {
  const { shops, hasMore, isCached, fetchedAt, isLoading, error, refresh } = useMapShops(criteria);
  const isExploringMap = useOrigin()?.source === 'map';
  const ring = { center: criteria.origin, radiusKm: criteria.radiusKm };
  const summary = hasMore
    ? `Nearest ${shops.length} shown`
    : formatCount(shops.length, isCached ? 'saved shop' : 'shop');

  function renderBody(): ReactElement {
    const isEmpty = shops.length === 0 && !isLoading;
    if (isEmpty && error) {
      return (
        <ScreenBody>
          <ErrorState error={error} onRetry={refresh} />
        </ScreenBody>
      );
    }
    if (isEmpty && !hasMore && !isExploringMap) return <ScreenBody>{empty}</ScreenBody>;
    return (
      <MapFrame role="group" aria-label="Map of shops" style={styles.map}>
        {(size) => (
          <ShopMap
            shops={shops}
            hasMore={hasMore}
            summary={summary}
            ring={ring}
            size={size}
            isLoading={isLoading}
          />
        )}
      </MapFrame>
    );
  }

  return (
    <>
      <StaleShopsBanner fetchedAt={fetchedAt} hasFailed={error !== null} onRetry={refresh} />
      {renderBody()}
    </>
  );
}
