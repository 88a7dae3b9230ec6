import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChatState } from '../../hooks/chat/useChat';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { Badge } from '../Badge';

const createStyles = defineStyles(({ colors, radii }) => ({
  scrim: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.scrim,
  },
}));

/** Covers a queued photo while it uploads. */
export function UploadProgress({ clientId }: { clientId: string }): ReactNode {
  const styles = useStyles(createStyles);
  const fraction = useChatState((state) => state.uploadProgress[clientId]);
  if (fraction === undefined) return null;
  return (
    <View style={styles.scrim}>
      <Badge icon="arrow-up" label={`Sending ${Math.round(fraction * 100)}%`} />
    </View>
  );
}
