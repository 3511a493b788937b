// One line on what an order changes.
import { travelDirection } from '../geo';
import type { RoadGraph } from '../graph';
import { cycleSecOf } from '../plans';
import type { Phrase } from '../text';
import { greenOfApproachSec } from './green-shift';
import { messages } from './messages';
import type { SignalOrder, StrategyOrder } from './situation';

function describeSignal({ device, approach, timing, approachWeights }: SignalOrder): Phrase {
  const direction = travelDirection(device.approaches[approach]!.bearingDeg);
  if (device.sensed) return messages.weightChange(direction, Math.round(100 * approachWeights[approach]!));
  const greenSec = (greensSec: number[]) => greenOfApproachSec(device.plan, greensSec, approach);
  const cycleSec = cycleSecOf(device.plan, timing.greensSec);
  const retimed =
    cycleSec !== cycleSecOf(device.plan, device.timing.greensSec) || timing.offsetSec !== device.timing.offsetSec;
  const wave = retimed ? { cycleSec, offsetSec: timing.offsetSec } : undefined;
  return messages.greenChange(direction, greenSec(device.timing.greensSec), greenSec(timing.greensSec), wave);
}

export function describeOrder(graph: RoadGraph, order: StrategyOrder): Phrase {
  switch (order.kind) {
    case 'limit':
      return messages.limitChange(order.device.limitKmh ?? graph.limitKmh[order.device.segment]!, order.limitKmh);
    case 'text':
      return messages.textChange(order.device.text, order.text);
    case 'signal':
      return describeSignal(order);
  }
}
