// Reading from the server. A read is repeated when its topic changes, and every minute in any case.
import { keepPreviousData, useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CallInput, CallOutput, Endpoint } from '@traffic/contract/endpoint';
import { call } from '@/services/api/call';
import { POLL_MS } from '@/services/api/read-cache';
import { useConnection } from '@/stores/connection';
import { useMayCall } from './use-account';

const POLL_WITHOUT_STREAM_MS = 10_000;

export interface ReadOptions<Data> {
  enabled?: boolean;
  /** Poll faster than usual, for example while something is pending. Undefined keeps the usual pace. */
  everyMs?: number | ((data: Data | undefined) => number | undefined);
  /** Keep showing the last answer while a changed input loads. */
  keepPrevious?: boolean;
  /** Not worth keeping on the device, such as search results. */
  transient?: boolean;
  /** Keep polling while the console is out of sight. */
  inBackground?: boolean;
}

/** What Loaded and List need in order to tell loading, failed and loaded apart. */
export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
  loadMore?(): void;
}

export const readKey = (declared: Endpoint, input?: unknown) => [declared.topic, declared.path, input ?? null];

const useUsualPollMs = () => useConnection((state) => (state.streamOpen ? POLL_MS : POLL_WITHOUT_STREAM_MS));

/**
 * A query renders its screen again only for the properties that have been looked at. A screen's body is drawn after its
 * header, so an answer that came in between would otherwise leave it loading for good.
 */
function followingOutcome<Result extends Read<unknown>>(read: Result): Result {
  void [read.data, read.error];
  return read;
}

/** Does nothing for a role that may not call the endpoint. */
export function useRead<Declared extends Endpoint>(
  declared: Declared,
  input?: CallInput<Declared>,
  { enabled = true, everyMs, keepPrevious, transient, inBackground }: ReadOptions<CallOutput<Declared>> = {},
): UseQueryResult<CallOutput<Declared>> {
  const allowed = useMayCall(declared);
  const usualMs = useUsualPollMs();
  const read = useQuery<CallOutput<Declared>>({
    queryKey: readKey(declared, input),
    queryFn: ({ signal }) => call(declared, input, { signal }),
    enabled: enabled && allowed,
    refetchInterval: ({ state }) => (typeof everyMs === 'function' ? everyMs(state.data) : everyMs) ?? usualMs,
    // What another screen is already keeping fresh need not be read again by each one that opens.
    refetchOnMount: ({ observers }) => observers.filter(({ options }) => options.enabled).length <= 1,
    refetchIntervalInBackground: inBackground,
    placeholderData: keepPrevious ? (keepPreviousData as never) : undefined,
    meta: { transient: transient || Boolean(declared.download) },
  });
  return followingOutcome(read);
}

interface Page<Item> {
  items: Item[];
  next: number | null;
}

/** For endpoints that answer with `pageOf`. `data` is every item loaded so far. */
export function usePagedRead<Declared extends Endpoint>(
  declared: Declared,
  input?: CallInput<Declared>,
  { enabled = true } = {},
) {
  type Item = CallOutput<Declared> extends { items: (infer Listed)[] } ? Listed : never;
  const allowed = useMayCall(declared);
  const { query } = (input ?? {}) as { query?: object };
  const read = useInfiniteQuery({
    queryKey: [...readKey(declared, input), 'pages'],
    queryFn: ({ pageParam, signal }) => {
      const page = { ...input, query: { ...query, before: pageParam ?? undefined } };
      return call(declared, page as never, { signal }) as Promise<Page<Item>>;
    },
    // Null, which is what it would come back as from the copy on the device.
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.next,
    enabled: enabled && allowed,
    refetchInterval: useUsualPollMs(),
  });
  return {
    data: read.data?.pages.flatMap((page) => page.items),
    error: read.error,
    refetch: read.refetch,
    loadMore: read.hasNextPage ? () => void read.fetchNextPage({ cancelRefetch: false }) : undefined,
  };
}
