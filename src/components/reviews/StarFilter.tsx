import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STAR_VALUES } from '../../../domain/reviews';
import type { Shop, Stars } from '../../../domain/shops';
import { useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/formatNumber';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card, CardHeader } from '../Card';
import { Icon } from '../Icon';
import { ProportionBar } from '../ProportionBar';
import { Touchable } from '../Touchable';

const FILTER_VALUES = [undefined, ...[...STAR_VALUES].reverse()];

interface StarFilterProps {
  shop: Shop;
  /** Undefined selects all reviews. */
  value: Stars | undefined;
  onChange: (stars: Stars | undefined) => void;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  heading: { gap: spacing.xs },
  options: { flexDirection: 'row', marginHorizontal: -spacing.xs, marginBottom: -spacing.xs },
  option: {
    flex: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.page },
  label: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
}));

export function StarFilter({ shop, value, onChange }: StarFilterProps): ReactElement {
  const styles = useStyles(createStyles);

  function renderOption(stars: Stars | undefined): ReactElement {
    const count = stars ? shop.starCounts[stars] : shop.ratingCount;
    const name = stars ? formatCount(stars, 'star') : 'All';
    return (
      <Touchable
        key={name}
        role="radio"
        aria-label={`${name}, ${formatCount(count, 'review')}`}
        aria-checked={stars === value}
        onPress={() => onChange(stars)}
        style={[styles.option, stars === value && styles.selected]}
      >
        <View style={styles.label}>
          <AppText variant="small" weight="semibold">
            {stars ?? name}
          </AppText>
          {stars && <Icon name="star" size={12} tone="star" />}
        </View>
        <ProportionBar count={count} total={shop.ratingCount} tone={stars ? 'star' : 'brand'} />
        <AppText
          variant="footnote"
          tone="inkFaint"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {count}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Card>
      <View style={styles.heading}>
        <CardHeader icon="star-outline" title="Reviews" detail="Newest first" />
        <AppText variant="caption" tone="inkFaint">
          Each one comes from a delivered order.
        </AppText>
      </View>
      <View role="radiogroup" aria-label="Filter by stars" style={styles.options}>
        {FILTER_VALUES.map(renderOption)}
      </View>
    </Card>
  );
}
