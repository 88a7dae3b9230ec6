import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { isQueryStale } from '../utils/isQueryStale';
import { useServices } from './ServicesContext';

const STALE_TIME_MS = 15_000;

function createQueryClient(): QueryClient {
  // NetworkService decides what is offline, so requests fail visibly instead of pausing.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Holds the server data of one session. Unmounting it discards the cache. */
export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    function refetchStaleQueries(): void {
      void queryClient.refetchQueries(
        { type: 'active', predicate: isQueryStale },
        { cancelRefetch: false },
      );
    }
    const unsubscribeOffline = network.onOfflineChange((isOffline) => {
      if (!isOffline) refetchStaleQueries();
    });
    const unsubscribeForeground = network.onForegroundChange((isForeground) => {
      if (isForeground) refetchStaleQueries();
    });
    return () => {
      unsubscribeOffline();
      unsubscribeForeground();
    };
  }, [network, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
