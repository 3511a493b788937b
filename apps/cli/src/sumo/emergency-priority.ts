// Gives each vehicle of class `emergency` a tracker, and feeds its fixes to the server's own priority control.
import { PriorityControl, SignalMap } from '@traffic/core/priority';
import { roadNetworkOf } from '@traffic/simulator/sumo';
import type { RunHook } from './run-model';

export const emergencyPriority: RunHook = ({ model, simulation, signals }) => {
  const { graph, junctions, placeOf } = roadNetworkOf(
    model,
    signals.map(({ signal }) => signal),
  );
  const sites = junctions.map((site, index) => ({ ...site, id: String(index) }));
  const control = new PriorityControl(new SignalMap(graph, sites), ({ junctionId, approach, segment }) => {
    const { signal, picture } = signals[Number(junctionId)]!;
    const queue = picture?.queues[approach] ?? null;
    return { plan: signal.plan, obstacle: null, queuePerLane: queue === null ? null : queue / graph.lanes[segment!]! };
  });

  return async () => {
    const nowMs = simulation.timeSec * 1000;
    const fleet = [...simulation.vehicles.values()].filter(
      ({ vehicleClass, lane }) => lane && vehicleClass === 'emergency',
    );
    const positions = fleet.length > 0 ? await simulation.positionsOf(fleet) : [];
    fleet.forEach(({ id, speedMs }, index) => {
      const { x, y, bearingDeg } = positions[index]!;
      control.takeFix(id, { atMs: nowMs, location: placeOf(x, y), speedMps: speedMs, headingDeg: bearingDeg }, nowMs);
    });
    control.tick(nowMs);
    for (const { stop } of control.queues.takeChanges()) {
      signals[Number(stop.junctionId)]!.priorityApproach = control.queues.approachServed(stop.junctionId);
    }
  };
};
