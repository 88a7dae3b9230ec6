import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { ERASED_MESSAGE_TEXT, formatMessagePreview } from '../../utils/chatText';
import { formatTime } from '../../utils/formatDate';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Photo } from '../photos/Photo';
import { Touchable } from '../Touchable';
import { DELIVERY_STATUS_LABELS, DeliveryMark } from './DeliveryMark';
import type { MessageView } from './messageRows';
import { UploadProgress } from './UploadProgress';

interface MessageBubbleProps {
  message: MessageView;
  partyName: string;
  onOpenPhoto: (source: string) => void;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  bubble: { maxWidth: '82%', padding: spacing.xs, borderRadius: radii.md },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.brand,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  text: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  photo: { width: 216, height: 176 },
  footer: { alignSelf: 'flex-end', paddingHorizontal: spacing.sm, paddingVertical: 2 },
}));

export function MessageBubble({
  message,
  partyName,
  onOpenPhoto,
}: MessageBubbleProps): ReactElement {
  const { clientId, text, imageUrl, status, timestamp } = message;
  const styles = useStyles(createStyles);
  const isQueued = status === 'pending' || status === 'refused';
  const footerTone = status ? 'onSolid' : 'inkFaint';
  const time = formatTime(timestamp);
  const summary = `${formatMessagePreview(message)}, ${time}`;
  const bubbleProps = {
    'aria-label': status
      ? `You: ${summary}, ${DELIVERY_STATUS_LABELS[status]}`
      : `${partyName}: ${summary}`,
    style: [styles.bubble, status ? styles.own : styles.received],
  };

  const footer = (
    <View style={[styles.row, styles.footer]}>
      <AppText variant="tab" weight="regular" tone={footerTone}>
        {isQueued ? DELIVERY_STATUS_LABELS[status] : time}
      </AppText>
      {status && <DeliveryMark status={status} tone={footerTone} />}
    </View>
  );

  if (imageUrl !== null) {
    return (
      <Touchable onPress={() => onOpenPhoto(imageUrl)} {...bubbleProps}>
        <View>
          <Photo path={imageUrl} thumbnail isPrivate style={styles.photo} />
          {isQueued && <UploadProgress clientId={clientId} />}
        </View>
        {footer}
      </Touchable>
    );
  }

  return (
    <View accessible role="article" {...bubbleProps}>
      {text === null ? (
        <View style={[styles.row, styles.text]}>
          <Icon name="ban-outline" size={15} tone="inkFaint" />
          <AppText variant="small" tone="inkFaint">
            {ERASED_MESSAGE_TEXT}
          </AppText>
        </View>
      ) : (
        <AppText selectable tone={status ? 'onSolid' : 'ink'} style={styles.text}>
          {text}
        </AppText>
      )}
      {footer}
    </View>
  );
}
