import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChatState } from '../../hooks/chat/useChat';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useStyles } from '../../hooks/useStyles';
import { formatMessagePreview } from '../../utils/chatText';
import { formatDay, formatTime } from '../../utils/formatDate';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { CountBadge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Avatar } from '../photos/Avatar';
import { DELIVERY_STATUS_LABELS, DeliveryMark } from './DeliveryMark';
import type { ThreadRow } from './threadRows';

export const THREAD_AVATAR_SIZE = 48;

interface ThreadCardProps {
  row: ThreadRow;
  onPress: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1, marginRight: spacing.xs },
}));

export function ThreadCard({ row, onPress }: ThreadCardProps): ReactElement {
  const { party, lastMessage, unreadCount, hasFailure } = row;
  const { timestamp } = lastMessage;
  const styles = useStyles(createStyles);
  const now = useCurrentMinute();
  const isUnread = unreadCount > 0;
  const draft = useChatState(({ drafts }) =>
    isUnread || hasFailure ? '' : drafts[row.id]?.trim(),
  );

  const shown = draft ? { text: draft, imageUrl: null, status: null } : lastMessage;
  const preview = formatMessagePreview(shown);
  const flag = hasFailure ? DELIVERY_STATUS_LABELS.refused : draft && 'Draft';
  const status = flag ? null : shown.status;
  const time = dayjs(timestamp).isSame(now, 'day')
    ? formatTime(timestamp)
    : formatDay(timestamp, now);
  const labelParts = [
    party.name,
    isUnread && `${unreadCount} unread`,
    flag,
    preview,
    time,
    status && DELIVERY_STATUS_LABELS[status],
  ];

  return (
    <Card aria-label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.card}>
      <Avatar
        name={party.name}
        path={party.photoUrl}
        patternSeed={row.shopId}
        size={THREAD_AVATAR_SIZE}
      />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="section" align="left" numberOfLines={1} style={styles.text}>
            {party.name}
          </AppText>
          <AppText
            variant="footnote"
            tone={isUnread ? 'clay' : 'inkFaint'}
            weight={isUnread ? 'semibold' : 'regular'}
          >
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          {flag ? (
            <AppText variant="small" weight="semibold" tone={hasFailure ? 'critical' : 'clay'}>
              {`${flag}:`}
            </AppText>
          ) : null}
          {status && (
            <DeliveryMark status={status} tone={status === 'read' ? 'good' : 'inkFaint'} />
          )}
          {shown.imageUrl ? <Icon name="image-outline" size={15} tone="inkFaint" /> : null}
          <AppText
            variant="small"
            tone={isUnread ? 'ink' : 'inkFaint'}
            weight={isUnread ? 'medium' : 'regular'}
            align="left"
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}
