// What a junction's RSMP mapping must satisfy, and what it lets the centre do.
import type { ControllerCapabilities } from '@traffic/contract/devices';
import { rsmpMappingSchema, type RsmpMapping } from '@traffic/contract/rsmp-mapping';
import type { SignalPlan } from '@traffic/core/plans';
import { Refusal } from '@traffic/core/text';
import { messages } from './messages';

const takesTimings = ({ phases }: RsmpMapping): boolean => phases.filter(({ band }) => band === null).length <= 1;
export const holdInputsOf = ({ phases }: RsmpMapping): number[] => phases.flatMap(({ holdInput }) => holdInput ?? []);
export const routesOf = ({ approaches }: RsmpMapping): number[] => approaches.flatMap(({ route }) => route ?? []);

const indexesWhere = <Item>(items: Item[], holds: (item: Item) => unknown) =>
  items.flatMap((item, index) => (holds(item) ? [index] : []));

export const capabilitiesOf = (mapping: RsmpMapping): ControllerCapabilities => ({
  adaptive: takesTimings(mapping) ? 'timings' : 'none',
  timing: takesTimings(mapping),
  holdPhases: indexesWhere(mapping.phases, ({ holdInput }) => holdInput),
  longestHoldMin: mapping.cabinetLimitSec ? Math.max(1, Math.floor(mapping.cabinetLimitSec / 60)) : undefined,
  priorityApproaches: indexesWhere(mapping.approaches, ({ signalGroupId, route }) => signalGroupId || route),
});

export function checkMapping(settings: unknown): RsmpMapping {
  const { data: mapping, error } = rsmpMappingSchema.safeParse(settings);
  if (!mapping) {
    const field = error.issues[0]!.path.join('.');
    throw new Refusal('invalid', messages.badSetting(field), `settings.${field}`);
  }
  if (!mapping.securityCode) throw new Refusal('invalid', messages.needsSecurityCode, 'settings.securityCode');
  const ownNumbers = {
    'phases.#.band': mapping.phases.map(({ band }) => band),
    'phases.#.holdInput': mapping.phases.map(({ holdInput }) => holdInput),
    'approaches.#.route': mapping.approaches.map(({ route }) => route),
    'detectors.#.logic': mapping.detectors.map(({ logic }) => logic),
  };
  for (const [field, numbers] of Object.entries(ownNumbers)) {
    const again = numbers.findIndex((number, index) => number !== null && numbers.indexOf(number) < index);
    if (again < 0) continue;
    throw new Refusal('invalid', messages.repeated(numbers[again]!), `settings.${field.replace('#', String(again))}`);
  }
  if (mapping.cabinetLimitSec === null && holdInputsOf(mapping).length + routesOf(mapping).length > 0) {
    throw new Refusal('invalid', messages.needsCabinetLimit, 'settings.cabinetLimitSec');
  }
  return mapping;
}

/** Why the mapping cannot express this plan. RSMP has no way to load one, so it must describe what the cabinet has. */
export function misfitOf({ phases, groups }: RsmpMapping, plan: SignalPlan): string | undefined {
  if (phases.length !== plan.phases.length || groups.length !== plan.groups.length) {
    return `The RSMP mapping has ${phases.length} phases and ${groups.length} signal groups; the plan has ${plan.phases.length} and ${plan.groups.length}`;
  }
  const tooLong = plan.phases.find(
    ({ minGreenSec }, phase) => phases[phase]!.band && phases[phase]!.baseGreenSec > minGreenSec,
  );
  return tooLong && `The base green of “${tooLong.name}” is above its minimum green, and a band can only add to it`;
}
