// Emergency priority's claims. They live in memory, so the command leaves in the same turn as the call.
import { offers } from '@traffic/contract/devices';
import type { TenantContext } from '../../../platform';
import type { Devices } from '../../devices';
import type { RunningJunction } from '../domain/running-junction';
import type { PriorityAnswer, PriorityClaim } from '../domain/signal-types';
import type { JunctionBoard } from './junction-board';

interface Call {
  mark: number;
  answer: Promise<PriorityAnswer>;
  settle(answer: PriorityAnswer): void;
}

function denialAt({ obstacle, controller }: RunningJunction, approach: number): PriorityAnswer | undefined {
  if (obstacle) return obstacle === 'fault' || obstacle === 'local_control' ? obstacle : 'no_contact';
  return offers(controller!.capabilities.priorityApproaches, approach) ? undefined : 'unsupported';
}

export function startPriorityClaims({ clock }: TenantContext, board: JunctionBoard, devices: Devices) {
  const calls = new Map<RunningJunction, Call>();

  function end(junction: RunningJunction, answer: PriorityAnswer): void {
    const call = calls.get(junction);
    if (!call) return;
    calls.delete(junction);
    call.settle(answer);
    junction.priority = null;
    board.reconsider(junction);
  }

  function review(junction: RunningJunction): void {
    const [call, { priority }] = [calls.get(junction), junction];
    if (!call || !priority) return;
    const denial = denialAt(junction, priority.approach);
    const answer = junction.controller?.answerSince(call.mark);
    if (denial) end(junction, denial);
    else if (priority.expiresAtMs <= clock.now()) end(junction, 'withdrawn');
    else if (answer?.accepted) call.settle('granted');
    else if (answer)
      end(junction, answer.reason === 'local_control' || answer.reason === 'unsupported' ? answer.reason : 'fault');
  }
  devices.events.on('answer', ({ junctionId }) => board.withJunction(junctionId, review));
  board.events.on('mode', (junctionId) => board.withJunction(junctionId, review));

  function begin(junction: RunningJunction): Call {
    let settle!: Call['settle'];
    const answer = new Promise<PriorityAnswer>((resolve) => (settle = resolve));
    calls.get(junction)?.settle('withdrawn');
    return { mark: junction.controller!.mark(), answer, settle };
  }

  return {
    /** A junction has one such claim. Calling again for the same approach moves its expiry; another approach replaces it. */
    callPriority({ junctionId, approach, expiresAtMs }: PriorityClaim): Promise<PriorityAnswer> {
      const junction = board.get(junctionId);
      const denial = junction ? denialAt(junction, approach) : 'no_contact';
      if (!junction || denial) return Promise.resolve(denial!);
      if (expiresAtMs <= clock.now()) return Promise.resolve('withdrawn');

      const standing = junction.priority?.approach === approach ? calls.get(junction) : undefined;
      const call = standing ?? begin(junction);
      calls.set(junction, call);
      junction.priority = { approach, expiresAtMs };
      board.reconsider(junction, !standing);
      return call.answer;
    },

    releasePriority: (junctionId: string) => board.withJunction(junctionId, (junction) => end(junction, 'withdrawn')),
  };
}
