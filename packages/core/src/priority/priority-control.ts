// Emergency priority for a whole city: fixes go in, and calls for a green come out.
import { distanceM } from '../geo';
import type { SegmentMatch } from '../graph';
import { CallQueues, type Call, type DenialCause, type EndCause } from './call-queues';
import { faultOf, isMoving, SILENCE_SEC, trackAfter, WANDER_M, type Fix, type FixFault, type Track } from './fixes';
import { arrivalSec, isTimeToCall, type ApproachConditions } from './green-timing';
import { locate, segmentsReached } from './locate';
import { Resumption, type CutCall } from './resumption';
import type { SignalMap, StopAhead, StopLine } from './signal-map';

/** Undefined for an approach whose signals the centre does not control. */
export type ConditionsAt = (line: StopLine) => (ApproachConditions & { obstacle: DenialCause | null }) | undefined;

interface Vehicle {
  track: Track;
  heardAtMs: number;
  /** Where it was last placed. A standing vehicle's fixes wander, and do not move it. */
  placed: Track;
  match: SegmentMatch | undefined;
  stops: StopAhead[];
  /** By junction. An ended call stays while the vehicle is near, so that it is not simply made again. */
  calls: Map<string, Call>;
  /** The junctions that its last fix would have called, but for a restart. */
  putOff: Set<string>;
}

/** One stray fix does not cost a vehicle its green. */
const STRAYING_SEC = 2;
const STOP_LINE_SLACK_M = 15;
const CALL_AGAIN_SEC = 10;

export class PriorityControl {
  readonly queues = new CallQueues();
  private readonly vehicles = new Map<string, Vehicle>();
  private resumption = new Resumption();
  /** Denied calls whose junction has been seen out of order, so that its recovery is news. */
  private readonly obstructed = new WeakSet<Call>();

  constructor(
    private map: SignalMap,
    private readonly conditionsAt: ConditionsAt,
  ) {}

  /** After the network has changed. Each vehicle is placed afresh by its next fix. */
  useMap(map: SignalMap): void {
    this.map = map;
    for (const vehicle of this.vehicles.values()) vehicle.match = undefined;
  }

  trackOf(vehicleId: string): Track | undefined {
    return this.vehicles.get(vehicleId)?.track;
  }

  /** After a restart. These calls are made again in their turn, even by a vehicle that is standing in the queue. */
  resume(cut: readonly CutCall[], nowMs: number): void {
    this.resumption = new Resumption(cut, nowMs);
  }

  /** Null when the fix was used. */
  takeFix(vehicleId: string, fix: Fix, nowMs: number): FixFault | null {
    const known = this.vehicles.get(vehicleId);
    const fault = faultOf(fix, known?.track, nowMs);
    if (fault) return fault;

    const track = trackAfter(fix, known?.track, nowMs);
    const resumedDeg = this.resumption.headingOf(vehicleId, nowMs);
    track.headingDeg ??= resumedDeg ?? null;
    const underWay = resumedDeg !== undefined || isMoving(track);
    const vehicle = known ?? {
      track,
      heardAtMs: nowMs,
      placed: track,
      match: undefined,
      stops: [],
      calls: new Map(),
      putOff: new Set(),
    };
    this.vehicles.set(vehicleId, Object.assign(vehicle, { track, heardAtMs: nowMs }));
    const travelledM = distanceM(vehicle.placed.location, track.location);
    if (underWay || travelledM > WANDER_M) {
      vehicle.placed = track;
      vehicle.match = locate(this.map.graph, track, vehicle.match);
      vehicle.stops = this.map.stopsAhead(track, vehicle.match);
    }
    this.followCalls(vehicle, travelledM, nowMs);
    const wanted = vehicle.stops.filter(
      ({ junctionId }) => underWay || vehicle.calls.has(junctionId) || vehicle.putOff.has(junctionId),
    );
    vehicle.putOff.clear();
    for (const stop of wanted) this.callIfDue(vehicleId, vehicle, stop, nowMs);
    this.resumption.heard(vehicleId, vehicle.putOff);
    return null;
  }

