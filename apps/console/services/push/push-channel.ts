// How alerts reach this device. There is no push vendor, so the one channel is fed by the console's own connection,
// and a closed app hears nothing.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { OperatorAlert } from '@traffic/contract/alerts';
import { sessionEndpoints } from '@traffic/contract/identity';
import { randomUUID } from 'expo-crypto';
import { call } from '../api/call';
import { storageKeys } from '../storage/keys';
import { notifier } from './notifier';

export interface PushChannel {
  /** Whether the system lets the console show notifications. */
  requestPermission(): Promise<boolean>;
  /** Stores this device's token as the user's `pushToken`, and returns it. */
  registerToken(): Promise<string>;
  /** Returns the function that stops listening. */
  onAlert(handler: (alert: OperatorAlert) => void): () => void;
}

const handlers = new Set<(alert: OperatorAlert) => void>();

export const pushChannel: PushChannel = {
  requestPermission: () => notifier.requestPermission(),

  async registerToken() {
    const pushToken = (await AsyncStorage.getItem(storageKeys.pushToken)) ?? `local:${randomUUID()}`;
    await AsyncStorage.setItem(storageKeys.pushToken, pushToken);
    await call(sessionEndpoints.setPushToken, { body: { pushToken } });
    return pushToken;
  },

  onAlert(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};

/** Feeds the channel with an alert that the stream or a poll has brought. */
export const raiseLocally = (alert: OperatorAlert): void => handlers.forEach((handler) => handler(alert));
