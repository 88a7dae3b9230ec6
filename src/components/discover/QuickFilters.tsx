import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { CATEGORIES } from '../../../domain/shops';
import { useFilterStore } from '../../context/DiscoverContext';
import { useStyles } from '../../hooks/useStyles';
import { CATEGORY_SHORT_LABELS } from '../../utils/labels';
import { defineStyles } from '../../utils/theme';
import { Chip } from '../Chip';

const createStyles = defineStyles(({ spacing }) => ({
  row: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));

export function QuickFilters({ onOpenFilters }: { onOpenFilters: () => void }): ReactElement {
  const styles = useStyles(createStyles);
  const { radiusKm, category, isOpenNow, isTakingOrders } = useFilterStore(
    (state) => state.filters,
  );
  const updateFilters = useFilterStore((state) => state.updateFilters);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="button"
        label={`${radiusKm} km`}
        aria-label={`Distance: ${radiusKm} km`}
        trailingIcon="chevron-down"
        selected
        onPress={onOpenFilters}
      />
      <Chip
        label="Open now"
        selected={isOpenNow}
        onPress={() => updateFilters({ isOpenNow: !isOpenNow })}
      />
      {CATEGORIES.map((value) => (
        <Chip
          key={value}
          label={CATEGORY_SHORT_LABELS[value]}
          selected={value === category}
          onPress={() => updateFilters({ category: value === category ? null : value })}
        />
      ))}
      <Chip
        label="Taking orders"
        selected={isTakingOrders}
        onPress={() => updateFilters({ isTakingOrders: !isTakingOrders })}
      />
    </ScrollView>
  );
}
