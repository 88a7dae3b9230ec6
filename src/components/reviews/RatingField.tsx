import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { ReviewContent } from '../../../domain/reviews';
import type { Stars } from '../../../domain/shops';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { FieldError } from '../Field';
import { StarInput } from '../Stars';

const STAR_LABELS: Record<Stars, string> = {
  1: 'Poor',
  2: 'Not good',
  3: 'All right',
  4: 'Good',
  5: 'Excellent',
};

const createStyles = defineStyles(({ spacing }) => ({
  field: { alignItems: 'center', gap: spacing.xs },
}));

export function RatingField({ control }: { control: Control<ReviewContent> }): ReactElement {
  const styles = useStyles(createStyles);
  const {
    field: { value: stars, onChange },
    fieldState: { error },
  } = useController({ control, name: 'stars' });
  return (
    <View style={styles.field}>
      <AppText variant="section">How did it turn out?</AppText>
      <StarInput value={stars ?? 0} onChange={onChange} />
      {error ? (
        <FieldError message={error.message} />
      ) : (
        <AppText variant="caption" tone="inkFaint">
          {stars ? STAR_LABELS[stars] : 'Tap a star'}
        </AppText>
      )}
    </View>
  );
}
