// Reads a SUMO model's roads and signal programs from its files.
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Refusal } from '@traffic/core/text';
import { SaxesParser } from 'saxes';
import { messages } from './messages';

export interface SumoEdge {
  id: string;
  /** `internal` lies inside a junction; `crossing` and `walkingarea` are for people on foot. */
  kind: string;
  fromNode: string;
  toNode: string;
  /** Such as `highway.primary`; may be empty. */
  type: string;
  lanes: SumoLane[];
}

export interface SumoLane {
  id: string;
  edge: SumoEdge;
  lengthM: number;
  speedLimitMs: number;
  shape: [x: number, y: number][];
  incoming: SumoLink[];
  outgoing: SumoLink[];
}

export interface SumoLink {
  from: SumoLane;
  /** The very next lane, which is an internal one where the model has those. */
  next: SumoLane;
  /** The lane beyond the junction. */
  to: SumoLane;
  /** SUMO's letter: s straight, l left, r right, t turning round. */
  turn: string;
  signal: { id: string; index: number } | null;
}

export interface SumoProgram {
  offsetSec: number;
  steps: { lamps: string; durationSec: number; minSec: number | null; maxSec: number | null }[];
}

export interface SumoModel {
  configFile: string;
  edges: Map<string, SumoEdge>;
  lanes: Map<string, SumoLane>;
  links: SumoLink[];
  /** By signal, the program loaded last, which is the one that SUMO would run. */
  programs: Map<string, SumoProgram>;
}

/** The lanes that a turn drives through inside its junction. */
export function lanesInside({ next, to }: SumoLink): SumoLane[] {
  const lanes: SumoLane[] = [];
  for (let lane: SumoLane | undefined = next; lane && lane !== to; lane = lane.outgoing[0]?.next) lanes.push(lane);
  return lanes;
}

type Attributes = Record<string, string | undefined>;

async function eachTag(file: string, visit: (name: string, attributes: Attributes) => void): Promise<void> {
  try {
    const content = await readFile(file);
    const parser = new SaxesParser();
    parser.on('opentag', (tag) => visit(tag.name, tag.attributes));
    parser.write((file.endsWith('.gz') ? gunzipSync(content) : content).toString()).close();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Refusal('invalid', messages.unreadable(file, code === 'ENOENT' ? 'no such file' : message));
  }
}

export async function readModel(configFile: string): Promise<SumoModel> {
  const options = new Map<string, string | undefined>();
  await eachTag(configFile, (name, { value, v }) => options.set(name, value ?? v));
  const filesOf = (...names: string[]) =>
    names
      .flatMap((name) => options.get(name)?.split(',') ?? [])
      .filter((file) => file.trim())
      .map((file) => resolve(dirname(configFile), file.trim()));
  const networks = filesOf('net-file', 'net', 'n');
  if (networks.length === 0) throw new Refusal('invalid', messages.noNetwork(configFile));

  const model: SumoModel = { configFile, edges: new Map(), lanes: new Map(), links: [], programs: new Map() };
  for (const file of [...networks, ...filesOf('additional-files', 'additional', 'a')]) {
    await eachTag(file, tagReader(model));
  }
  return model;
}

function tagReader({ edges, lanes, links, programs }: SumoModel) {
  let edge: SumoEdge | null = null;
  let program: SumoProgram | null = null;
  let ownSteps: SumoProgram['steps'] = [];
  const secondsOf = (value?: string) => (Number.isFinite(Number(value)) ? Math.round(Number(value)) : null);

  return (name: string, tag: Attributes) => {
    const id = tag.id ?? '';
    if (name === 'edge' && (tag.function ?? tag.from)) {
      const [fromNode, toNode] = [tag.from ?? '', tag.to ?? ''];
      edges.set(id, (edge = { id, kind: tag.function ?? 'normal', fromNode, toNode, type: tag.type ?? '', lanes: [] }));
    } else if (name === 'lane' && edge && tag.shape) {
      const shape = tag.shape.split(' ').map((point) => point.split(',', 2).map(Number) as [number, number]);
      const [lengthM, speedLimitMs] = [Number(tag.length), Number(tag.speed)];
      lanes.set(id, { id, edge, lengthM, speedLimitMs, shape, incoming: [], outgoing: [] });
      edge.lanes.push(lanes.get(id)!);
    } else if (name === 'connection') {
      const from = edges.get(tag.from ?? '')?.lanes[Number(tag.fromLane)];
      const to = edges.get(tag.to ?? '')?.lanes[Number(tag.toLane)];
      if (!from || !to) return;
      const signal = tag.tl && Number(tag.linkIndex) >= 0 ? { id: tag.tl, index: Number(tag.linkIndex) } : null;
      const link = { from, next: lanes.get(tag.via ?? '') ?? to, to, turn: tag.dir ?? 's', signal };
      [links, from.outgoing, link.next.incoming].forEach((list) => list.push(link));
    } else if (name === 'tlLogic') {
      // A program with no phases of its own only moves the offset of the one before it.
      program = { offsetSec: secondsOf(tag.offset) ?? 0, steps: programs.get(id)?.steps ?? [] };
      programs.set(id, program);
      ownSteps = [];
    } else if (name === 'phase' && program) {
      const [minSec, maxSec] = [secondsOf(tag.minDur), secondsOf(tag.maxDur)];
      program.steps = ownSteps;
      ownSteps.push({ lamps: tag.state ?? '', durationSec: secondsOf(tag.duration) ?? 0, minSec, maxSec });
    }
  };
}
