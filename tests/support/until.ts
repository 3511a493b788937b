import { setTimeout as sleep } from 'node:timers/promises';

/** For set-up and benchmarks, where `expect.poll` is not at hand. A check that throws has simply not come true yet. */
export async function until(what: string, holds: () => unknown, patienceMs = 30_000): Promise<void> {
  const deadlineMs = performance.now() + patienceMs;
  for (let cause: unknown; ; await sleep(20)) {
    try {
      if (await holds()) return;
    } catch (error) {
      cause = error;
    }
    if (performance.now() > deadlineMs) throw new Error(`Gave up waiting for ${what}`, { cause });
  }
}
