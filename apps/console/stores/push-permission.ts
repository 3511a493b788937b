import { create } from 'zustand';
import { pushChannel } from '@/services/push/push-channel';

/** Undefined until the console has asked. */
export const usePushPermission = create<{ granted?: boolean }>(() => ({}));

export async function askForPush(): Promise<boolean> {
  // A prompt that the user leaves open never answers, and until it does, alerts are off.
  const unanswered = setTimeout(() => usePushPermission.setState({ granted: false }), 2_000);
  const granted = await pushChannel.requestPermission();
  clearTimeout(unanswered);
  usePushPermission.setState({ granted });
  return granted;
}
