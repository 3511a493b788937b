// When a topic changes, every console reads it again. An answer that is large and the same for all of them is worked
// out once, and kept until the topic next changes.
import type { TenantStream } from '../tenancy/tenant-stream';

// Bounds how long a value that changes without notice, such as a time last seen, can lag.
const LONGEST_KEPT_MS = 2_000;

export function shareAnswers(topic: string) {
  const kept = new WeakMap<TenantStream, { revision: number; untilMs: number; json: string }>();

  return async (stream: TenantStream, compose: () => Promise<string>): Promise<string> => {
    const revision = stream.revisionOf(topic);
    const earlier = kept.get(stream);
    if (earlier?.revision === revision && performance.now() < earlier.untilMs) return earlier.json;
    const json = await compose();
    kept.set(stream, { revision, untilMs: performance.now() + LONGEST_KEPT_MS, json });
    return json;
  };
}
