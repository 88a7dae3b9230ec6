import { useMemo, useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { searchTextSchema } from '../../../domain/searchText';
import { useFilterStore } from '../../context/DiscoverContext';
import type { SearchCriteria } from '../../services/search/searchCriteria';
import type { Origin } from '../../store/originStore';
import { Sheet } from '../Sheet';
import { DiscoverHeader } from './DiscoverHeader';
import { NoShopsState } from './NoShopsState';
import { OriginPicker } from './OriginPicker';
import { ShopListView } from './ShopListView';
import { ShopMapView } from './ShopMapView';

const SEARCH_DEBOUNCE_MS = 300;

export function ShopSearch({ origin }: { origin: Origin }): ReactElement {
  const { radiusKm, category, isOpenNow, isTakingOrders, isVerifiedOnly, view } = useFilterStore(
    (state) => state.filters,
  );
  const [isChoosingOrigin, setIsChoosingOrigin] = useState(false);
  const [searchText, setSearchText] = useState('');
  const parsedSearch = searchTextSchema.safeParse(searchText);
  const [q] = useDebounce(parsedSearch.data || undefined, SEARCH_DEBOUNCE_MS);

  const criteria = useMemo(
    (): SearchCriteria => ({
      origin: origin.position,
      radiusKm,
      category,
      q,
      openNow: isOpenNow,
      takingOrders: isTakingOrders,
      verifiedOnly: isVerifiedOnly,
    }),
    [origin.position, radiusKm, category, q, isOpenNow, isTakingOrders, isVerifiedOnly],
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
        searchError={parsedSearch.error?.issues[0]?.message}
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
