import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device without a vibration motor rejects, and nothing is lost by that.
const attempt = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
  tick: (): void => attempt(selectionAsync()),
  success: (): void => attempt(notificationAsync(NotificationFeedbackType.Success)),
  error: (): void => attempt(notificationAsync(NotificationFeedbackType.Error)),
};
