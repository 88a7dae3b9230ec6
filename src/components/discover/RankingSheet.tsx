import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  NEUTRAL_STARS,
  RATING_PRIOR,
  TRENDING_MIN_REVIEW_COUNT,
  TRENDING_WINDOW_DAYS,
} from '../../../domain/ranking';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Sheet } from '../Sheet';

const EXPLANATIONS = [
  {
    icon: 'flame',
    tone: 'clay',
    title: 'Trending',
    text: `Who has done well in the last ${TRENDING_WINDOW_DAYS} days. Each delivered order and each review above ${NEUTRAL_STARS} stars lifts a shop, and each review below that lowers it. A shop needs at least ${TRENDING_MIN_REVIEW_COUNT} reviews to appear.`,
  },
  {
    icon: 'star',
    tone: 'caution',
    title: 'Top rated',
    text: `Who has done well over time. Every shop is ranked as if it began with ${RATING_PRIOR.reviewCount} reviews of ${RATING_PRIOR.stars} stars, so forty reviews averaging 4.7 beat a single 5. Cards show the plain average, and new shops come last.`,
  },
  {
    icon: 'shield-checkmark',
    tone: 'good',
    title: 'Real orders only',
    text: 'Only a customer whose order was delivered can write a review. No shop can pay to rank higher.',
  },
] as const;

interface RankingSheetProps {
  visible: boolean;
  onClose: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
}));

export function RankingSheet(sheetProps: RankingSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Sheet title="How shops are ranked" {...sheetProps}>
      {EXPLANATIONS.map(({ icon, tone, title, text }) => (
        <View key={title} style={styles.row}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.text}>
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            <AppText variant="small" tone="inkSoft">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Sheet>
  );
}
