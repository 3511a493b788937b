// Works out a strategy for an incident, around any device that cannot take an order now.
import type { StrategyType } from '../incidents';
import { planAlternativeRoute } from './alternative-route';
import { messages } from './messages';
import { planBottleneck, planCorridor } from './metering';
import { isPlan, type Planner, type Situation, type StrategyOutcome, type StrategySettings } from './situation';
import { planSpeedLimit } from './speed-limit';

const planners: Record<StrategyType, Planner> = {
  vsl: planSpeedLimit,
  alt_route: planAlternativeRoute,
  bottleneck: planBottleneck,
  corridor: planCorridor,
};

const withUsableDevices = (situation: Situation): Situation => ({
  ...situation,
  signsOn: (segment) => situation.signsOn(segment).filter(({ usable }) => usable),
  stopLineOf(segment) {
    const stopLine = situation.stopLineOf(segment);
    return stopLine?.junction.usable ? stopLine : undefined;
  },
});

export function propose(situation: Situation, type: StrategyType, settings: StrategySettings = {}): StrategyOutcome {
  const ideal = planners[type](situation, settings);
  const leftOut = isPlan(ideal) ? ideal.orders.filter(({ device }) => !device.usable) : [];
  if (leftOut.length === 0) return ideal;

  // One dead sign would otherwise fail every Apply until it is repaired.
  const possible = planners[type](withUsableDevices(situation), settings);
  if (isPlan(possible)) return { ...possible, leftOut };
  return { unavailable: messages.devicesOut(leftOut.map(({ device }) => device.name)) };
}
