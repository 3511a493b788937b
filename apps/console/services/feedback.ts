// How the console tells the user that something worked or failed: a toast, and a tap on the phone.
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { toast } from 'react-hot-toast/headless';
import { Platform } from 'react-native';

function vibrate(type: NotificationFeedbackType) {
  if (Platform.OS !== 'web') void notificationAsync(type);
}

export const feedback = {
  success(message?: string) {
    vibrate(NotificationFeedbackType.Success);
    if (message) toast.success(message);
  },
  alert(content: ReactElement, id: string) {
    vibrate(NotificationFeedbackType.Warning);
    toast.custom(content, { id });
  },
  error(message: string) {
    vibrate(NotificationFeedbackType.Error);
    // The same refusal again takes the place of the first.
    toast.error(message, { id: message });
  },
  dismiss: (id: string) => toast.remove(id),
  dismissAll: () => toast.removeAll(),
};
