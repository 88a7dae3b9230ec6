import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { QueryProvider } from '../context/QueryProvider';
import { SignedInProviders } from '../context/SignedInProviders';
import { useSession } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import { AuthStack } from './AuthStack';
import { LINKS } from './links';
import { createNavigationTheme } from './navigationTheme';
import { SignedInStack } from './SignedInStack';
import { usePendingLink } from './usePendingLink';

export function RootNavigator(): ReactElement {
  const user = useSession()?.user;
  const role = user?.role ?? null;
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const takePendingLink = usePendingLink(role !== null);

  return (
    // The key discards every screen and cached response when the account changes.
    <QueryProvider key={`${user?.id}/${role}`}>
      <NavigationContainer
        theme={navigationTheme}
        linking={role ? { ...LINKS, getInitialURL: takePendingLink } : undefined}
        documentTitle={{ enabled: false }}
      >
        {role ? (
          <SignedInProviders>
            <SignedInStack role={role} />
          </SignedInProviders>
        ) : (
          <AuthStack hasSession={user !== undefined} />
        )}
      </NavigationContainer>
    </QueryProvider>
  );
}
