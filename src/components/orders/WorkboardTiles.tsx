import type { ReactElement } from 'react';
import {
  WORKBOARD_FILTERS,
  type OrderCounts,
  type OrderFilter,
  type WorkboardFilter,
} from '../../../domain/orders';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { defineStyles, type Tone } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

const TILES: Record<WorkboardFilter, { label: string; icon: IconName; tone: Tone }> = {
  to_quote: { label: 'To quote', icon: 'pricetag', tone: 'clay' },
  overdue: { label: 'Overdue', icon: 'alert-circle', tone: 'critical' },
  due_soon: { label: 'Due soon', icon: 'time', tone: 'caution' },
  ready: { label: 'Ready', icon: 'bag-check', tone: 'good' },
};

interface WorkboardTilesProps {
  counts: OrderCounts | undefined;
  filter: OrderFilter | undefined;
  onChange: (filter: WorkboardFilter | undefined) => void;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1.5,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
}));

export function WorkboardTiles({ counts, filter, onChange }: WorkboardTilesProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Card style={styles.tiles}>
      {WORKBOARD_FILTERS.map((tile) => {
        const { label, icon, tone } = TILES[tile];
        const isSelected = tile === filter;
        return (
          <Touchable
            key={tile}
            role="checkbox"
            aria-label={counts ? `${label}, ${counts[tile]}` : label}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? undefined : tile)}
            style={[
              styles.tile,
              isSelected && { borderColor: colors[tone], backgroundColor: colors[`${tone}Wash`] },
            ]}
          >
            <IconTile icon={icon} tone={tone} size={28} shape="circle" />
            <AppText variant="header">{counts?.[tile] ?? '–'}</AppText>
            <AppText variant="caption" tone="inkSoft" align="center">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}
