import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import type { LoadState } from '../hooks/useLoadState';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { PullToRefresh } from './PullToRefresh';

interface ScreenBodyProps extends Omit<
  ScrollViewProps,
  'contentContainerStyle' | 'refreshControl'
> {
  /** Enables pull to refresh. */
  loadState?: LoadState;
}

export const createScreenStyles = defineStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
}));

/** The page. Its header and bottom bar apply the safe-area insets. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles(createScreenStyles).screen}>{children}</View>;
}

/** A scrolling column of cards inside the gutter. */
export function ScreenBody({ loadState, children, ...scrollProps }: ScreenBodyProps): ReactElement {
  const styles = useStyles(createScreenStyles);
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
      refreshControl={
        loadState && (
          <PullToRefresh refreshing={loadState.isRefreshing} onRefresh={loadState.refresh} />
        )
      }
      {...scrollProps}
    >
      {children}
      <View style={{ height: bottomInset }} />
    </ScrollView>
  );
}
