import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { CITIES, searchCities, type City } from '../../utils/cities';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SectionLabel } from '../SectionLabel';
import { Touchable } from '../Touchable';

const BIG_CITIES = CITIES.filter(({ major }) => major);
const OTHER_CITIES = CITIES.filter(({ major }) => !major);

interface CityListProps {
  searchText: string;
  selectedName?: string;
  onChoose: (city: City) => void;
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  names: { flex: 1 },
}));

/** Every city with the big ones first, or those that match `searchText`. The parent scrolls it. */
export function CityList({ searchText, selectedName, onChoose }: CityListProps): ReactElement {
  const styles = useStyles(createStyles);
  // Deferred, so that the picker opens without waiting for rows that are off screen.
  const otherCities = useDeferredValue(OTHER_CITIES, []);

  function renderCity(city: City): ReactElement {
    return (
      <Touchable
        key={city.name}
        aria-label={`${city.name}, ${city.province}`}
        onPress={() => onChoose(city)}
        style={styles.row}
      >
        <View style={styles.names}>
          <AppText weight="semibold">{city.name}</AppText>
          <AppText variant="caption" tone="inkFaint">
            {city.province}
          </AppText>
        </View>
        {city.nameUr ? <AppText tone="inkSoft">{city.nameUr}</AppText> : null}
        {city.name === selectedName && <Icon name="checkmark-circle" tone="brand" />}
      </Touchable>
    );
  }

  if (searchText.trim() === '') {
    return (
      <>
        <View>
          <SectionLabel>Big cities</SectionLabel>
          {BIG_CITIES.map(renderCity)}
        </View>
        <View>
          <SectionLabel>Other cities</SectionLabel>
          {otherCities.map(renderCity)}
        </View>
      </>
    );
  }

  const matches = searchCities(searchText);
  if (matches.length === 0) {
    return (
      <AppText variant="small" tone="inkSoft">
        No city by that name. Try its English spelling, or the nearest larger town.
      </AppText>
    );
  }
  return <View>{matches.map(renderCity)}</View>;
}
