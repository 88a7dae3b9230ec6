import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NotificationKind, UserNotification } from '../../../domain/notifications';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useStyles } from '../../hooks/useStyles';
import { formatAge } from '../../utils/formatDate';
import { formatNotificationBody } from '../../utils/notificationText';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  order_booked: 'receipt-outline',
  order_status: 'cut-outline',
  order_due_date: 'calendar-outline',
  order_measurements: 'body-outline',
  review_received: 'star-outline',
  review_reply: 'chatbubble-outline',
  shop_decision: 'shield-checkmark-outline',
};

interface NotificationCardProps {
  notification: UserNotification;
  onPress: () => void;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  card: { flexDirection: 'row', padding: spacing.md },
  text: { flex: 1, gap: 2 },
  unreadDot: {
    width: 10,
    height: 10,
    margin: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.clay,
  },
}));

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactElement {
  const { kind, title, body, createdAt, readAt } = notification;
  const styles = useStyles(createStyles);
  const age = formatAge(createdAt, useCurrentMinute());
  const isUnread = readAt === null;
  return (
    <Card
      aria-label={`${isUnread ? 'Unread: ' : ''}${title}, ${body}, ${age}`}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon={KIND_ICONS[kind]} tone={isUnread ? 'clay' : 'brand'} size={40} />
      <View style={styles.text}>
        <AppText weight={isUnread ? 'bold' : 'medium'} align="left">
          {title}
        </AppText>
        <AppText variant="small" tone="inkSoft" align="left" numberOfLines={3}>
          {formatNotificationBody(notification)}
        </AppText>
        <AppText variant="footnote" tone="inkFaint">
          {age}
        </AppText>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </Card>
  );
}
