import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../services/api/http';

export type ToastType = 'success' | 'error' | 'info';

interface ToastOptions {
  type?: ToastType;
  detail?: string;
  onPress?: () => void;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const { type = 'success', detail, onPress } = options;
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
  Toast.show({
    type,
    text1: message,
    text2: detail,
    visibilityTime: type === 'success' ? 2500 : 5000,
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { type: 'error' });
}
