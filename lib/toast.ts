import { AccessibilityInfo } from 'react-native';
import { showMessage, type MessageOptions } from 'react-native-flash-message';

export interface ToastMessage extends MessageOptions {
  onUndo?: () => void;
  onOpen?: () => void;
}

function show(options: ToastMessage): void {
  showMessage(options);
  AccessibilityInfo.announceForAccessibility(options.message);
}

export const toast = {
  success: (message: string, onOpen?: () => void): void =>
    show({ message, type: 'success', duration: onOpen ? 5_000 : 3_000, onOpen }),
  /** At the top, where neither the keyboard nor a sheet hides it. */
  error: (message: string): void => show({ message, type: 'danger', duration: 6_000, position: 'top' }),
  /** A message from the server, where the system may not show it. */
  notice: (message: string, description: string, onOpen: () => void): void =>
    show({ message, description, type: 'info', duration: 6_000, position: 'top', onOpen }),
  undo: (message: string, onUndo: () => void): void =>
    show({ message, type: 'success', duration: 5_000, onUndo }),
};
