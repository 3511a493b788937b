// Emergency priority: each fix is decided from memory, and its command leaves before anything is stored.
import { priorityChannel } from '@traffic/contract/priority';
import type { DropReason, EmergencyVehicle, MovingVehicle, PriorityNow } from '@traffic/contract/priority';
import { isMoving, PriorityControl, SignalMap, type ConditionsAt, type Track } from '@traffic/core/priority';
import { isoOf, type TenantContext } from '../../../platform';
import type { Alerts } from '../../alerts';
import type { Audit } from '../../audit';
import type { Identity } from '../../identity';
import type { Network } from '../../network';
import type { Signals } from '../../signals';
import { readMqttFix, type FixReading } from '../domain/read-fix';
import { Runs } from '../domain/runs';
import { callRecordsOf } from './call-records';
import { startEventLog } from './event-log';
import { FIX_TOPIC, startFleet } from './fleet';
import { startJunctionClaims } from './junction-claims';

interface Lower {
  audit: Audit;
  identity: Identity;
  alerts: Alerts;
  network: Network;
  signals: Signals;
}

export type Priority = Awaited<ReturnType<typeof startPriority>>;

const SHOWN_FOR_MS = 60_000;
const MOST_FIXES_A_SECOND = 20;

const conditionsIn =
  ({ signals, network }: Lower): ConditionsAt =>
  ({ junctionId, approach, segment }) => {
    const junction = signals.viewOf(junctionId);
    if (!junction || junction.obstacle === 'no_controller' || junction.obstacle === 'draft_plan') return undefined;
    const queue = junction.queues[approach] ?? null;
    const lanes = segment === undefined ? 1 : network.graph.lanes[segment]!;
    return { plan: junction.plan, obstacle: junction.obstacle, queuePerLane: queue === null ? null : queue / lanes };
  };

export async function startPriority(context: TenantContext, lower: Lower) {
  const { clock, stream } = context;
  const { network, signals } = lower;
  const fleet = await startFleet(context, lower);
  const eventLog = await startEventLog(context, lower);
  const mapNow = () => new SignalMap(network.graph, network.junctions());
  const control = new PriorityControl(mapNow(), conditionsIn(lower));
  const runs = new Runs();
  const records = callRecordsOf(clock, { network, fleet, eventLog, runs, control });
  const onRoad = new Map<EmergencyVehicle, Track>();
  const fixesThisSecond = new Map<string, number>();
  let stopTicking: (() => void) | undefined;

  const movingOf = ([{ id, callSign, kind }, track]: [EmergencyVehicle, Track]): MovingVehicle => {
    const { location, headingDeg, speedMps, atMs } = track;
    return { id, callSign, kind, location, headingDeg, speedKmh: Math.round(3.6 * speedMps), at: isoOf(atMs) };
  };
  const now = (): PriorityNow => ({
    vehicles: [...onRoad].map(movingOf),
    calls: control.queues
      .all()
      .sort((a, b) => a.requestedAtMs - b.requestedAtMs)
      .map(records.viewOf),
  });
  const push = () => stream.push(priorityChannel, '', now);
  const announce = () => {
    push();
    stream.changed('priority-now');
  };
  const claims = startJunctionClaims(context, { signals, control, records, announce });

  function tick(): void {
    fixesThisSecond.clear();
    control.tick(clock.now());
    claims.act();
    claims.renew();
    for (const [vehicle, { atMs }] of onRoad) if (clock.now() - atMs > SHOWN_FOR_MS) onRoad.delete(vehicle);
    push();
    if (onRoad.size > 0) return;
    announce();
    stopTicking?.();
    stopTicking = undefined;
  }

  function decide(vehicle: EmergencyVehicle, fix: FixReading): DropReason | null {
    const count = fixesThisSecond.get(vehicle.id) ?? 0;
    if (!vehicle.active) return 'vehicle_inactive';
    if (typeof fix === 'string') return fix;
    if (count >= MOST_FIXES_A_SECOND) return 'too_frequent';
    const fault = control.takeFix(vehicle.id, fix, clock.now());
    if (fault) return fault;
    const track = control.trackOf(vehicle.id)!;
    if (isMoving(track)) runs.moved(vehicle.id, clock.now());
    fixesThisSecond.set(vehicle.id, count + 1);
    onRoad.set(vehicle, track);
    stopTicking ??= context.every(1000, tick);
    claims.act();
    fleet.sight(vehicle, { lastFix: { at: isoOf(track.atMs), location: track.location } });
    return null;
  }

  function takeFix(vehicleId: string, fix: FixReading): DropReason | null {
    const vehicle = fleet.get(vehicleId);
    if (!vehicle) return 'vehicle_inactive';
    const reason = decide(vehicle, fix);
    if (reason) fleet.sight(vehicle, { lastDropped: { at: isoOf(clock.now()), reason } });
    return reason;
  }

  for (const { vehicleId, outcome } of eventLog.recent) {
    runs.moved(vehicleId, clock.now());
    if (outcome === 'granted') runs.isNews(vehicleId, 'granted');
  }
  const cut = eventLog.recent.filter(({ cause }) => cause === 'server_restart');
  control.resume(
    cut.map((event) => ({ ...event, wasServed: event.outcome === 'granted' })),
    clock.now(),
  );
  network.events.on('changed', () => control.useMap(mapNow()));
  network.events.on('junctionsChanged', () => control.useMap(mapNow()));
  context.broker.onMessage(FIX_TOPIC, (vehicleId, payload) => takeFix(vehicleId, readMqttFix(payload, clock.now())));
  fleet.events.on('withdrawn', (vehicleId) => {
    control.forget(vehicleId, 'vehicle_removed', clock.now());
    for (const vehicle of onRoad.keys()) if (vehicle.id === vehicleId) onRoad.delete(vehicle);
    claims.act();
  });
  context.onStop(() => {
    for (const { id } of onRoad.keys()) control.forget(id, 'server_restart', clock.now());
    claims.act();
  });
  context.metrics.gauge(
    'traffic_priority_calls',
    'Emergency priority calls in force',
    () => control.queues.all().length,
  );

  return { fleet, takeFix, now, listEvents: eventLog.list };
}
