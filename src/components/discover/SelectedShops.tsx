import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import type { NearbyShop } from '../../services/search/searchCriteria';
import { defineStyles } from '../../utils/theme';
import { ShopResultCard } from './ShopResultCard';

interface SelectedShopsProps {
  shops: NearbyShop[];
  mapWidth: number;
}

const createStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  list: { position: 'absolute', right: 0, bottom: -spacing.sm, left: 0 },
  cards: { alignItems: 'flex-end', gap: spacing.sm, padding: spacing.gutter },
  card: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    boxShadow: shadows.floating,
  },
}));

/** The card of a tapped pin. Shops in one building share a pin, and their cards scroll sideways. */
export function SelectedShops({ shops, mapWidth }: SelectedShopsProps): ReactElement {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const nextCardPeek = shops.length > 1 ? spacing.xl : 0;
  const width = mapWidth - 2 * spacing.gutter - nextCardPeek;
  return (
    <FlatList
      horizontal
      data={shops}
      renderItem={({ item }) => (
        <View style={[styles.card, { width }]}>
          <ShopResultCard shop={item} />
        </View>
      )}
      snapToInterval={width + spacing.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.cards}
    />
  );
}
