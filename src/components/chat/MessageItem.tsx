import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useStyles } from '../../hooks/useStyles';
import { formatDay } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { ChatOrderCard } from './ChatOrderCard';
import { MessageBubble } from './MessageBubble';
import { MessageFailure } from './MessageFailure';
import type { MessageRow } from './messageRows';

interface MessageItemProps extends MessageRow {
  partyName: string;
  onOpenPhoto: (source: string) => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  item: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  separated: { paddingTop: spacing.md },
  unread: { alignSelf: 'center' },
}));

function DayDivider({ timestamp }: { timestamp: string }): ReactElement {
  return (
    <AppText role="heading" variant="caption" weight="medium" tone="inkFaint" align="center">
      {formatDay(timestamp, useCurrentMinute())}
    </AppText>
  );
}

// The row's fields are separate props, so that a new message renders no other row again.
export const MessageItem = memo(function MessageItem({
  partyName,
  onOpenPhoto,
  ...row
}: MessageItemProps): ReactElement {
  const { clientId, orderId, failureReason, unreadCount } = row;
  const styles = useStyles(createStyles);
  const isSeparated =
    row.isFirstOfSender || row.isFirstOfDay || orderId !== null || unreadCount > 0;
  return (
    <View style={[styles.item, isSeparated && styles.separated]}>
      {row.isFirstOfDay && <DayDivider timestamp={row.timestamp} />}
      {unreadCount > 0 && (
        <Badge
          tone="clay"
          label={formatCount(unreadCount, 'unread message')}
          style={styles.unread}
        />
      )}
      {orderId ? <ChatOrderCard orderId={orderId} /> : null}
      <MessageBubble message={row} partyName={partyName} onOpenPhoto={onOpenPhoto} />
      {failureReason ? <MessageFailure clientId={clientId} reason={failureReason} /> : null}
    </View>
  );
});
