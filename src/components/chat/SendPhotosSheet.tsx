import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/formatNumber';
import { defineStyles } from '../../utils/theme';
import { Button } from '../Button';
import { Photo } from '../photos/Photo';
import { Sheet } from '../Sheet';

interface SendPhotosSheetProps {
  localUris: string[];
  onSend: () => void;
  onDiscard: () => void;
}

const createStyles = defineStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  single: { width: '100%', height: 260 },
  tile: { width: '31%', aspectRatio: 1 },
}));

/** Previews the picked photos, as a sent message cannot be taken back. */
export function SendPhotosSheet({
  localUris,
  onSend,
  onDiscard,
}: SendPhotosSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  // The button stays on screen while the sheet slides out.
  const hasSent = useRef(false);

  function sendOnce(): void {
    if (hasSent.current) return;
    hasSent.current = true;
    onSend();
  }

  return (
    <Sheet visible title={`Send ${formatCount(localUris.length, 'photo')}?`} onClose={onDiscard}>
      <View style={styles.grid}>
        {localUris.map((localUri, index) => (
          <Photo
            key={localUri}
            path={localUri}
            label={`Photo ${index + 1}`}
            contentFit="contain"
            style={localUris.length === 1 ? styles.single : styles.tile}
          />
        ))}
      </View>
      <Button label="Send" icon="send" onPress={sendOnce} />
    </Sheet>
  );
}
