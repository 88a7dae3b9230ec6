import type { PropsWithChildren, ReactElement } from 'react';
import { useMessageToasts } from '../hooks/chat/useMessageToasts';
import { useLiveNotifications } from '../hooks/notifications/useLiveNotifications';
import { useUserRefresh } from '../hooks/useUserRefresh';
import { DiscoverProvider } from './DiscoverContext';
import { SheetProvider } from './SheetContext';

/** State and subscriptions that last as long as one account is signed in. */
export function SignedInProviders({ children }: PropsWithChildren): ReactElement {
  useUserRefresh();
  useLiveNotifications();
  useMessageToasts();
  // Sheets render in this provider, so it is the innermost one.
  return (
    <DiscoverProvider>
      <SheetProvider>{children}</SheetProvider>
    </DiscoverProvider>
  );
}
