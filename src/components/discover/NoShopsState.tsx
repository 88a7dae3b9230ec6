import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getDistanceKm, SEARCH_RADII_KM } from '../../../domain/geo';
import { useFilterStore, useOriginStore } from '../../context/DiscoverContext';
import { useStyles } from '../../hooks/useStyles';
import type { SearchCriteria } from '../../services/search/searchCriteria';
import { countActiveFilters } from '../../store/filterStore';
import { findNearestCity, SUGGESTED_CITIES } from '../../utils/cities';
import { defineStyles } from '../../utils/theme';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { EmptyState } from '../EmptyState';

/** Further than this from every bundled city, a wider radius will not help. */
const SERVICE_AREA_RADIUS_KM = 300;

interface NoShopsStateProps {
  criteria: SearchCriteria;
  onClearSearch: () => void;
  onChangeOrigin: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
}));

export function NoShopsState({
  criteria: { origin, radiusKm, q },
  onClearSearch,
  onChangeOrigin,
}: NoShopsStateProps): ReactElement {
  const styles = useStyles(createStyles);
  const hasFilters = useFilterStore((state) => countActiveFilters(state.filters) > 0);
  const updateFilters = useFilterStore((state) => state.updateFilters);
  const clearFilters = useFilterStore((state) => state.clearFilters);
  const chooseCity = useOriginStore((state) => state.chooseCity);

  const widerRadiusKm = SEARCH_RADII_KM.find((candidate) => candidate > radiusKm);
  const widenAction = widerRadiusKm && {
    label: `Search within ${widerRadiusKm} km`,
    onPress: () => updateFilters({ radiusKm: widerRadiusKm }),
  };
  const cityButton = (
    <Button label="Choose another city" variant="plain" compact onPress={onChangeOrigin} />
  );

  if (q || hasFilters) {
    return (
      <EmptyState
        icon="search-outline"
        title="No shops match"
        hint={`Nothing within ${radiusKm} km fits your ${q ? 'search' : 'filters'}.`}
        action={widenAction}
      >
        {hasFilters && <Button label="Clear filters" variant="secondary" onPress={clearFilters} />}
        {!hasFilters && (
          <Button label="Show all shops" variant="secondary" onPress={onClearSearch} />
        )}
        {cityButton}
      </EmptyState>
    );
  }

  const isOutsideServiceArea = findNearestCity(origin).distanceKm > SERVICE_AREA_RADIUS_KM;
  const otherCities = SUGGESTED_CITIES.filter((city) => getDistanceKm(origin, city) > radiusKm);
  const content = isOutsideServiceArea
    ? {
        title: 'No tailors near you',
        hint: 'Turpai’s tailors are in Pakistan. Pick a city to look around.',
      }
    : {
        title: `No tailors within ${radiusKm} km`,
        hint: widenAction ? 'Look further out, or try another city.' : 'Try another city.',
        action: widenAction,
      };
  return (
    <EmptyState icon="storefront-outline" {...content}>
      <View style={styles.row}>
        {otherCities.map((city) => (
          <Chip
            key={city.name}
            role="button"
            label={city.name}
            selected={isOutsideServiceArea}
            onPress={() => chooseCity(city)}
          />
        ))}
      </View>
      {cityButton}
    </EmptyState>
  );
}
