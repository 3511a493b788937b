// Edits of a signal plan that touch more than one field, since everything in a plan refers to groups by index.
import type { Phase, SignalPlan } from '@traffic/core/plans';

type Structure = Pick<SignalPlan, 'groups' | 'conflicts' | 'phases'>;
export type GreenKind = 'protectedGroups' | 'permissiveGroups';

/** A group has one kind of green in a phase, or none. */
export function toggleGreen(phase: Phase, kind: GreenKind, group: number): Phase {
  const without = (groups: number[]) => groups.filter((other) => other !== group);
  const cleared = {
    ...phase,
    protectedGroups: without(phase.protectedGroups),
    permissiveGroups: without(phase.permissiveGroups),
  };
  return phase[kind].includes(group)
    ? cleared
    : { ...cleared, [kind]: [...cleared[kind], group].sort((a, b) => a - b) };
}

export const conflictsWith = (conflicts: SignalPlan['conflicts'], one: number, other: number): boolean =>
  conflicts.some((pair) => pair.includes(one) && pair.includes(other));

export const toggleConflict = (
  conflicts: SignalPlan['conflicts'],
  one: number,
  other: number,
): SignalPlan['conflicts'] =>
  conflictsWith(conflicts, one, other)
    ? conflicts.filter((pair) => !(pair.includes(one) && pair.includes(other)))
    : [...conflicts, [one, other]];

/** A new group starts out in conflict with every other, which is the safe mistake. */
export function addGroup({ groups, conflicts, phases }: Structure): Structure {
  const added = groups.length;
  return {
    groups: [...groups, { name: `G${added + 1}`, kind: 'pedestrian', approach: null }],
    conflicts: [...conflicts, ...groups.map((_, other): [number, number] => [other, added])],
    phases,
  };
}

export function removeGroup({ groups, conflicts, phases }: Structure, removed: number): Structure {
  const shift = (group: number) => (group > removed ? group - 1 : group);
  const renumber = (list: number[]) => list.filter((group) => group !== removed).map(shift);
  return {
    groups: groups.filter((_, group) => group !== removed),
    conflicts: conflicts.filter((pair) => !pair.includes(removed)).map(([one, other]) => [shift(one), shift(other)]),
    phases: phases.map((phase) => ({
      ...phase,
      protectedGroups: renumber(phase.protectedGroups),
      permissiveGroups: renumber(phase.permissiveGroups),
    })),
  };
}
