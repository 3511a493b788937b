// How the console tells the user that something worked or failed: a toast, and a tap on the phone.
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { toast } from 'sonner-native';
import type { SystemNotice } from './push/notifier.types';

const ERROR_SHOWN_MS = 8_000;
const ALERT_SHOWN_MS = 10_000;

function vibrate(type: NotificationFeedbackType) {
  if (Platform.OS !== 'web') void notificationAsync(type);
}

export const feedback = {
  success(message?: string) {
    vibrate(NotificationFeedbackType.Success);
    if (message) toast.success(message);
  },
  alert({ id, title, body, urgent, onOpen }: SystemNotice, openLabel: string) {
    vibrate(NotificationFeedbackType.Warning);
    const onClick = () => {
      toast.dismiss(id);
      onOpen();
    };
    toast[urgent ? 'warning' : 'info'](title, {
      id,
      description: body,
      duration: ALERT_SHOWN_MS,
      action: { label: openLabel, onClick },
    });
  },
  /** A toast with the `id` of one on screen takes its place. */
  error(message: string, options?: { id: string }) {
    vibrate(NotificationFeedbackType.Error);
    toast.error(message, { ...options, duration: ERROR_SHOWN_MS });
  },
};
