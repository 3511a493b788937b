import { junctionChannel, junctionEndpoints, type JunctionLive } from '@traffic/contract/junctions';
import { useOffline } from '@/stores/connection';
import { useLive, useLivePollMs } from './use-live';
import { useRead } from './use-read';

/** A junction's lamps and queues. Undefined offline: an old green must never look like a live one. */
export function useJunctionLive(id: string): JunctionLive | undefined {
  const pushed = useLive(junctionChannel, id);
  const polled = useRead(junctionEndpoints.live, { params: { id } }, { everyMs: useLivePollMs(), transient: true });
  const offline = useOffline();
  return offline ? undefined : (pushed ?? (polled.isFetchedAfterMount && !polled.isError ? polled.data : undefined));
}
