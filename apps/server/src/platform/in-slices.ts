import type { Steps } from '@traffic/core/collections';
import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 3;

/** Works through a long list without keeping an ack or an emergency vehicle's fix waiting for more than a slice. */
export async function inSlices<Item>(items: Iterable<Item>, work: (item: Item) => unknown): Promise<void> {
  let sliceEndsMs = performance.now() + SLICE_MS;
  for (const item of items) {
    work(item);
    if (performance.now() < sliceEndsMs) continue;
    await nextTurn();
    sliceEndsMs = performance.now() + SLICE_MS;
  }
}

export async function finishInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let result!: Result;
  function* keepingResult() {
    result = yield* steps;
  }
  await inSlices(keepingResult(), () => {});
  return result;
}
