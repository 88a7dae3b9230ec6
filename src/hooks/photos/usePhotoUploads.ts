import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../services/api/http';
import type { DraftPhoto } from '../../utils/draftPhoto';

export type UploadState =
  | { status: 'uploaded' }
  | { status: 'uploading'; fraction: number }
  | { status: 'failed'; message: string };

interface PhotoUploads {
  getUploadState: (photo: DraftPhoto) => UploadState;
  retryUploads: () => void;
}

/** Uploads the photos that have no `path`, one at a time, and reports each through `onChange`. */
export function usePhotoUploads(
  draftPhotos: readonly DraftPhoto[],
  onChange: (photos: DraftPhoto[]) => void,
): PhotoUploads {
  const { api, network, photos } = useServices();
  const [failureMessages, setFailureMessages] = useState<Record<string, string>>({});
  const [progress, setProgress] = useState({ source: '', fraction: 0 });
  const activeSource = draftPhotos.find(
    ({ source, path }) => path === null && !failureMessages[source],
  )?.source;

  const completeUpload = useEffectEvent((source: string, path: string) => {
    onChange(draftPhotos.map((photo) => (photo.source === source ? { source, path } : photo)));
  });

  useEffect(() => {
    if (activeSource === undefined) return;
    const controller = new AbortController();
    const reportProgress = (fraction: number): void =>
      setProgress({ source: activeSource, fraction });
    photos
      .createUploadBody(activeSource)
      .then((body) => api.media.uploadImage(body, reportProgress, controller.signal))
      .then((path) => completeUpload(activeSource, path))
      .catch((error: unknown) => {
        if (controller.signal.aborted) return;
        reportProgress(0);
        setFailureMessages((messages) => ({ ...messages, [activeSource]: getErrorMessage(error) }));
      });
    return () => controller.abort();
  }, [activeSource, api, photos]);

  useEffect(
    () =>
      network.onOfflineChange((isOffline) => {
        if (!isOffline) setFailureMessages({});
      }),
    [network],
  );

  function getUploadState({ source, path }: DraftPhoto): UploadState {
    if (path !== null) return { status: 'uploaded' };
    const message = failureMessages[source];
    if (message) return { status: 'failed', message };
    return { status: 'uploading', fraction: progress.source === source ? progress.fraction : 0 };
  }

  return { getUploadState, retryUploads: () => setFailureMessages({}) };
}
