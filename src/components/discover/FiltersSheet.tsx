import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SEARCH_RADII_KM } from '../../../domain/geo';
import { CATEGORIES } from '../../../domain/shops';
import { useFilterStore } from '../../context/DiscoverContext';
import { useStyles } from '../../hooks/useStyles';
import { CATEGORY_SHORT_LABELS } from '../../utils/labels';
import { defineStyles } from '../../utils/theme';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { Field } from '../Field';
import { SegmentedControl } from '../SegmentedControl';
import { SwitchRow } from '../SettingsRow';
import { Sheet } from '../Sheet';

const RADIUS_OPTIONS = SEARCH_RADII_KM.map((value) => ({ value, label: `${value} km` }));
const CATEGORY_OPTIONS = [
  { value: null, label: 'All' },
  ...CATEGORIES.map((value) => ({ value, label: CATEGORY_SHORT_LABELS[value] })),
];

interface FiltersSheetProps {
  visible: boolean;
  onClose: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  switches: { gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
}));

/** Each change applies at once, so closing the sheet loses nothing. */
export function FiltersSheet({ visible, onClose }: FiltersSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const filters = useFilterStore((state) => state.filters);
  const updateFilters = useFilterStore((state) => state.updateFilters);
  const clearFilters = useFilterStore((state) => state.clearFilters);
  return (
    <Sheet visible={visible} title="Filters" onClose={onClose}>
      <Field label="Distance">
        <SegmentedControl
          label="Distance"
          options={RADIUS_OPTIONS}
          value={filters.radiusKm}
          onChange={(radiusKm) => updateFilters({ radiusKm })}
        />
      </Field>
      <Field label="Speciality">
        <ChipGroup
          label="Speciality"
          options={CATEGORY_OPTIONS}
          value={filters.category}
          onChange={(category) => updateFilters({ category })}
        />
      </Field>
      <View style={styles.switches}>
        <SwitchRow
          icon="time-outline"
          label="Open now"
          value={filters.isOpenNow}
          onChange={(isOpenNow) => updateFilters({ isOpenNow })}
        />
        <SwitchRow
          icon="cut-outline"
          label="Taking orders"
          hint="Hides fully booked shops."
          value={filters.isTakingOrders}
          onChange={(isTakingOrders) => updateFilters({ isTakingOrders })}
        />
        <SwitchRow
          icon="checkmark-circle-outline"
          tone="good"
          label="Verified only"
          hint="Every listed shop has been checked."
          value={filters.isVerifiedOnly}
          onChange={(isVerifiedOnly) => updateFilters({ isVerifiedOnly })}
        />
      </View>
      <View style={styles.buttons}>
        <Button label="Clear" variant="secondary" onPress={clearFilters} />
        <Button label="Show shops" onPress={onClose} style={styles.mainButton} />
      </View>
    </Sheet>
  );
}
