import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STAR_VALUES } from '../../domain/reviews';
import { useStyles } from '../hooks/useStyles';
import { formatCount } from '../utils/formatNumber';
import { defineStyles } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface StarInputProps {
  /** 0 while nothing is chosen. */
  value: number;
  onChange: (stars: number) => void;
}

const createStyles = defineStyles(({ sizes }) => ({
  row: { flexDirection: 'row', gap: 1 },
  target: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

function getStarIcon(star: number, value: number): IconName {
  const nearestHalf = Math.round(value * 2) / 2;
  if (nearestHalf >= star) return 'star';
  return nearestHalf === star - 0.5 ? 'star-half' : 'star-outline';
}

export function Stars({ value }: { value: number }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label={`${value} out of 5 stars`} style={styles.row}>
      {STAR_VALUES.map((star) => (
        <Icon key={star} name={getStarIcon(star, value)} size={14} tone="star" />
      ))}
    </View>
  );
}

export function StarInput({ value, onChange }: StarInputProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label="Rating" style={styles.row}>
      {STAR_VALUES.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-label={formatCount(star, 'star')}
          aria-checked={star === value}
          onPress={() => onChange(star)}
          style={styles.target}
        >
          <Icon name={getStarIcon(star, value)} size={36} tone="star" />
        </Touchable>
      ))}
    </View>
  );
}
