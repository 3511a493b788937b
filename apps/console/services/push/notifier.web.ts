// The browser's notifications, and a chime, which needs no permission.
import type { Notifier } from './notifier.types';

const CHIME_HZ = [880, 1175, 880];
const NOTE_SEC = 0.18;

let speaker: AudioContext | undefined;

function chime() {
  const audio = (speaker ??= new AudioContext());
  // Until the user has touched the page it stays suspended, and the notes would pile up for later.
  if (audio.state === 'suspended' && !navigator.userActivation?.hasBeenActive) return;
  void audio.resume();
  CHIME_HZ.forEach((frequency, index) => {
    const startSec = audio.currentTime + index * NOTE_SEC;
    const note = new OscillatorNode(audio, { frequency });
    const volume = new GainNode(audio, { gain: 0 });
    volume.gain.setValueAtTime(0.25, startSec).exponentialRampToValueAtTime(0.001, startSec + 2 * NOTE_SEC);
    note.connect(volume).connect(audio.destination);
    note.start(startSec);
    note.stop(startSec + 2 * NOTE_SEC);
  });
}

// Browsers on phones have the name, but show notifications only through a service worker.
const canNotify = () => 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

export const notifier: Notifier = {
  requestPermission: async () => canNotify() && (await Notification.requestPermission()) === 'granted',

  async show({ id, title, body, urgent, onOpen }) {
    if (urgent) chime();
    if (!canNotify() || Notification.permission !== 'granted') return;
    const shown = new Notification(title, { body, tag: id, requireInteraction: urgent });
    shown.onclick = () => {
      window.focus();
      shown.close();
      onOpen();
    };
  },
};
