// A plan as the operator sees it.
import { createHash } from 'node:crypto';
import type { DeviceChange, Proposal } from '@traffic/contract/strategies';
import type { RoadGraph } from '@traffic/core/graph';
import { linesOf, type StrategyType } from '@traffic/core/incidents';
import { describeOrder, type StrategyOrder, type StrategyPlan } from '@traffic/core/strategies';

const deviceKinds = { limit: 'speed_sign', text: 'message_sign', signal: 'controller' } as const;

/** Only what a device would act on, so that a proposal stays the same while the traffic merely wavers. */
function substanceOf(order: StrategyOrder) {
  if (order.kind === 'signal') return order.device.sensed ? order.approachWeights : order.timing;
  return order.kind === 'limit' ? order.limitKmh : order.text;
}

export function proposalOf(graph: RoadGraph, type: StrategyType, plan: StrategyPlan): Proposal {
  const changeOf = (order: StrategyOrder): DeviceChange => {
    const { deviceId, name, location, usable } = order.device;
    return {
      deviceId,
      name,
      location,
      online: usable,
      kind: deviceKinds[order.kind],
      change: describeOrder(graph, order),
    };
  };
  const substance = [type, plan.orders.map((order) => [order.device.deviceId, substanceOf(order)])];
  return {
    type,
    sentence: plan.sentence,
    params: plan.settings,
    limitRangeKmh: plan.limitRangeKmh ?? null,
    devices: plan.orders.map(changeOf),
    leftOut: (plan.leftOut ?? []).map(changeOf),
    detour: linesOf(graph, [...new Set(plan.detours?.flatMap(({ segments }) => segments))]),
    effect: plan.effect,
    fingerprint: createHash('sha256').update(JSON.stringify(substance)).digest('base64url').slice(0, 22),
  };
}
