import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { messageTextSchema } from '../../../domain/chat';
import { isBlank } from '../../../domain/text';
import { useServices } from '../../context/ServicesContext';
import { useChatClient, useChatState } from '../../hooks/chat/useChat';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { useStyles } from '../../hooks/useStyles';
import type { MessageTarget } from '../../services/chat/chatState';
import { defineStyles } from '../../utils/theme';
import { showToast } from '../../utils/toast';
import { AppTextInput } from '../AppTextInput';
import { BottomBar } from '../BottomBar';
import { FieldError } from '../Field';
import { IconButton } from '../IconButton';
import { createInputStyles } from '../inputStyles';
import { Spinner } from '../Spinner';
import { OrderAttachment } from './ChatOrderCard';
import { SendPhotosSheet } from './SendPhotosSheet';

const MAX_PICKED_PHOTO_COUNT = 10;

interface ComposerProps {
  target: MessageTarget;
  /** Called when `target.orderId` has gone out with a message, or the user has removed it. */
  onDetachOrder: () => void;
}

const createStyles = defineStyles(({ spacing, radii, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', marginLeft: -spacing.md },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
  box: {
    flex: 1,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
  },
  input: { maxHeight: 120, paddingVertical: spacing.md },
}));

export function Composer({ target, onDetachOrder }: ComposerProps): ReactElement {
  const { threadId, orderId } = target;
  const styles = useStyles(createStyles);
  const inputStyles = useStyles(createInputStyles);
  const { photos } = useServices();
  const chat = useChatClient();
  const { pickPhotos, isPicking, settingsDialog } = usePhotoPicker();
  const [pickedUris, setPickedUris] = useState<string[]>([]);
  const draft = useChatState((state) => state.drafts[threadId] ?? '');
  const { success: canSend, error } = messageTextSchema.safeParse(draft);
  const errorMessage = isBlank(draft) ? undefined : error?.issues[0]?.message;

  async function finishSending(storing: Promise<boolean>): Promise<void> {
    onDetachOrder();
    if (await storing) return;
    showToast('This message couldn’t be saved on your phone', {
      type: 'error',
      detail: 'Keep Turpai open until it has been sent.',
    });
  }

  function sendDraft(): void {
    // A double tap can precede the render that clears `draft`.
    const text = chat.store.getState().drafts[threadId];
    if (!text) return;
    void finishSending(chat.sendText(target, text));
    chat.setDraft(threadId, '');
  }

  function sendPhotos(): void {
    pickedUris.forEach((localUri, index) => {
      const photoTarget = index === 0 ? target : { ...target, orderId: undefined };
      void finishSending(chat.sendPhoto(photoTarget, localUri));
    });
    setPickedUris([]);
  }

  function discardPhotos(): void {
    pickedUris.forEach((localUri) => void photos.deletePhoto(localUri));
    setPickedUris([]);
  }

  return (
    <BottomBar>
      {orderId ? <OrderAttachment orderId={orderId} onRemove={onDetachOrder} /> : null}
      <FieldError message={errorMessage} />
      <View style={styles.row}>
        {isPicking ? (
          <Spinner aria-label="Preparing photos" style={styles.spinner} />
        ) : (
          <IconButton
            icon="image-outline"
            label="Send photos"
            variant="plain"
            tone="brand"
            onPress={() => pickPhotos(MAX_PICKED_PHOTO_COUNT).then(setPickedUris)}
          />
        )}
        <View style={[inputStyles.box, styles.box, Boolean(errorMessage) && inputStyles.invalid]}>
          <AppTextInput
            aria-label="Message"
            placeholder="Message"
            multiline
            value={draft}
            onChangeText={(text) => chat.setDraft(threadId, text)}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          label="Send message"
          variant="solid"
          disabled={!canSend}
          onPress={sendDraft}
        />
      </View>
      {pickedUris.length > 0 && (
        <SendPhotosSheet localUris={pickedUris} onSend={sendPhotos} onDiscard={discardPhotos} />
      )}
      {settingsDialog}
    </BottomBar>
  );
}
