// Reads the worst open incidents before anyone asks, so that they open at once, and open offline too.
import { useQueryClient } from '@tanstack/react-query';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { useEffect, useState } from 'react';
import { call } from '@/services/api/call';
import { readKey, useRead } from './use-read';

const MOST_AHEAD = 5;
/** Opening one reads it again in any case, so this copy need only be roughly current. */
const RENEW_AFTER_MS = 5 * 60_000;
/** The first screen's own reads go first, since a browser sends only six at a time. */
const AFTER_OPENING_MS = 2_000;

export function useIncidentsAhead(): void {
  const cache = useQueryClient();
  const { data, dataUpdatedAt } = useRead(incidentEndpoints.list);
  const [opening, setOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setOpening(false), AFTER_OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (opening) return;
    for (const { id } of data?.slice(0, MOST_AHEAD) ?? []) {
      for (const declared of [incidentEndpoints.get, strategyEndpoints.board]) {
        const input = { params: { id } };
        const queryKey = readKey(declared, input);
        const isRecent = dataUpdatedAt - (cache.getQueryState(queryKey)?.dataUpdatedAt ?? 0) < RENEW_AFTER_MS;
        if (!isRecent) void cache.prefetchQuery({ queryKey, queryFn: () => call(declared, input) });
      }
    }
  }, [cache, data, dataUpdatedAt, opening]);
}
