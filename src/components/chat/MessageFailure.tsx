import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChatClient } from '../../hooks/chat/useChat';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface MessageFailureProps {
  clientId: string;
  reason: string;
}

const createStyles = defineStyles(({ spacing }) => ({
  failure: {
    maxWidth: '82%',
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    gap: spacing.xs,
    marginBottom: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
}));

export function MessageFailure({ clientId, reason }: MessageFailureProps): ReactElement {
  const styles = useStyles(createStyles);
  const chat = useChatClient();
  return (
    <View aria-live="polite" style={styles.failure}>
      <AppText variant="caption" tone="critical" align="right">
        {reason}
      </AppText>
      <View style={styles.actions}>
        <Button
          compact
          variant="plain"
          label="Remove"
          onPress={() => chat.discardMessage(clientId)}
        />
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label="Retry"
          onPress={() => chat.retryMessage(clientId)}
        />
      </View>
    </View>
  );
}
