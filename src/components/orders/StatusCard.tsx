import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OrderParty } from '../../../domain/orderMoves';
import type { Order } from '../../../domain/orders';
import { STATUS_LABELS } from '../../../domain/orderText';
import type { OrderButton } from '../../hooks/orders/useOrderButtons';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { describeDueState, describeStatus } from './orderDescriptions';
import { STATUS_ICONS, STATUS_TONES } from './statusAppearance';

interface StatusCardProps {
  order: Order;
  party: OrderParty;
  buttons: OrderButton[];
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { borderLeftWidth: 4, paddingLeft: spacing.md },
  summary: { gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));

export function StatusCard({ order, party, buttons }: StatusCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const tone = STATUS_TONES[order.status];
  const dueState = describeDueState(order);
  return (
    <Card style={[styles.card, { borderLeftColor: colors[tone] }]}>
      <View aria-live="polite" style={styles.summary}>
        <View style={styles.heading}>
          <Icon name={STATUS_ICONS[order.status]} size={18} tone={tone} />
          <AppText role="heading" variant="header" style={styles.title}>
            {STATUS_LABELS[order.status]}
          </AppText>
          {dueState && <Badge label={dueState.label} tone={dueState.tone} />}
        </View>
        <AppText variant="small" tone="inkSoft">
          {describeStatus(order, party)}
        </AppText>
      </View>
      {buttons.length > 0 && (
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <Button
              key={button.label}
              variant="secondary"
              compact
              style={styles.button}
              {...button}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
