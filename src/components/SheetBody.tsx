import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { KeyboardEvents, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDebouncedCallback } from 'use-debounce';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { defineStyles } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export const SHEET_ANIMATION = { duration: 220 };
/** The space kept above the focused input, for its label. */
const LABEL_CLEARANCE = 52;

interface SheetBodyProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const createStyles = defineStyles(({ spacing }) => ({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
}));

/** A sheet's scrolling content, which keeps the focused field clear of the keyboard. */
export function SheetBody({ title, onClose, children }: SheetBodyProps): ReactElement {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  // Delayed, because the library locks scrolling while the sheet grows.
  const scrollToFocusedInput = useDebouncedCallback(() => {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) }),
    );
  }, SHEET_ANIMATION.duration);

  useEffect(() => {
    // This event also fires when the focus moves while the keyboard is open.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  // The sheet is sized by its content, so this padding lifts it above the keyboard.
  const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.lg;
  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View
        ref={contentRef}
        role="dialog"
        aria-label={title}
        style={[styles.content, { paddingBottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" align="left" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
