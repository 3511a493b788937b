// Data that changes every second, such as lamps and vehicle positions.
import { channelKey, type LiveChannel } from '@traffic/contract/stream';
import { useEffect, useState } from 'react';
import { watchChannel } from '@/services/api/stream';
import { useConnection } from '@/stores/connection';

const POLL_IN_PLACE_OF_STREAM_MS = 2_000;

/** The channel's latest message. Undefined before the first one and while the stream is down. */
export function useLive<Data>(channel: LiveChannel<Data>, id?: string, { enabled = true } = {}): Data | undefined {
  const key = channelKey(channel as LiveChannel<unknown>, id);
  const watching = useConnection((state) => state.streamOpen) && enabled;
  const [latest, setLatest] = useState<{ key: string; data: Data }>();

  useEffect(() => {
    if (!watching) return;
    const stop = watchChannel(key, (data) => setLatest({ key, data: data as Data }));
    return () => {
      stop();
      setLatest(undefined);
    };
  }, [key, watching]);

  return watching && latest?.key === key ? latest.data : undefined;
}

/** Pass as `everyMs` to the read that stands in for a live channel while the stream is down. */
export const useLivePollMs = (): number | undefined =>
  useConnection((state) => (state.streamOpen ? undefined : POLL_IN_PLACE_OF_STREAM_MS));
