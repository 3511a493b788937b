// Turns a layout into a SUMO network. An edge's id is its street's index.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { roadClasses } from '@traffic/core/graph';
import type { Random } from '@traffic/core/random';
import type { Layout } from './layout';
import { element, runSumoTool, writeXml } from './sumo-tools';

export const NETWORK_FILE = 'city.net.xml';

export interface SumoStreet {
  /** Shorter than the street where junctions take up room. */
  laneLengthM: number;
  next: number[];
}

export async function buildSumoNetwork(layout: Layout, folder: string, random: Random): Promise<SumoStreet[]> {
  const nodes = layout.crossings.map(({ xM, yM, signalled }, id) =>
    element('node', { id, x: xM, y: yM, type: signalled ? 'traffic_light' : 'priority' }),
  );
  const edges = layout.streets.map(({ from, to, lanes, limitKmh, roadClass, kind }, id) => {
    const priority = kind === 'roundabout' ? 20 : kind === 'link' ? 1 : 10 - roadClasses.indexOf(roadClass);
    return element('edge', { id, from, to, numLanes: lanes, speed: limitKmh / 3.6, priority });
  });
  await writeXml(join(folder, 'city.nod.xml'), 'nodes', nodes);
  await writeXml(join(folder, 'city.edg.xml'), 'edges', edges);
  await runSumoTool('netconvert', folder, {
    'node-files': 'city.nod.xml',
    'edge-files': 'city.edg.xml',
    'output-file': NETWORK_FILE,
    'no-turnarounds': true,
    'no-internal-links': random.chance(0.4),
    'tls.cycle.time': random.pick([60, 75, 90, 90, 110, 130]),
    'tls.default-type': random.pick(['static', 'static', 'actuated']),
    'tls.layout': random.pick(['opposites', 'opposites', 'opposites', 'incoming']),
  });

  const xml = await readFile(join(folder, NETWORK_FILE), 'utf8');
  const streets = layout.streets.map((): SumoStreet => ({ laneLengthM: 0, next: [] }));
  for (const [, id, lengthM] of xml.matchAll(/<lane id="(\d+)_0"[^>]* length="([\d.]+)"/g)) {
    streets[Number(id)]!.laneLengthM = Number(lengthM);
  }
  for (const [, from, to] of xml.matchAll(/<connection from="(\d+)" to="(\d+)"/g)) {
    const { next } = streets[Number(from)]!;
    if (!next.includes(Number(to))) next.push(Number(to));
  }
  return streets;
}
