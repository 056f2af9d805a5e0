import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A phone without a vibration motor rejects, and the action itself has still happened.
const felt = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  tap: (): void => felt(selectionAsync()),
  success: (): void => felt(notificationAsync(NotificationFeedbackType.Success)),
  error: (): void => felt(notificationAsync(NotificationFeedbackType.Error)),
};
