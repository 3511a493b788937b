// The once-a-second step of every junction. It works from memory and never waits for the database.
import { setTimeout as sleep } from 'node:timers/promises';
import { inSlices, type TenantContext } from '../../../platform';
import type { Network } from '../../network';
import type { Traffic } from '../../traffic';
import type { RunningJunction } from '../domain/running-junction';
import type { JunctionBoard } from './junction-board';
import { neighbourLinker } from './neighbours';

/** Floating car speeds are pooled over this much of an approach, since one cell is mostly noise. */
const POOLED_SEGMENTS = 4;
/** Lamps are pushed as they change. This is for a console that has only just begun to watch. */
const QUIET_PUSH_EVERY_SEC = 3;
/** A neighbour's sensing comes and goes, and its control is made anew when its plan changes. */
const RELINK_EVERY_SEC = 5;
const RELEASE_PATIENCE_MS = 1_000;
const RELEASE_CHECK_MS = 20;

export function startControlLoop(
  context: TenantContext,
  board: JunctionBoard,
  { network, traffic }: { network: Network; traffic: Traffic },
) {
  const { clock, log } = context;
  const linkNeighbours = neighbourLinker(network, board);
  const recordLoopTime = context.metrics.duration('traffic_control_loop_seconds', 'One pass over all junctions');

  function speedRatioOf(segments: number[]): number | null {
    const ratios = segments.slice(0, POOLED_SEGMENTS).flatMap((segment) => {
      const speedKmh = traffic.recentSpeedKmh(segment);
      return speedKmh === undefined ? [] : [speedKmh / network.graph.freeFlowKmh[segment]!];
    });
    return ratios.length > 0 ? ratios.reduce((total, ratio) => total + ratio) / ratios.length : null;
  }

  function step(junction: RunningJunction, nowMs: number): void {
    const second = Math.floor(nowMs / 1000);
    try {
      if (junction.hasLiveSensing && second % RELINK_EVERY_SEC === 0) linkNeighbours(junction);
      junction.step(nowMs, () => junction.site.approaches.map(({ segments }) => speedRatioOf(segments)));
    } catch (err) {
      // One junction's trouble must neither stop the others nor leave its last request being renewed.
      log.error({ err, junctionId: junction.site.id }, 'A junction could not be controlled, and was released');
      junction.release();
    }
    board.announce(junction);
    const hasQueues = junction.watch.picture.queues.some((queue) => queue !== null);
    if (hasQueues || second % QUIET_PUSH_EVERY_SEC === 0) board.pushLive(junction);
  }

  context.every(1000, async () => {
    const startedMs = performance.now();
    await inSlices(board.controlled(), (junction) => step(junction, clock.now()));
    recordLoopTime((performance.now() - startedMs) / 1000);
  });

  // Holds and claims stay stored, and are asked for again by whichever process takes over.
  context.onStop(async () => {
    if (!context.holdsLease()) return;
    const released = board.controlled().filter((junction) => junction.retire());
    const isWaiting = ({ controller }: RunningJunction) =>
      controller?.health().link === 'online' && !controller.answer();
    for (let waitedMs = 0; waitedMs < RELEASE_PATIENCE_MS && released.some(isWaiting); waitedMs += RELEASE_CHECK_MS) {
      await sleep(RELEASE_CHECK_MS);
    }
  });
}
