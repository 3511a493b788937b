// A city in motion: traffic, mishaps, lamps, signs and an ambulance, a second at a time.
import type { TrackerFix } from '@traffic/contract/priority';
import type { RoadNetwork } from '@traffic/core/graph';
import type { SignalPlan } from '@traffic/core/plans';
import { seededRandom } from '@traffic/core/random';
import type { MinuteReadings } from '@traffic/core/readings';
import { MINUTE_MS, minuteAt } from '@traffic/core/time';
import { Cabinet } from '../controller';
import type { SimulatedSign } from '../field';
import { TrafficModel } from '../traffic';
import { Ambulance } from './ambulance';
import { layOutCorridors } from './layout';
import { mishapDiary } from './mishap-diary';
import { StreetJunction, type StreetController } from './street-junction';

export interface CityOptions {
  seed: number;
  timezone: string;
  /** The first accident is under way at this moment, and the others follow it. */
  foundedAtMs: number;
}

export interface CityEquipment {
  /** By the network's junctions; undefined for one with no controller. */
  controllers: (StreetController | undefined)[];
  signs: { segment: number; sign: SimulatedSign }[];
}

export class SimulatedCity {
  private readonly model: TrafficModel;
  private readonly junctions: StreetJunction[];
  private readonly ambulance: Ambulance;
  private readonly mishapsAt: ReturnType<typeof mishapDiary>;
  private readonly fixedTime: (Cabinet | undefined)[];
  private minute = 0;

  /** `plans` are by junction, and run the lamps in the past, when no controller was connected. */
  constructor(network: RoadNetwork, plans: (SignalPlan | undefined)[], { seed, timezone, foundedAtMs }: CityOptions) {
    this.model = new TrafficModel(network.graph, { seed, timezone });
    this.junctions = network.junctions.map(({ approaches }) => new StreetJunction(this.model.roads, approaches));
    this.ambulance = new Ambulance(this.model, seededRandom(seed + 1));
    this.mishapsAt = mishapDiary(network, layOutCorridors(network), this.model.demand.peakFlow, foundedAtMs);
    this.fixedTime = plans.map((plan) => plan && new Cabinet(plan));
  }

  /** Runs one whole minute as fast as it can, on the fixed plans. */
  replayMinute(minute: number): MinuteReadings {
    for (let nowMs = minute * MINUTE_MS; minuteAt(nowMs) === minute; nowMs += 1000) this.replaySecond(nowMs);
    return this.model.closeMinute(minute);
  }

  replaySecond(nowMs: number): void {
    this.fixedTime.forEach((cabinet, index) =>
      this.junctions[index]!.show(cabinet?.plan, cabinet?.tick(nowMs) ?? null),
    );
    this.step(nowMs);
  }

  /** Runs the present second with the equipment in the loop. Gives the ambulance's fix while it is out. */
  liveSecond(nowMs: number, { controllers, signs }: CityEquipment): TrackerFix | undefined {
    const { model } = this;
    controllers.forEach((controller, index) => {
      if (controller) this.junctions[index]!.run(controller);
      else this.junctions[index]!.show(undefined, null);
    });
    model.signedLimitsKmh.clear();
    model.detourSigns.clear();
    for (const { segment, sign } of signs) {
      sign.link.tick();
      if (sign.limitKmh !== null) model.signedLimitsKmh.set(segment, sign.limitKmh);
      if (sign.text !== null) model.detourSigns.add(segment);
    }
    this.step(nowMs);
    return this.ambulance.tick(nowMs);
  }

  /** Ends a minute that was run a second at a time. */
  closeMinute(minute: number): MinuteReadings {
    return this.model.closeMinute(minute);
  }

  private step(nowMs: number): void {
    if (minuteAt(nowMs) !== this.minute) this.model.beginMinute((this.minute = minuteAt(nowMs)), this.mishapsAt(nowMs));
    this.model.step();
  }
}
