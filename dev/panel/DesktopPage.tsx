import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { useStyles } from '../../src/hooks/useStyles';
import { FONT_SOURCES } from '../../src/utils/fontSources';
import { defineStyles } from '../../src/utils/theme';
import { LatestCodes } from './LatestCodes';
import type { DevUrls } from './panelData';
import { TestLoginList } from './TestLoginList';

const queryClient = new QueryClient();

const createStyles = defineStyles(({ colors, spacing, shadows }) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    padding: spacing.md,
    backgroundColor: colors.sunken,
  },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    overflow: 'hidden',
    borderRadius: 28,
    boxShadow: shadows.floating,
  },
  panel: { maxWidth: 380, maxHeight: '100%' },
  panelContent: { gap: spacing.md, padding: spacing.sm },
}));

function DesktopLayout(urls: DevUrls): ReactNode {
  const styles = useStyles(createStyles);
  const [signInCount, setSignInCount] = useState(0);
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe
          key={signInCount}
          title="Turpai"
          src={signInCount === 0 ? location.href : '/'}
          style={{ flex: 1, border: 0 }}
        />
      </View>
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <AppText role="heading" variant="title">
          Turpai in development
        </AppText>
        <TestLoginList urls={urls} onSignedIn={() => setSignInCount((count) => count + 1)} />
        <LatestCodes mailboxUrl={urls.mailboxUrl} />
        <Button
          label="Open another tab for a second account"
          icon="open-outline"
          variant="plain"
          compact
          onPress={() => window.open('/', '_blank', 'noopener')}
        />
      </ScrollView>
    </View>
  );
}

/** Shows the app in a frame, so that its window, dialogs and sheets have a phone's size. */
export function DesktopPage(urls: DevUrls): ReactNode {
  const [areFontsLoaded] = useFonts(FONT_SOURCES);
  return (
    <ThemeProvider>
      <QueryClientProvider client={queryClient}>
        {areFontsLoaded && <DesktopLayout {...urls} />}
      </QueryClientProvider>
    </ThemeProvider>
  );
}
