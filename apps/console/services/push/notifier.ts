// Local notifications on the phone.
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Linking } from 'react-native';
import type { Notifier } from './notifier.types';

const CHANNEL_ID = 'alerts';
const MOST_REMEMBERED = 100;

const openers = new Map<string, () => void>();

Notifications.setNotificationHandler({
  // In the foreground the console shows its own toast, so the system only lists the alert and sounds it.
  handleNotification: async ({ request }) => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: Boolean(request.content.sound),
    shouldSetBadge: false,
  }),
});
Notifications.addNotificationResponseReceivedListener(({ notification }) =>
  openers.get(notification.request.identifier)?.(),
);

export const notifier: Notifier = {
  async requestPermission() {
    // Android asks the user only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t('screens.Alerts'),
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  openSettings: () => Linking.openSettings(),

  async show({ id, title, body, urgent, onOpen }) {
    openers.set(id, onOpen);
    if (openers.size > MOST_REMEMBERED) openers.delete(openers.keys().next().value!);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: urgent },
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
