// Turns the on and off of detector logics into each second's loop counts and occupancy.
import type { RsmpMapping } from '@traffic/contract/rsmp-mapping';
import type { SensorReport } from '@traffic/core/plans';

export function detectorReader({ detectors }: RsmpMapping, startMs: number) {
  const loops = detectors.map((detector) => ({ ...detector, state: '-', count: 0, coveredMs: 0 }));
  let [periodStartMs, accountedToMs] = [startMs, startMs];

  function accountTo(nowMs: number): void {
    for (const loop of loops) if (loop.state === '1') loop.coveredMs += nowMs - accountedToMs;
    accountedToMs = nowMs;
  }

  return {
    take(status: string, nowMs: number): void {
      accountTo(nowMs);
      for (const loop of loops) {
        const state = status[loop.logic - 1] ?? '-';
        if (state === '1' && loop.state === '0') loop.count++;
        loop.state = state;
      }
    },

    /** Everything since the last call. */
    drain(nowMs: number): SensorReport[] {
      accountTo(nowMs);
      const reports = new Map<number, Required<Pick<SensorReport, 'approach' | 'loops'>>>();
      for (const loop of loops.filter(({ state }) => state !== '-')) {
        const { approach, lane, distanceM, count, coveredMs } = loop;
        const occupancy = Math.min(1, Math.max(0, coveredMs / Math.max(1, nowMs - periodStartMs)));
        if (!reports.has(approach)) reports.set(approach, { approach, loops: [] });
        reports.get(approach)!.loops.push({ lane, distanceM, count, occupancy });
        [loop.count, loop.coveredMs] = [0, 0];
      }
      periodStartMs = nowMs;
      return [...reports.values()];
    },
  };
}
