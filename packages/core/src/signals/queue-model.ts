// The traffic that a junction has to serve: for each stop-line lane, packets of vehicles in order of arrival.
import { sum } from '../collections';
import type { Lamp } from '../plans';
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

  /** `flows` are vehicles a second by lane, which those who give way have to cross. */
  load({ lanes, lamps, opposing }: JunctionModel, byLane: Packet[][], flows: number[]): void {
    const count = byLane.reduce((total, packets) => total + packets.length, 0);
    this.reserve(count, lamps.length);
    this.packets = [];
    this.first = [];
    byLane.forEach((packets, lane) => {
      const { groups } = lanes[lane]!;
      const giveWaySec = opposing.map(
        (byLane) => tuning.giveWaySecPerFlow * sum(byLane[lane]!.map((other) => flows[other]!)),
      );
      this.first.push(this.packets.length);
      for (const packet of packets.sort((a, b) => a.arrivalSec - b.arrivalSec)) {
        const index = this.packets.push(packet) - 1;
        this.arrivalSec[index] = packet.arrivalSec;
        this.vehicles[index] = packet.vehicles;
        this.cost[index] = packet.cost;
        this.moving[index] = Number(packet.moving);
        const sameMix = index > this.first[lane]! && this.packets[index - 1]!.mix === packet.mix;
        if (!sameMix) this.shareOut(packet.mix, groups, lamps, index, count);
        for (let phase = 0, at = index; phase < lamps.length; phase++, at += count) {
          if (sameMix) {
            this.green[at] = this.green[at - 1]!;
            this.givingWay[at] = this.givingWay[at - 1]!;
          }
          this.takesSec[at] = packet.vehicles * (tuning.headwaySec + this.givingWay[at]! * giveWaySec[phase]!);
        }
      }
    });
    this.first.push(count);
  }

  private shareOut(mix: number[], groups: number[], lamps: Lamp[][], index: number, count: number): void {
    let mostGreen = 1e-9;
    for (let phase = 0, at = index; phase < lamps.length; phase++, at += count) {
      this.green[at] = this.givingWay[at] = 0;
      for (let turn = 0; turn < groups.length; turn++) {
        const lamp = lamps[phase]![groups[turn]!];
        if (lamp !== 'red') this.green[at]! += mix[turn]!;
        if (lamp === 'permissive') this.givingWay[at]! += mix[turn]!;
      }
      mostGreen = Math.max(mostGreen, this.green[at]!);
    }
    // A packet whose turns share no phase must still be able to leave in its likeliest one.
    for (let phase = 0; phase < lamps.length; phase++) this.green[phase * count + index]! /= mostGreen;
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
