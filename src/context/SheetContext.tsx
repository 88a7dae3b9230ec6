import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useReducer,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SheetContext = createContext<((countChange: number) => void) | null>(null);

const styles = StyleSheet.create({ screens: { flex: 1 } });

/** Hosts the sheets. Android has no modal view flag, so this hides the screens from TalkBack. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openCount, changeOpenCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <SheetContext value={changeOpenCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise the native screens would be reparented whenever the next prop changes.
          collapsable={false}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const changeOpenCount = use(SheetContext);
  if (!changeOpenCount) throw new Error('useSheetRegistration was called outside SheetProvider.');
  useEffect(() => {
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [changeOpenCount]);
}
