import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFilterStore } from '../../context/DiscoverContext';
import { useStyles } from '../../hooks/useStyles';
import { countActiveFilters } from '../../store/filterStore';
import type { Origin } from '../../store/originStore';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { SearchField } from '../SearchField';
import { SegmentedControl } from '../SegmentedControl';
import { TabHeader } from '../TabHeader';
import { Touchable } from '../Touchable';
import { FiltersSheet } from './FiltersSheet';
import { QuickFilters } from './QuickFilters';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
] as const;
const ORIGIN_LABELS = { device: 'Your location', map: 'Map point' };

interface DiscoverHeaderProps {
  origin: Origin;
  onChangeOrigin: () => void;
  searchText: string;
  onSearchTextChange: (text: string) => void;
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  origin: { minHeight: sizes.touchTarget },
  originName: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs / 2 },
  shrink: { flexShrink: 1 },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
}));

export function DiscoverHeader({
  origin,
  onChangeOrigin,
  searchText,
  onSearchTextChange,
}: DiscoverHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const filters = useFilterStore((state) => state.filters);
  const updateFilters = useFilterStore((state) => state.updateFilters);
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const originName = origin.source === 'city' ? origin.cityName : ORIGIN_LABELS[origin.source];
  const filterCount = countActiveFilters(filters);

  const originButton = (
    <Touchable
      aria-label={`Tailors near ${originName}. Change`}
      onPress={onChangeOrigin}
      style={styles.origin}
    >
      <AppText variant="caption" tone="inkFaint">
        Tailors near
      </AppText>
      <View style={styles.originName}>
        <Icon name="location" size={18} tone="clay" />
        <AppText variant="title" numberOfLines={1} style={styles.shrink}>
          {originName}
        </AppText>
        <Icon name="chevron-down" size={16} tone="inkSoft" />
      </View>
    </Touchable>
  );

  return (
    <>
      <TabHeader
        title={originButton}
        right={
          <SegmentedControl
            label="View"
            compact
            options={VIEW_OPTIONS}
            value={filters.view}
            onChange={(view) => updateFilters({ view })}
          />
        }
      >
        <View style={styles.searchRow}>
          <SearchField
            placeholder="Shop name or area"
            value={searchText}
            onChangeText={onSearchTextChange}
            style={styles.searchField}
          />
          <IconButton
            icon="options-outline"
            label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
            variant="outlined"
            badgeCount={filterCount}
            onPress={() => setAreFiltersOpen(true)}
          />
        </View>
        <QuickFilters onOpenFilters={() => setAreFiltersOpen(true)} />
      </TabHeader>
      <FiltersSheet visible={areFiltersOpen} onClose={() => setAreFiltersOpen(false)} />
    </>
  );
}
