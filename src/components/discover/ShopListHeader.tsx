import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFilterStore } from '../../context/DiscoverContext';
import { useStyles } from '../../hooks/useStyles';
import type { NearbyShop } from '../../services/search/searchCriteria';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { SegmentedControl } from '../SegmentedControl';
import { Spinner } from '../Spinner';
import { TrendingStrip } from './TrendingStrip';

const SORT_OPTIONS = [
  { value: 'nearest', label: 'Nearest' },
  { value: 'rating', label: 'Top rated' },
] as const;

interface ShopListHeaderProps {
  trendingShops: NearbyShop[];
  /** Cached shops are shown while fresh ones load. */
  isUpdating: boolean;
  onExplainRanking: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  spinner: { marginLeft: spacing.sm },
  sort: { marginLeft: 'auto' },
}));

export function ShopListHeader({
  trendingShops,
  isUpdating,
  onExplainRanking,
}: ShopListHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const filters = useFilterStore((state) => state.filters);
  const updateFilters = useFilterStore((state) => state.updateFilters);
  return (
    <>
      {trendingShops.length > 0 && (
        <TrendingStrip shops={trendingShops} onExplain={onExplainRanking} />
      )}
      <View style={styles.row}>
        <AppText role="heading" variant="section">{`Within ${filters.radiusKm} km`}</AppText>
        {isUpdating && <Spinner aria-label="Updating" style={styles.spinner} />}
        {!isUpdating && filters.sort === 'rating' && (
          <IconButton
            icon="information-circle-outline"
            label="How Top rated works"
            variant="plain"
            tone="inkFaint"
            onPress={onExplainRanking}
          />
        )}
        <SegmentedControl
          label="Sort"
          compact
          options={SORT_OPTIONS}
          value={filters.sort}
          onChange={(sort) => updateFilters({ sort })}
          style={styles.sort}
        />
      </View>
    </>
  );
}
