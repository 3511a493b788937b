// How much of the cycle each phase needs, from the flow in each lane.
import type { JunctionModel } from './junction-model';

/** A turn that gives way moves at about this share of a protected one's rate. */
const GIVE_WAY_RATE = 0.5;
/** Between queued vehicles, turning ones included. */
const MIXED_HEADWAY_SEC = 2.2;

/** `flows` are vehicles a second, by lane and by the lane's groups. */
export function flowRatiosOf({ lanes, lamps }: JunctionModel, flows: number[][]): number[] {
  const needs = lanes.map(({ groups }, lane) => {
    const total = flows[lane]!.reduce((sum, flow) => sum + flow, 0);
    const rates = lamps.map((shown) => {
      const shareOf = (lamp: string) =>
        groups.reduce((sum, group, turn) => sum + (shown[group] === lamp ? flows[lane]![turn]! : 0), 0) / (total || 1);
      // One vehicle with a red holds up all behind it.
      return (1 - shareOf('red')) ** 4 * (1 - (1 - GIVE_WAY_RATE) * shareOf('permissive'));
    });
    return { ratio: total * MIXED_HEADWAY_SEC, rates };
  });
  // Green goes, a little at a time, to whichever phase does most for the lanes that are still short of it.
  const ratios = lamps.map(() => 0);
  for (let step = 0; step < 150; step++) {
    const short = needs.filter(
      ({ ratio, rates }) => rates.reduce((sum, rate, phase) => sum + rate * ratios[phase]!, 0) < ratio - 0.005,
    );
    const gains = ratios.map((_, phase) => short.reduce((sum, { rates }) => sum + rates[phase]!, 0));
    if (Math.max(...gains) === 0) break;
    ratios[gains.indexOf(Math.max(...gains))]! += 0.01;
  }
  return ratios;
}
