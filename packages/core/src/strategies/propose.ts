// Works out a strategy for an incident, around any device that cannot take an order now.
import { finish, type Steps } from '../collections';
import type { StrategyType } from '../incidents';
import { planAlternativeRoute } from './alternative-route';
import { messages } from './messages';
import { planBottleneck, planCorridor } from './metering';
import { isPlan } from './situation';
import type { Situation, StrategyOutcome, StrategySettings } from './situation';
import { planSpeedLimit } from './speed-limit';

const quickPlanners = { vsl: planSpeedLimit, bottleneck: planBottleneck, corridor: planCorridor };

function* plan(situation: Situation, type: StrategyType, settings: StrategySettings): Steps<StrategyOutcome> {
  yield;
  return type === 'alt_route'
    ? yield* planAlternativeRoute(situation, settings)
    : quickPlanners[type](situation, settings);
}

const withUsableDevices = (situation: Situation): Situation => ({
  ...situation,
  signsOn: (segment) => situation.signsOn(segment).filter(({ usable }) => usable),
  stopLineOf(segment) {
    const stopLine = situation.stopLineOf(segment);
    return stopLine?.junction.usable ? stopLine : undefined;
  },
});

export function* proposeInSteps(
  situation: Situation,
  type: StrategyType,
  settings: StrategySettings = {},
): Steps<StrategyOutcome> {
  const ideal = yield* plan(situation, type, settings);
  const leftOut = isPlan(ideal) ? ideal.orders.filter(({ device }) => !device.usable) : [];
  if (leftOut.length === 0) return ideal;

  // One dead sign would otherwise fail every Apply until it is repaired.
  const possible = yield* plan(withUsableDevices(situation), type, settings);
  if (isPlan(possible)) return { ...possible, leftOut };
  return { unavailable: messages.devicesOut(leftOut.map(({ device }) => device.name)) };
}

export function propose(...question: Parameters<typeof proposeInSteps>): StrategyOutcome {
  return finish(proposeInSteps(...question));
}
