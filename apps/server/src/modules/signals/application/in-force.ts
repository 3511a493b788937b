// Everything out of the ordinary at junctions and devices, for a shift hand-over.
import type { InForce } from '@traffic/contract/junctions';
import { verbatim } from '@traffic/core/text';
import { isoOf } from '../../../platform';
import { describeFaults, type Devices } from '../../devices';
import { holdInForce } from '../domain/junction-views';
import type { JunctionBoard } from './junction-board';

const WORST_FIRST: InForce['kind'][] = ['hold', 'fault', 'local_control', 'revert_pending', 'no_contact'];

function conditionOf({ faults, localControl, revertPending, link }: ReturnType<Devices['conditions']>[number]) {
  if (faults.length > 0) return 'fault';
  if (localControl) return 'local_control';
  if (revertPending) return 'revert_pending';
  return link === 'no_contact' ? 'no_contact' : undefined;
}

export function listInForce(board: JunctionBoard, devices: Devices, nowMs: number): InForce[] {
  const holds = board.controlled().flatMap((junction): InForce[] => {
    const [hold, { id, name }] = [holdInForce(junction, nowMs), junction.site];
    if (!hold) return [];
    const [since, endsAt] = [isoOf(hold.placedAtMs), isoOf(hold.expiresAtMs)];
    const { userName, reason } = hold;
    return [
      {
        key: `hold:${id}`,
        kind: 'hold',
        refKind: 'junction',
        refId: id,
        name,
        detail: verbatim(reason),
        userName,
        since,
        endsAt,
      },
    ];
  });

  const troubles = devices.conditions().flatMap((device): InForce[] => {
    const kind = conditionOf(device);
    if (!kind) return [];
    const { id, refKind, refId, name, link, lastSeenMs, faults } = device;
    const since = link === 'no_contact' ? isoOf(lastSeenMs!) : null;
    return [
      { key: id, kind, refKind, refId, name, detail: describeFaults(faults), userName: null, since, endsAt: null },
    ];
  });

  return [...holds, ...troubles].sort(
    (one, other) =>
      WORST_FIRST.indexOf(one.kind) - WORST_FIRST.indexOf(other.kind) || one.name.localeCompare(other.name),
  );
}
