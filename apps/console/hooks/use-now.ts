import { useEffect, useState } from 'react';
import { serverNow, useSession } from '@/stores/session';

/** The server's time in milliseconds, renewed at the given pace. Use 1000 for a countdown. */
export function useNow(everyMs = 15_000): number {
  const clockOffsetMs = useSession((session) => session.clockOffsetMs);
  const [now, setNow] = useState(() => ({ at: serverNow(), clockOffsetMs }));
  useEffect(() => {
    const tick = () => setNow({ at: serverNow(), clockOffsetMs: useSession.getState().clockOffsetMs });
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now.at - now.clockOffsetMs + clockOffsetMs;
}
