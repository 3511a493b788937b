// How the console tells the user that something worked or failed: a toast, and a tap on the phone.
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { toast } from 'sonner-native';

const ERROR_SHOWN_MS = 8_000;

function vibrate(type: NotificationFeedbackType) {
  if (Platform.OS !== 'web') void notificationAsync(type);
}

export const feedback = {
  success(message?: string) {
    vibrate(NotificationFeedbackType.Success);
    if (message) toast.success(message);
  },
  error(message: string) {
    vibrate(NotificationFeedbackType.Error);
    toast.error(message, { duration: ERROR_SHOWN_MS });
  },
};
