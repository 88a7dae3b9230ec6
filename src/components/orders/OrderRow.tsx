import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getStageRange, type OrderParty } from '../../../domain/orderMoves';
import type { OrderSummary } from '../../../domain/orders';
import { STATUS_LABELS } from '../../../domain/orderText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useStyles } from '../../hooks/useStyles';
import { formatAge, formatDate } from '../../utils/formatDate';
import { CATEGORY_LABELS, CATEGORY_SHORT_LABELS } from '../../utils/labels';
import { defineStyles, type ColorName } from '../../utils/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Photo } from '../photos/Photo';
import { describeDueState, formatQuote } from './orderDescriptions';
import { STATUS_TONES } from './statusAppearance';

/** An order's index here is the number of filled segments in its progress bar. */
const PROGRESS_STAGES = getStageRange('accepted', 'ready');

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 48, height: 48 },
  text: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  garment: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  progress: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.hairline },
  filledSegment: { backgroundColor: colors.brand },
}));

function formatCategory({ category, description }: OrderSummary): string {
  return description ? `${CATEGORY_SHORT_LABELS[category]} ·` : CATEGORY_LABELS[category];
}

/** The one fact about the order that matters most to `party` at its stage. */
function getHighlight(order: OrderSummary, party: OrderParty): { label: string; tone: ColorName } {
  const { status, wantedBy, quotePkr } = order;
  const price = formatQuote(quotePkr);
  if (party === 'customer' && status === 'requested')
    return { label: 'Waiting for a quote', tone: 'inkSoft' };
  if (party === 'customer' && status === 'quoted')
    return { label: `${price} · your turn`, tone: 'clay' };
  if (status === 'requested')
    return {
      label: wantedBy ? `Wanted by ${formatDate(wantedBy)}` : 'No date asked for',
      tone: 'inkSoft',
    };
  const dueState = describeDueState(order);
  return dueState?.isUrgent ? dueState : { label: dueState?.label ?? price, tone: 'inkSoft' };
}

export function OrderRow({
  order,
  party,
}: {
  order: OrderSummary;
  party: OrderParty;
}): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const now = useCurrentMinute();
  const isShop = party === 'shop';
  const highlight = getHighlight(order, party);
  const filledCount = PROGRESS_STAGES.indexOf(order.status);
  return (
    <Card
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      style={styles.card}
    >
      <View style={styles.summary}>
        {!isShop && (
          <Photo
            path={order.shopPhotoUrl}
            patternSeed={order.shopId}
            thumbnail
            style={styles.photo}
          />
        )}
        <View style={styles.text}>
          <View style={styles.line}>
            {isShop && (
              <AppText variant="section" tone="brand">
                #{order.number}
              </AppText>
            )}
            <AppText variant="section" align="left" numberOfLines={1} style={styles.fill}>
              {isShop ? order.customerName : order.shopName}
            </AppText>
            <Badge label={STATUS_LABELS[order.status]} tone={STATUS_TONES[order.status]} />
          </View>
          <View style={styles.garment}>
            <AppText variant="caption" tone="inkSoft">
              {!isShop && `#${order.number} · `}
              {formatCategory(order)}
            </AppText>
            {/* A text of its own, so that Urdu is truncated at its end. */}
            <AppText
              variant="caption"
              tone="inkSoft"
              align="left"
              numberOfLines={1}
              style={styles.fill}
            >
              {order.description}
            </AppText>
          </View>
        </View>
      </View>
      {filledCount >= 0 && (
        <View style={styles.progress}>
          {PROGRESS_STAGES.map((stage, index) => (
            <View
              key={stage}
              style={[styles.segment, index < filledCount && styles.filledSegment]}
            />
          ))}
        </View>
      )}
      <View style={styles.line}>
        <AppText variant="caption" weight="semibold" tone={highlight.tone} style={styles.fill}>
          {highlight.label}
        </AppText>
        <AppText variant="caption" tone="inkFaint">
          {formatAge(order.updatedAt, now)}
        </AppText>
      </View>
    </Card>
  );
}
