// Emergency vehicles on the road and their calls: from the stream, or by polling while it is down.
import { priorityChannel, priorityEndpoints, type PriorityNow } from '@traffic/contract/priority';
import { useOffline } from '@/stores/connection';
import { useMayCall } from './use-account';
import { useLive, useLivePollMs } from './use-live';
import { useRead } from './use-read';

const NOTHING: PriorityNow = { vehicles: [], calls: [] };

/** Empty offline, since a priority lasts seconds and an old one would mislead. */
export function usePriorityNow(): PriorityNow {
  const live = useLive(priorityChannel, '', { enabled: useMayCall(priorityEndpoints.now) });
  const { data } = useRead(priorityEndpoints.now, undefined, { everyMs: useLivePollMs(), transient: true });
  return useOffline() ? NOTHING : (live ?? data ?? NOTHING);
}
