// Turns a SUMO signal program into a plan with the same greens and clearances.
import { cycleSecOf, modulo, signalLimits as limits, validatePlan } from '@traffic/core/plans';
import type { Phase, SignalGroup, SignalPlan } from '@traffic/core/plans';
import type { SumoProgram } from './model';

const DEFAULT_MAX_GREEN_SEC = 90;

const clamp = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));
export const showsGreen = (letter: string | undefined) => letter === 'G' || letter === 'g' || letter === 's';

/** `linkIndexes` gives each group's place in the program's lamp strings. */
export function planOf({ steps, offsetSec }: SumoProgram, groups: SignalGroup[], linkIndexes: number[]): SignalPlan {
  const showing = (lamps: string, letters: string) =>
    linkIndexes.flatMap((linkIndex, group) => (letters.includes(lamps[linkIndex] ?? 'r') ? [group] : []));
  const onFoot = (group: number) => groups[group]!.kind === 'pedestrian';

  // A step that only takes greens away, straight before a clearance, is the pedestrian clearance of the phase before.
  // One whose greens control no road in the model is left out.
  const kinds = steps.map(({ lamps }, index) => {
    if (/[yY]/.test(lamps)) return 'yellow';
    const green = showing(lamps, 'Ggs');
    if (green.length === 0 && lamps.includes('G')) return 'unused';
    const before = steps.at(index - 1)!.lamps;
    const stopped = showing(before, 'Ggs').filter((group) => !green.includes(group));
    const nothingStarts = green.every((group) => showsGreen(before[linkIndexes[group]!]));
    if (green.length > 0 && nothingStarts && stopped.length > 0 && stopped.every(onFoot)) return 'pedestrian';
    const nothingChanges = linkIndexes.every((link) => !showsGreen(lamps[link]) || lamps[link] === before[link]);
    const briefAfterYellow = /[yY]/.test(before) && nothingChanges && steps[index]!.durationSec < limits.minGreenSec;
    return green.length === 0 || briefAfterYellow || lamps.includes('u') ? 'red' : 'green';
  });

  const longestYellowSec = Math.max(
    0,
    ...steps.map((step, index) => (kinds[index] === 'yellow' ? step.durationSec : 0)),
  );
  const phases = steps.flatMap(({ lamps, durationSec, minSec, maxSec }, index): Phase[] => {
    if (kinds[index] !== 'green') return [];
    const after = { yellow: 0, red: 0, pedestrian: 0 };
    for (let next = (index + 1) % steps.length; kinds[next]! in after; next = (next + 1) % steps.length) {
      after[kinds[next] as keyof typeof after] += steps[next]!.durationSec;
    }
    const greenSec = clamp(durationSec, limits.minGreenSec, limits.maxGreenSec);
    // Out of the program's order, even a step that is followed by no yellow needs one.
    const yellowSec = Math.max(limits.minYellowSec, after.yellow || longestYellowSec);
    return [
      {
        name: `Step ${index}`,
        greenSec,
        minGreenSec: clamp(minSec ?? 0, limits.minGreenSec, greenSec),
        maxGreenSec: clamp(maxSec ?? DEFAULT_MAX_GREEN_SEC, greenSec, limits.maxGreenSec),
        yellowSec,
        allRedSec: after.red,
        pedestrianClearanceSec: showing(lamps, 'Ggs').some(onFoot) ? after.pedestrian + yellowSec : 0,
        protectedGroups: showing(lamps, 'G'),
        permissiveGroups: showing(lamps, 'gs'),
      },
    ];
  });

  // The program is the only word on what is safe: two approaches conflict unless it protects them together somewhere.
  const conflicts = groups.flatMap((one, a) =>
    groups.flatMap((other, b): [number, number][] => {
      const together = phases.some(({ protectedGroups }) => protectedGroups.includes(a) && protectedGroups.includes(b));
      return a >= b || together || (one.approach !== null && one.approach === other.approach) ? [] : [[a, b]];
    }),
  );
  const plan = { groups, conflicts, phases, offsetSec: 0 };
  shortenLongWaits(plan);
  const leadSec = steps.slice(0, kinds.indexOf('green')).reduce((total, step) => total + step.durationSec, 0);
  const cycleSec = cycleSecOf(plan) || 1;
  return { ...plan, offsetSec: modulo(offsetSec + leadSec, cycleSec) };
}

/** A controller refuses a plan that makes anyone wait over two minutes, so such a program loses its longest greens. */
function shortenLongWaits(plan: SignalPlan): void {
  while (validatePlan(plan)[0]?.rule === 'starvation') {
    const longest = plan.phases.reduce((a, b) => (b.greenSec - b.minGreenSec > a.greenSec - a.minGreenSec ? b : a));
    if (longest.greenSec === longest.minGreenSec) return;
    longest.greenSec--;
  }
}
