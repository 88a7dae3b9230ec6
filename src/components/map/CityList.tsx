import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { CITIES, searchCities, type City } from '../../utils/cities';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SectionLabel } from '../SectionLabel';
import { Touchable } from '../Touchable';

const BIG_CITIES = CITIES.filter(({ major }) => major);
const MAX_MATCH_COUNT = 30;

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
  note: { paddingTop: spacing.md },
}));

/** The big cities, or those that match `searchText`. The parent scrolls it. */
export function CityList({ searchText, selectedName, onChoose }: CityListProps): ReactElement {
  const styles = useStyles(createStyles);
  const isSearching = searchText.trim() !== '';
  const matches = isSearching ? searchCities(searchText) : CITIES;
  const shownCities = isSearching ? matches.slice(0, MAX_MATCH_COUNT) : BIG_CITIES;
  const hiddenCount = matches.length - shownCities.length;

  if (matches.length === 0) {
    return (
      <AppText variant="small" tone="inkSoft">
        No city by that name. Try its English spelling, or the nearest larger town.
      </AppText>
    );
  }
  return (
    <View>
      {!isSearching && <SectionLabel>Big cities</SectionLabel>}
      {shownCities.map((city) => (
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
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" tone="inkFaint" style={styles.note}>
          {`Type a name to find ${hiddenCount} more.`}
        </AppText>
      )}
    </View>
  );
}
