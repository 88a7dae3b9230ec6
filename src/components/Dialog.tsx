import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles } from '../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

type DiscardDialogProps = Pick<DialogProps, 'visible' | 'onConfirm' | 'onCancel'> &
  Partial<Pick<DialogProps, 'title' | 'message'>>;

const createStyles = defineStyles(({ colors, spacing, radii }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '90%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingBottom: spacing.md },
}));

export function Dialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  destructive = false,
  busy = false,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}

            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? <AppText tone="inkSoft">{message}</AppText> : null}
            {children}
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={busy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" disabled={busy} onPress={onCancel} />
        </View>
      </View>
    </Modal>
  );
}

export function DiscardDialog(dialogProps: DiscardDialogProps): ReactElement {
  return (
    <Dialog
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...dialogProps}
    />
  );
}
