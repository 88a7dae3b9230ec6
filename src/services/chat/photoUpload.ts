import { ApiError, getErrorMessage } from '../api/http';
import type { ChatContext } from './chatContext';
import { omitKey } from './chatState';
import type { Outbox } from './outbox';

/** The statuses that refuse the file itself, so that a retry cannot succeed. */
const FILE_REFUSAL_STATUSES: (number | null)[] = [400, 413, 415];

/** Uploads a queued photo, and records its `imageUrl` or the failure. Never rejects. */
export async function uploadQueuedPhoto(
  { api, photos, socket, store, signal }: ChatContext,
  outbox: Outbox,
  { clientId, localUri }: { clientId: string; localUri: string },
): Promise<void> {
  let hasConnectionChanged = false;
  const unsubscribe = socket.onOpenChange(() => {
    hasConnectionChanged = true;
  });

  function reportProgress(fraction: number): void {
    store.setState((state) => ({
      uploadProgress: { ...state.uploadProgress, [clientId]: fraction },
    }));
  }

  try {
    reportProgress(0);
    const body = await photos.createUploadBody(localUri);
    const imageUrl = await api.media.uploadImage(body, reportProgress, signal);
    await outbox.updateMessage(clientId, { content: { kind: 'image', localUri, imageUrl } });
  } catch (error) {
    const reason = getErrorMessage(error);
    if (error instanceof ApiError && FILE_REFUSAL_STATUSES.includes(error.status)) {
      await outbox.updateMessage(clientId, { refusalReason: reason });
    } else if (!hasConnectionChanged) {
      // After a lost connection the photo stays pending instead, and uploads again by itself.
      store.setState((state) => ({
        uploadFailures: { ...state.uploadFailures, [clientId]: reason },
      }));
    }
  } finally {
    unsubscribe();
    store.setState((state) => ({ uploadProgress: omitKey(state.uploadProgress, clientId) }));
  }
}
