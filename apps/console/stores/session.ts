// Who is signed in, and to which server.
import type { Tenant, User } from '@traffic/contract/identity';
import { create } from 'zustand';

export interface Account {
  user: User;
  tenant: Tenant;
}

interface Session {
  restored: boolean;
  serverUrl: string;
  token?: string;
  account?: Account;
  /** How far the server's clock is ahead of this device's. */
  clockOffsetMs: number;
  /** The server ended the last session, so Sign-in says why it is showing. */
  expired: boolean;
}

export const useSession = create<Session>(() => ({ restored: false, serverUrl: '', clockOffsetMs: 0, expired: false }));

/** Ages and countdowns are judged by this clock, never by the device's own. */
export const serverNow = (): number => Date.now() + useSession.getState().clockOffsetMs;
