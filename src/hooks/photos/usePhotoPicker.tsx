import { useState, type ReactElement } from 'react';
import { LIMITS } from '../../../domain/limits';
import { Dialog } from '../../components/Dialog';
import { useServices } from '../../context/ServicesContext';
import type { PhotoRejection } from '../../services/photos/photoService';
import { showErrorToast, showToast } from '../../utils/toast';
import { useCurrentUser } from '../useCurrentUser';

const REJECTION_MESSAGES: Record<PhotoRejection, string> = {
  unreadable: 'That file could not be opened as a photo. Choose another.',
  tooLarge: `That photo is larger than ${LIMITS.imageBytes / 2 ** 20} MB. Choose a smaller one.`,
};

interface PhotoPicker {
  /** Resolves to local URIs. It reports failures itself, and never throws. */
  pickPhotos: (limit: number) => Promise<string[]>;
  isPicking: boolean;
  /** Render this near the attach button. It opens when the permission is denied. */
  settingsDialog: ReactElement;
}

export function usePhotoPicker(): PhotoPicker {
  const { photos, openSettings } = useServices();
  const user = useCurrentUser();
  const [isPicking, setIsPicking] = useState(false);
  const [isDenied, setIsDenied] = useState(false);

  async function pickPhotos(limit: number): Promise<string[]> {
    setIsPicking(true);
    try {
      const result = await photos.pickPhotos(user.id, limit);
      if (result.status === 'denied') {
        setIsDenied(true);
        return [];
      }
      const [rejection] = result.rejections;
      if (rejection) showToast(REJECTION_MESSAGES[rejection], { type: 'error' });
      return result.localUris;
    } catch (error) {
      showErrorToast(error);
      return [];
    } finally {
      setIsPicking(false);
    }
  }

  const settingsDialog = (
    <Dialog
      visible={isDenied}
      title="Allow access to photos"
      message="To attach a photo, allow Turpai to use your photos in Settings."
      confirmLabel="Open settings"
      onConfirm={() => {
        setIsDenied(false);
        void openSettings();
      }}
      onCancel={() => setIsDenied(false)}
    />
  );

  return { pickPhotos, isPicking, settingsDialog };
}
