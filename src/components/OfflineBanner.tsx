import type { ReactNode } from 'react';
import { useIsOffline } from '../hooks/useIsOffline';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** What being offline means on this screen. It follows "Offline." */
  detail?: string;
}

export function OfflineBanner({
  detail = 'This will update when you’re back.',
}: OfflineBannerProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    isOffline && <Banner fullWidth icon="cloud-offline-outline" message={`Offline. ${detail}`} />
  );
}
