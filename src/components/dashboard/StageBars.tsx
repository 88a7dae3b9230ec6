import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Dashboard } from '../../../domain/dashboard';
import { ACTIVE_STATUSES, type OrderStatus } from '../../../domain/orderMoves';
import { STATUS_LABELS } from '../../../domain/orderText';
import { useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/formatNumber';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card, CardHeader } from '../Card';
import { Icon } from '../Icon';
import { STATUS_TONES } from '../orders/statusAppearance';
import { ProportionBar } from '../ProportionBar';
import { Touchable } from '../Touchable';

interface StageBarsProps {
  ordersByStage: Dashboard['ordersByStage'];
  onSelect: (status: OrderStatus) => void;
}

const createStyles = defineStyles(({ spacing, sizes }) => ({
  rows: { marginVertical: -spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { width: '36%' },
  bar: { flex: 1, height: 10 },
  count: { minWidth: spacing.xxl },
}));

export function StageBars({ ordersByStage, onSelect }: StageBarsProps): ReactElement {
  const styles = useStyles(createStyles);
  const counts = Object.values(ordersByStage);
  const activeCount = counts.reduce((sum, count) => sum + count, 0);

  function renderStage(status: OrderStatus): ReactElement {
    const count = ordersByStage[status] ?? 0;
    const tone = count > 0 ? 'ink' : 'inkFaint';
    return (
      <Touchable
        key={status}
        aria-label={`${STATUS_LABELS[status]}, ${formatCount(count, 'order')}`}
        onPress={() => onSelect(status)}
        style={styles.row}
      >
        <AppText variant="small" tone={tone} style={styles.label}>
          {STATUS_LABELS[status]}
        </AppText>
        <ProportionBar
          count={count}
          total={Math.max(...counts)}
          tone={STATUS_TONES[status]}
          style={styles.bar}
        />
        <AppText variant="small" weight="semibold" tone={tone} align="right" style={styles.count}>
          {count}
        </AppText>
        <Icon name="chevron-forward" size={16} tone="outline" />
      </Touchable>
    );
  }

  return (
    <Card>
      <CardHeader icon="cut-outline" title="Orders by stage" detail={`${activeCount} active`} />
      {activeCount > 0 ? (
        <View style={styles.rows}>{ACTIVE_STATUSES.map(renderStage)}</View>
      ) : (
        <AppText variant="small" tone="inkSoft">
          No orders in hand. New requests show here as they arrive.
        </AppText>
      )}
    </Card>
  );
}
