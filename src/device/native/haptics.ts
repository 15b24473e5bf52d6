import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from '../system';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const haptics: Haptics = {
  playFeedback(kind) {
    // Feedback is optional, so a phone that cannot vibrate is not an error.
    notificationAsync(FEEDBACK_TYPES[kind]).catch(() => undefined);
  },
};