  /** Ends whatever has run out of time. To be called every second. */
  tick(nowMs: number): void {
    for (const [vehicleId, { heardAtMs }] of this.vehicles) {
      if (nowMs - heardAtMs >= SILENCE_SEC * 1000) this.forget(vehicleId, 'tracker_silent', nowMs);
    }
    this.queues.expire(nowMs);
  }

  forget(vehicleId: string, cause: EndCause, nowMs: number): void {
    for (const call of this.vehicles.get(vehicleId)?.calls.values() ?? []) this.queues.end(call, cause, nowMs);
    this.vehicles.delete(vehicleId);
  }

  /** The junction's controller cannot serve anyone. */
  deny(junctionId: string, cause: DenialCause, nowMs: number): void {
    for (const call of this.queues.at(junctionId).toReversed()) this.queues.end(call, cause, nowMs);
  }

  private followCalls(vehicle: Vehicle, travelledM: number, nowMs: number): void {
    for (const [junctionId, call] of vehicle.calls) {
      const stop = vehicle.stops.find((ahead) => ahead.junctionId === junctionId);
      if (stop?.approach === call.stop.approach) {
        Object.assign(call, { stop, arrivalSec: arrivalSec(stop, vehicle.track), seenAtMs: nowMs });
      } else if (this.hasPassed(call.stop, vehicle.match, travelledM)) {
        this.queues.end(call, 'passed', nowMs);
      } else if (nowMs - call.seenAtMs >= STRAYING_SEC * 1000) {
        this.queues.end(call, 'turned_off', nowMs);
      }
      if (call.ended && nowMs - call.seenAtMs >= CALL_AGAIN_SEC * 1000) vehicle.calls.delete(junctionId);
    }
  }

  private hasPassed(stop: StopAhead, match: SegmentMatch | undefined, travelledM: number): boolean {
    if (stop.distanceM > 1.5 * travelledM + STOP_LINE_SLACK_M) return false;
    if (stop.segment === undefined || !match) return true;
    return segmentsReached(this.map.graph, stop.segment, travelledM).has(match.segment);
  }

  private callIfDue(vehicleId: string, vehicle: Vehicle, stop: StopAhead, nowMs: number): void {
    const conditions = this.conditionsAt(stop);
    if (!conditions) return;
    const { track } = vehicle;
    const earlier = vehicle.calls.get(stop.junctionId);
    const again = earlier?.stop.approach === stop.approach;
    if (earlier && !earlier.ended) return;
    if (again && !this.mayCallAgain(earlier, conditions.obstacle, nowMs)) return;
    if (!isTimeToCall(stop, track, conditions)) return;
    if (this.resumption.putsOff(vehicleId, stop.junctionId, conditions.obstacle, nowMs))
      return void vehicle.putOff.add(stop.junctionId);

    // A turn that may never be taken is a guess, and must not keep a vehicle that is really coming waiting.
    const rivals = this.queues.at(stop.junctionId).filter((other) => other.stop.approach !== stop.approach);
    if (stop.rank === 'aside' && rivals.length > 0) return;
    for (const rival of rivals) if (rival.stop.rank === 'aside') this.queues.end(rival, 'gave_way', nowMs);

    const call: Call = {
      vehicleId,
      stop,
      requestedAtMs: nowMs,
      arrivalSec: arrivalSec(stop, track),
      seenAtMs: nowMs,
      servedAtMs: null,
      ended: null,
    };
    vehicle.calls.set(stop.junctionId, call);
    this.queues.add(call);
    if (!conditions.obstacle) return;
    this.deny(stop.junctionId, conditions.obstacle, nowMs);
    this.obstructed.add(call);
  }

  private mayCallAgain(call: Call, obstacle: DenialCause | null, nowMs: number): boolean {
    const { stop, ended } = call;
    switch (ended!.cause) {
      case 'turned_off':
      case 'gave_way':
        return true;
      case 'waited_too_long':
        return this.queues.approachServed(stop.junctionId) === null;
      case 'no_contact':
      case 'fault':
      case 'local_control':
      case 'unsupported':
        if (obstacle) this.obstructed.add(call);
        return !obstacle && (this.obstructed.has(call) || nowMs - ended!.atMs >= CALL_AGAIN_SEC * 1000);
      default:
        return false;
    }
  }
}
