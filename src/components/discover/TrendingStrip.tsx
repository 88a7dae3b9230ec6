import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { TRENDING_WINDOW_DAYS } from '../../../domain/ranking';
import { useStyles } from '../../hooks/useStyles';
import type { NearbyShop } from '../../services/search/searchCriteria';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TrendingCard } from './TrendingCard';

interface TrendingStripProps {
  shops: NearbyShop[];
  onExplain: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { gap: 0, padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
  period: { flex: 1 },
  shops: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));

export function TrendingStrip({ shops, onExplain }: TrendingStripProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name="flame" size={18} tone="clay" />
        <AppText role="heading" variant="section">
          Trending
        </AppText>
        <AppText
          variant="caption"
          tone="inkFaint"
          style={styles.period}
        >{`last ${TRENDING_WINDOW_DAYS} days`}</AppText>
        <IconButton
          icon="information-circle-outline"
          label="How Trending works"
          variant="plain"
          tone="inkFaint"
          onPress={onExplain}
        />
      </View>
      <ScrollView
        role="group"
        aria-label="Trending shops"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.shops}
      >
        {shops.map((shop, index) => (
          <TrendingCard key={shop.id} shop={shop} rank={index + 1} />
        ))}
      </ScrollView>
    </Card>
  );
}
