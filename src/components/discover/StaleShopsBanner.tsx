import type { ReactNode } from 'react';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatAge } from '../../utils/formatDate';
import { Banner } from '../Banner';
import { OfflineBanner } from '../OfflineBanner';

interface StaleShopsBannerProps {
  fetchedAt: string | undefined;
  hasFailed: boolean;
  onRetry: () => void;
}

function describeAge(fetchedAt: string, now: Date): string {
  const age = formatAge(fetchedAt, now).replace(/^(Just|Yesterday)/, (word) => word.toLowerCase());
  return `Shops last updated ${age}.`;
}

/** Gives the age of the shown shops when they cannot be updated. */
export function StaleShopsBanner({
  fetchedAt,
  hasFailed,
  onRetry,
}: StaleShopsBannerProps): ReactNode {
  const isOffline = useIsOffline();
  const now = useCurrentMinute();
  const age = fetchedAt && describeAge(fetchedAt, now);
  if (isOffline) return <OfflineBanner detail={age} />;
  if (!age || !hasFailed) return null;
  return (
    <Banner
      fullWidth
      icon="alert-circle-outline"
      message={`Couldn’t refresh. ${age}`}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
