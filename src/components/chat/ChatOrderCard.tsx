import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DUE_STATUSES } from '../../../domain/dueDates';
import { STATUS_LABELS } from '../../../domain/orderText';
import { useOrderCardDetails, type OrderCardDetails } from '../../hooks/chat/useOrderCardDetails';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStyles } from '../../hooks/useStyles';
import { formatDate } from '../../utils/formatDate';
import { CATEGORY_LABELS } from '../../utils/labels';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { STATUS_ICONS } from '../orders/statusAppearance';

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  attachment: {
    paddingLeft: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.brandWash,
  },
  text: { flex: 1 },
}));

function formatOrderProgress({ status, dueDate, category }: OrderCardDetails): string {
  const isDue = dueDate !== null && DUE_STATUSES.includes(status);
  return `${STATUS_LABELS[status]} · ${isDue ? `due ${formatDate(dueDate)}` : CATEGORY_LABELS[category]}`;
}

function OrderLabel({ orderId }: { orderId: string }): ReactElement {
  const styles = useStyles(createStyles);
  const { data: order, error } = useOrderCardDetails(orderId);
  const placeholder = error ? 'The details didn’t load' : 'Loading…';
  return (
    <>
      <Icon name={order ? STATUS_ICONS[order.status] : 'receipt'} tone="clay" />
      <View style={styles.text}>
        <AppText variant="small" weight="semibold">
          {order ? `Order #${order.number}` : 'Order'}
        </AppText>
        <AppText variant="caption" tone="inkSoft" numberOfLines={1}>
          {order ? formatOrderProgress(order) : placeholder}
        </AppText>
      </View>
    </>
  );
}

/** Shown above a message that carries `orderId`. */
export function ChatOrderCard({ orderId }: { orderId: string }): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', { orderId })}
      style={[styles.row, styles.card]}
    >
      <OrderLabel orderId={orderId} />
      <Icon name="chevron-forward" size={18} tone="inkFaint" />
    </Card>
  );
}

interface OrderAttachmentProps {
  orderId: string;
  onRemove: () => void;
}

/** The order that the next message will carry. */
export function OrderAttachment({ orderId, onRemove }: OrderAttachmentProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, styles.attachment]}>
      <OrderLabel orderId={orderId} />
      <IconButton icon="close" label="Don’t attach the order" variant="plain" onPress={onRemove} />
    </View>
  );
}
