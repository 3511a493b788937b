// Adds up tiles along a list of segments, hour by hour.
import { HOURS_PER_DAY } from '@traffic/core/time';
import type { HourlyTravel } from '../traffic-types';
import { driveSec } from '../travel-time';
import { groupBy } from './chunk';
import { dayOf, tileOf, type TileSet } from './tiles';

export interface Leg {
  segment: number;
  lengthM: number;
  freeFlowKmh: number;
}

export function sumHourlyTravel(tiles: TileSet, legs: readonly Leg[], fromHour: number, toHour: number): HourlyTravel {
  const column = () => new Float64Array(toHour - fromHour);
  const sums = { fromHour, measuredM: column(), freeFlowSec: column(), measuredSec: column() };
  for (const [number, legsInTile] of groupBy(legs, ({ segment }) => tileOf(segment))) {
    for (let day = dayOf(fromHour); day <= dayOf(toHour - 1); day++) {
      const tile = tiles.at(day, number);
      const endHour = Math.min(toHour, (day + 1) * HOURS_PER_DAY);
      for (let hour = Math.max(fromHour, day * HOURS_PER_DAY); hour < endHour; hour++) {
        for (const { segment, lengthM, freeFlowKmh } of legsInTile) {
          const speedKmh = tile.speedKmh(segment, hour);
          if (Number.isNaN(speedKmh)) continue;
          sums.measuredM[hour - fromHour]! += lengthM;
          sums.freeFlowSec[hour - fromHour]! += driveSec(lengthM, freeFlowKmh);
          sums.measuredSec[hour - fromHour]! += driveSec(lengthM, speedKmh);
        }
      }
    }
  }
  return sums;
}
