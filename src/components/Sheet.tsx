import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetRegistration } from '../context/SheetContext';
import { useStyles } from '../hooks/useStyles';
import { useTheme } from '../hooks/useTheme';
import { defineStyles } from '../utils/theme';
import { DiscardDialog } from './Dialog';
import { SHEET_ANIMATION, SheetBody } from './SheetBody';

const FULL_HEIGHT = ['100%'];

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Asks before closing. */
  isDirty?: boolean;
  /** Keeps the sheet tall while its content changes, as in a searchable list. */
  fullHeight?: boolean;
  /** Rendered in a portal, so contexts provided inside the screen do not reach them. */
  children: ReactNode;
}

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  container: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.hairline,
  },
}));

function SheetContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View accessibilityViewIsModal style={useStyles(createStyles).container}>
      {children}
    </View>
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles(createStyles).background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles(createStyles).handle} />;
}

export function Sheet({ visible, ...sheetProps }: SheetProps): ReactNode {
  // The portal is above the navigator, so the sheet would cover a screen that a toast or link opens.
  const isScreenFocused = useIsFocused();
  // BottomSheetModal slides out by itself when it is unmounted.
  return visible && isScreenFocused ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  title,
  onClose,
  isDirty = false,
  fullHeight = false,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  useSheetRegistration();

  const requestClose = useCallback(() => {
    if (isDirty) setIsConfirming(true);
    else modalRef.current?.dismiss();
  }, [isDirty]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDirty ? 0 : 'close'}
        onPress={() => setIsConfirming(isDirty)}
        style={[backdropProps.style, styles.backdrop]}
      />
    ),
    [isDirty, styles],
  );

  function handleDismiss(): void {
    // The library also reports the end of the exit animation, when the ref is already detached.
    if (modalRef.current) onClose();
  }

  return (
    <>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        stackBehavior="push"
        animationConfigs={SHEET_ANIMATION}
        overDragResistanceFactor={0}
        topInset={insets.top + spacing.xxl}
        snapPoints={fullHeight ? FULL_HEIGHT : undefined}
        enableDynamicSizing={!fullHeight}
        enablePanDownToClose={!isDirty}
        containerComponent={SheetContainer}
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onDismiss={handleDismiss}
      >
        <SheetBody title={title} onClose={requestClose}>
          {children}
        </SheetBody>
      </BottomSheetModal>
      <DiscardDialog
        visible={isConfirming}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
