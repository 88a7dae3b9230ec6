import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Spinner } from '../Spinner';

interface MapStatusProps {
  summary: string;
  isLoading: boolean;
  onSearchHere?: () => void;
}

const createStyles = defineStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  row: {
    position: 'absolute',
    top: spacing.md,
    right: sizes.touchTarget + spacing.lg,
    left: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  floating: { borderRadius: radii.pill, boxShadow: shadows.floating },
  status: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));

export function MapStatus({ summary, isLoading, onSearchHere }: MapStatusProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View role="status" aria-live="polite" style={[styles.floating, styles.status]}>
        {isLoading && <Spinner aria-hidden />}
        <AppText variant="caption" weight="semibold">
          {isLoading ? 'Finding shops…' : summary}
        </AppText>
      </View>
      {onSearchHere && (
        <Button
          label="Search here"
          icon="search"
          compact
          onPress={onSearchHere}
          style={styles.floating}
        />
      )}
    </View>
  );
}
