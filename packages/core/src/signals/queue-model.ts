// The traffic that a junction has to serve: for each stop-line lane, packets of vehicles in order of arrival.
import type { JunctionModel } from './junction-model';
import { tuning } from './tuning';

/** One vehicle, the chance of one, or a few that are expected but not yet seen. */
export interface Packet {
  /** When it would cross the stop line if nothing held it up, from now. */
  arrivalSec: number;
  vehicles: number;
  /** What one second of delay to it costs. */
  cost: number;
  moving: boolean;
  /** By the lane's groups, adding up to 1. */
  mix: number[];
}

/** Flat arrays, since the search walks them thousands of times a decision. One set serves every junction in turn. */
export class QueueModel {
  arrivalSec = new Float64Array(0);
  vehicles = new Float64Array(0);
  cost = new Float64Array(0);
  moving = new Uint8Array(0);
  /** By phase, then packet: the share that has green, and the share that has to give way. */
  green = new Float64Array(0);
  givingWay = new Float64Array(0);
  /** By phase, then packet: how long it takes to cross. */
  takesSec = new Float64Array(0);
  packets: Packet[] = [];
  /** By lane, its first packet; one more entry ends the last lane. */
  first: number[] = [];

  load({ lanes, lamps }: JunctionModel, byLane: Packet[][], headwaysSec: number[][][]): void {
    const count = byLane.reduce((total, packets) => total + packets.length, 0);
    this.reserve(count, lamps.length);
    this.packets = [];
    this.first = [];
    byLane.forEach((packets, lane) => {
      const { groups } = lanes[lane]!;
      this.first.push(this.packets.length);
      for (const packet of packets.sort((a, b) => a.arrivalSec - b.arrivalSec)) {
        const index = this.packets.push(packet) - 1;
        this.arrivalSec[index] = packet.arrivalSec;
        this.vehicles[index] = packet.vehicles;
        this.cost[index] = packet.cost / (1 + (packet.arrivalSec / tuning.discountSec) ** 2);
        this.moving[index] = Number(packet.moving);
        let mostGreen = 1e-9;
        for (let phase = 0; phase < lamps.length; phase++) {
          let green = 0;
          let givingWay = 0;
          let headwaySec = 0;
          for (let turn = 0; turn < groups.length; turn++) {
            const lamp = lamps[phase]![groups[turn]!];
            headwaySec += packet.mix[turn]! * headwaysSec[phase]![lane]![turn]!;
            if (lamp !== 'red') green += packet.mix[turn]!;
            if (lamp === 'permissive') givingWay += packet.mix[turn]!;
          }
          this.green[phase * count + index] = green;
          this.givingWay[phase * count + index] = givingWay;
          this.takesSec[phase * count + index] = packet.vehicles * headwaySec;
          mostGreen = Math.max(mostGreen, green);
        }
        // A packet whose turns share no phase must still be able to leave in its likeliest one.
        for (let phase = 0; phase < lamps.length; phase++) this.green[phase * count + index]! /= mostGreen;
      }
    });
    this.first.push(count);
  }

  private reserve(count: number, phases: number): void {
    if (count <= this.cost.length && count * phases <= this.green.length) return;
    const size = 2 * count;
    [this.arrivalSec, this.vehicles, this.cost] = [
      new Float64Array(size),
      new Float64Array(size),
      new Float64Array(size),
    ];
    [this.green, this.givingWay] = [new Float64Array(size * phases), new Float64Array(size * phases)];
    this.takesSec = new Float64Array(size * phases);
    this.moving = new Uint8Array(size);
  }
}
