// What navigation needs to know of a form with unsaved typing. `LeaveGuard` does the asking.
import type { NavigationAction } from '@react-navigation/native';

export const leaving: {
  /** The server has just accepted something, so moving on loses nothing. */
  afterSuccess: boolean;
  /** Set while opening any other screen would replace the form, as in the desk's panel for one record. */
  ask?(move: NavigationAction): void;
} = { afterSuccess: false };

export function leaveAfterSuccess(moveOn: () => void): void {
  leaving.afterSuccess = true;
  try {
    moveOn();
  } finally {
    leaving.afterSuccess = false;
  }
}

/** Returns the way to stop. */
export function askBeforeOpening(ask: (move: NavigationAction) => void): () => void {
  leaving.ask = ask;
  return () => (leaving.ask = undefined);
}
