// A model's signals as junctions: a plan, approaches, and the way back from lamps to SUMO's letters.
import { isGreen, validatePlan, type Lamp, type SignalGroup, type SignalPlan } from '@traffic/core/plans';
import { zoneOf, type ApproachZone } from './approach-zone';
import type { SumoLink, SumoModel, SumoProgram } from './model';
import { planOf, showsGreen } from './program-plan';

export interface SumoSignal {
  id: string;
  plan: SignalPlan;
  approaches: ApproachZone[];
  /** By group, the turns that it controls. */
  links: SumoLink[][];
  /** Call it with each second's lamps in turn. */
  lettersOf(lamps: Lamp[]): string;
}

const letters: Record<Lamp, string> = { protected: 'G', permissive: 'g', yellow: 'y', red: 'r' };

/** A program that makes no safe plan, such as one with a single phase, is left to SUMO, with the reason. */
export function signalsOf(model: SumoModel) {
  const linksBySignal = new Map([...model.programs.keys()].map((id): [string, SumoLink[]] => [id, []]));
  for (const link of model.links) linksBySignal.get(link.signal?.id ?? '')?.push(link);
  const signals: SumoSignal[] = [];
  const leftAlone: { id: string; reason: string }[] = [];
  for (const [id, program] of model.programs) {
    const signal = signalOf(id, program, linksBySignal.get(id)!);
    const [problem] = validatePlan(signal.plan);
    if (problem) leftAlone.push({ id, reason: problem.phrase.en });
    else signals.push(signal);
  }
  return { signals, leftAlone };
}

function signalOf(id: string, program: SumoProgram, allLinks: SumoLink[]): SumoSignal {
  const indexOf = (link: SumoLink) => link.signal!.index;
  const used = allLinks.filter((link) => program.steps.some(({ lamps }) => showsGreen(lamps[indexOf(link)])));
  const linkIndexes = [...new Set(used.map(indexOf))].sort((a, b) => a - b);
  const links = linkIndexes.map((index) => used.filter((link) => indexOf(link) === index));
  const driven = links.flat().filter(({ from }) => from.edge.kind === 'normal');
  const edges = [...new Set(driven.map(({ from }) => from.edge))];
  const groups = links.map((turns, group): SignalGroup => {
    const turn = turns.find((link) => driven.includes(link));
    const name = `Link ${linkIndexes[group]}`;
    return turn
      ? { name, kind: 'vehicle', approach: edges.indexOf(turn.from.edge) }
      : { name, kind: 'pedestrian', approach: null };
  });
  const groupOf = (link: SumoLink) => linkIndexes.indexOf(indexOf(link));
  const stopsFirst = linkIndexes.map(
    (index) =>
      program.steps.every(({ lamps }) => lamps[index] !== 'g') &&
      program.steps.some(({ lamps }) => lamps[index] === 's'),
  );

  const lastGreen: Lamp[] = [];

  return {
    id,
    plan: planOf(program, groups, linkIndexes),
    approaches: edges.map((edge) =>
      zoneOf(
        edge,
        driven.filter(({ from }) => from.edge === edge),
        groupOf,
      ),
    ),
    links,
    lettersOf(lamps) {
      const shown = [...program.steps[0]!.lamps].map((letter): string => (/o/i.test(letter) ? letter : 'r'));
      // Under two plain yellows SUMO gives way to whoever is faster, and a turner may run into oncoming traffic.
      const turnersClear = lamps.some((lamp, group) => lamp === 'yellow' && lastGreen[group] === 'permissive');
      lamps.forEach((lamp, group) => {
        if (isGreen(lamp)) lastGreen[group] = lamp;
        const walkEnded = lamp === 'yellow' && groups[group]!.kind === 'pedestrian';
        const keepsWay = lamp === 'yellow' && turnersClear && lastGreen[group] === 'protected';
        const stops = lamp === 'permissive' && stopsFirst[group];
        shown[linkIndexes[group]!] = walkEnded ? 'r' : keepsWay ? 'Y' : stops ? 's' : letters[lamp];
      });
      return shown.join('');
    },
  };
}
