import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useStyles';
import { createScreenStyles } from './Screen';

/** Space under the caret for the rest of the field and its error. */
const CARET_CLEARANCE = 48;

interface FormLayoutProps {
  /** A `BottomBar`, which stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Replaces `ScreenBody` in a form: it scrolls the focused field clear of the keyboard. */
export function FormLayout({ footer, children }: FormLayoutProps): ReactElement {
  const styles = useStyles(createScreenStyles);
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: tabBarHeight ?? insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
