import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

/** One toast shows at a time; a new one replaces it. */
export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ type: 'note', text1: message, props: { action }, visibilityTime: action ? 8000 : 4000 });
  AccessibilityInfo.announceForAccessibility(message);
}
