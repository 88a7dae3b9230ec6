import type { ReactElement } from 'react';
import { useIsOffline } from '../hooks/useIsOffline';
import { getErrorMessage, hasErrorStatus } from '../services/api/http';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const isOffline = useIsOffline();
  if (hasErrorStatus(error, 404)) {
    return <EmptyState icon="search-outline" title="We couldn’t find that" hint={error.message} />;
  }
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'No connection' : 'This didn’t load'}
      hint={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
