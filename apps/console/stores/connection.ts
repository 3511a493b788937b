// What the offline banner and the disabled actions go by.
import { create } from 'zustand';

interface Connection {
  networkUp: boolean;
  /** False from a call that got no answer until the next one that does. */
  serverAnswers: boolean;
  streamOpen: boolean;
  /** When data last arrived, by the server's clock. */
  updatedAt?: number;
}

export const useConnection = create<Connection>(() => ({ networkUp: true, serverAnswers: true, streamOpen: false }));

export const useOffline = (): boolean => useConnection((state) => !state.networkUp || !state.serverAnswers);
