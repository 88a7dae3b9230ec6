import { useMemo, useState, type ReactElement } from 'react';
import { useFilterStore } from '../../context/DiscoverContext';
import { useOpenNowRefetch } from '../../hooks/discover/useOpenNowRefetch';
import { useSearchText } from '../../hooks/useSearchText';
import type { SearchCriteria } from '../../services/search/searchCriteria';
import type { Origin } from '../../store/originStore';
import { Sheet } from '../Sheet';
import { DiscoverHeader } from './DiscoverHeader';
import { NoShopsState } from './NoShopsState';
import { OriginPicker } from './OriginPicker';
import { ShopListView } from './ShopListView';
import { ShopMapView } from './ShopMapView';

export function ShopSearch({ origin }: { origin: Origin }): ReactElement {
  const { radiusKm, category, isOpenNow, isTakingOrders, isVerifiedOnly, view } = useFilterStore(
    (state) => state.filters,
  );
  const [isChoosingOrigin, setIsChoosingOrigin] = useState(false);
  const { searchText, setSearchText, query } = useSearchText();
  useOpenNowRefetch(isOpenNow);

  const criteria = useMemo(
    (): SearchCriteria => ({
      origin: origin.position,
      radiusKm,
      category,
      q: query,
      openNow: isOpenNow,
      takingOrders: isTakingOrders,
      verifiedOnly: isVerifiedOnly,
    }),
    [origin.position, radiusKm, category, query, isOpenNow, isTakingOrders, isVerifiedOnly],
  );

  const ResultsView = view === 'map' ? ShopMapView : ShopListView;
  const openOriginPicker = (): void => setIsChoosingOrigin(true);
  const closeOriginPicker = (): void => setIsChoosingOrigin(false);

  return (
    <>
      <DiscoverHeader
        origin={origin}
        onChangeOrigin={openOriginPicker}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      <ResultsView
        criteria={criteria}
        empty={
          <NoShopsState
            criteria={criteria}
            onClearSearch={() => setSearchText('')}
            onChangeOrigin={openOriginPicker}
          />
        }
      />
      <Sheet
        visible={isChoosingOrigin}
        title="Where should we look?"
        fullHeight
        onClose={closeOriginPicker}
      >
        <OriginPicker onChosen={closeOriginPicker} />
      </Sheet>
    </>
  );
}
