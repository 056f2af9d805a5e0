import { AccessibilityInfo } from 'react-native';
import { showMessage, type MessageOptions } from 'react-native-flash-message';

export interface ToastMessage extends MessageOptions {
  onUndo?: () => void;
}

function show(options: ToastMessage): void {
  showMessage(options);
  AccessibilityInfo.announceForAccessibility(options.message);
}

export const toast = {
  success: (message: string): void => show({ message, type: 'success', duration: 3_000 }),
  /** At the top, where neither the keyboard nor a sheet hides it. */
  error: (message: string): void => show({ message, type: 'danger', duration: 6_000, position: 'top' }),
  undo: (message: string, onUndo: () => void): void =>
    show({ message, type: 'success', duration: 5_000, onUndo }),
};
