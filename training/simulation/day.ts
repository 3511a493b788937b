// Simulates one morning of a city in SUMO and keeps where every vehicle was, every ten seconds.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Random } from '@traffic/core/random';
import type { City } from './city';
import { inventObstacles, type Obstacle } from './obstacles';
import { NETWORK_FILE } from './sumo-network';
import { element, runSumoTool, writeXml } from './sumo-tools';

export const DAY_SEC = 130 * 60;
export const FIX_SEC = 10;

/** Columns, in time order. */
export interface Fixes {
  step: Uint16Array;
  vehicle: Uint16Array;
  /** -1 inside a junction. */
  street: Int16Array;
  positionM: Float32Array;
  speedKmh: Float32Array;
}

export interface Day {
  rainy: boolean;
  obstacles: Obstacle[];
  fixes: Fixes;
}

type Departure = [atSec: number, xml: string];

function traffic({ demand, habits }: City, random: Random): Departure[] {
  const level = random.between(0.88, 1.12);
  const peakSec = habits.peakSec + random.normal(0, 240);
  const departures: Departure[] = [];
  for (
    let atSec = 0;
    atSec < DAY_SEC;
    atSec -= (Math.log(1 - random.next()) * 3600) / (level * demand.peakTripsPerHour)
  ) {
    const peak = Math.exp(-(((atSec - peakSec) / habits.peakWidthSec) ** 2) / 2);
    if (!random.chance(habits.offPeakShare + (1 - habits.offPeakShare) * peak)) continue;
    const attributes = {
      id: departures.length,
      type: random.chance(habits.lorryShare) ? 'lorry' : 'car',
      depart: atSec.toFixed(1),
      departLane: 'best',
      departSpeed: 'max',
    };
    const route = element('route', { edges: random.pick(demand.routes).join(' ') });
    departures.push([atSec, element('vehicle', attributes, [route])]);
  }
  return departures;
}

/** An obstacle is a vehicle that appears standing in each blocked lane and vanishes afterwards. */
function blockers(
  { street, positionM, lengthM, lanesBlocked, startSec, endSec }: Obstacle,
  index: number,
): Departure[] {
  const [type, frontM] = [`obstacle${index}`, positionM + lengthM];
  return Array.from({ length: lanesBlocked }, (_, lane) => {
    const place = { departLane: lane, departPos: frontM, arrivalPos: frontM + 1, insertionChecks: 'none' };
    const vehicle = element('vehicle', { id: `${type}.${lane}`, type, depart: startSec, ...place }, [
      element('route', { edges: street }),
      element('stop', { lane: `${street}_${lane}`, endPos: frontM, until: endSec }),
    ]);
    return [startSec, vehicle];
  });
}

function speedSign({ street, limitShare, startSec, endSec }: Obstacle, index: number, city: City): string {
  const { lanes, limitKmh } = city.layout.streets[street]!;
  const laneIds = Array.from({ length: lanes }, (_, lane) => `${street}_${lane}`);
  return element('variableSpeedSign', { id: `sign${index}`, lanes: laneIds.join(' ') }, [
    element('step', { time: startSec, speed: (limitShare * limitKmh) / 3.6 }),
    element('step', { time: endSec, speed: limitKmh / 3.6 }),
  ]);
}

function parseFixes(xml: string): Fixes {
  const columns = { step: [], vehicle: [], street: [], positionM: [], speedKmh: [] } as Record<keyof Fixes, number[]>;
  const pattern = /<timestep time="([\d.]+)"|<vehicle id="(\d+)" speed="([\d.]+)" pos="([\d.]+)" lane="(:?)(\d+)/g;
  let step = 0;
  for (const [, time, vehicle, speed, position, inJunction, street] of xml.matchAll(pattern)) {
    if (time) {
      step = Number(time) / FIX_SEC;
      continue;
    }
    columns.step.push(step);
    columns.vehicle.push(Number(vehicle));
    columns.street.push(inJunction ? -1 : Number(street));
    columns.positionM.push(Number(position));
    columns.speedKmh.push(3.6 * Number(speed));
  }
  return {
    step: new Uint16Array(columns.step),
    vehicle: new Uint16Array(columns.vehicle),
    street: new Int16Array(columns.street),
    positionM: new Float32Array(columns.positionM),
    speedKmh: new Float32Array(columns.speedKmh),
  };
}

export async function simulateDay(city: City, incidents: number, folder: string, random: Random): Promise<Day> {
  const { habits } = city;
  const rainy = random.chance(0.18);
  const pace = habits.pace * (rainy ? random.between(0.75, 0.9) : 1);
  const driver = {
    speedFactor: `normc(${pace},0.1,0.4,1.5)`,
    tau: habits.headwaySec * (rainy ? 1.1 : 1),
    ...habits.manners,
  };
  const obstacles = inventObstacles(city, incidents, DAY_SEC, random);
  const departures = [...traffic(city, random), ...obstacles.flatMap(blockers)].sort(([a], [b]) => a - b);

  await writeXml(join(folder, 'day.rou.xml'), 'routes', [
    element('vType', { id: 'car', length: 4.5, minGap: 2, ...driver }),
    element('vType', { id: 'lorry', length: 11, accel: 1.2, maxSpeed: 25, ...driver }),
    ...obstacles.map(({ lengthM }, index) => element('vType', { id: `obstacle${index}`, length: lengthM })),
    ...departures.map(([, xml]) => xml),
  ]);
  const signs = obstacles.flatMap((obstacle, index) =>
    obstacle.limitShare < 1 ? speedSign(obstacle, index, city) : [],
  );
  await writeXml(join(folder, 'day.add.xml'), 'additional', signs);
  await runSumoTool('sumo', folder, {
    'net-file': NETWORK_FILE,
    'route-files': 'day.rou.xml',
    'additional-files': 'day.add.xml',
    end: DAY_SEC,
    seed: random.below(1e9),
    'no-step-log': true,
    'xml-validation.net': 'never',
    'xml-validation.routes': 'never',
    'ignore-route-errors': true,
    'collision.action': 'none',
    'max-depart-delay': 120,
    'time-to-teleport': habits.patienceSec,
    'time-to-teleport.remove': true,
    'ignore-junction-blocker': 20,
    'device.rerouting.probability': habits.reroutingShare,
    'device.rerouting.period': 120,
    'device.rerouting.adaptation-interval': 10,
    'device.rerouting.adaptation-steps': 18,
    'fcd-output': 'fixes.xml',
    'fcd-output.attributes': 'speed,pos,lane',
    'device.fcd.period': FIX_SEC,
  });
  return { rainy, obstacles, fixes: parseFixes(await readFile(join(folder, 'fixes.xml'), 'latin1')) };
}
