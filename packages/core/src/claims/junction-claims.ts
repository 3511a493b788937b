// Who controls a junction. Nothing is ever restored from a snapshot: a claim is released, and the next in rank wins.
import type { Timing } from '../plans';
import { worstFirst, type IncidentClaim } from './sign-claims';

export type BaseMode = 'adaptive' | 'fixed';

export interface StrategyShaping extends IncidentClaim {
  timing: Timing;
  approachWeights: number[];
}

/** Everything that wants a say in one junction. */
export interface JunctionClaims {
  /** The controller reports a major fault. */
  faulted: boolean;
  priority: { approach: number; expiresAtMs: number } | null;
  hold: { phase: number; expiresAtMs: number } | null;
  strategies: readonly StrategyShaping[];
  corridor: { timing: Timing } | null;
  baseMode: BaseMode;
}

export type Winner =
  | { kind: 'fault' }
  | { kind: 'priority'; approach: number; expiresAtMs: number }
  | { kind: 'hold'; phase: number; expiresAtMs: number }
  /** A strategy shapes the greens of the mode beneath it. */
  | { kind: 'strategy'; claim: StrategyShaping; over: BaseMode | 'coordinated' }
  | { kind: 'corridor'; timing: Timing }
  | { kind: 'base'; mode: BaseMode };

/** Fault, then priority, manual hold, strategy, corridor and base mode. */
export function arbitrate(claims: JunctionClaims, nowMs: number): Winner {
  const { faulted, priority, hold, strategies, corridor } = claims;
  if (faulted) return { kind: 'fault' };
  if (priority && nowMs < priority.expiresAtMs) return { kind: 'priority', ...priority };
  if (hold && nowMs < hold.expiresAtMs) return { kind: 'hold', phase: hold.phase, expiresAtMs: hold.expiresAtMs };

  // A hold that has run out leaves the junction adaptive, even before that has been stored.
  const baseMode = hold ? 'adaptive' : claims.baseMode;
  const claim = strategies.length > 1 ? [...strategies].sort(worstFirst)[0] : strategies[0];
  if (claim) return { kind: 'strategy', claim, over: corridor ? 'coordinated' : baseMode };
  return corridor ? { kind: 'corridor', timing: corridor.timing } : { kind: 'base', mode: baseMode };
}

export function modeOf(winner: Winner): BaseMode | 'manual' | 'coordinated' | 'priority' | 'fault' {
  switch (winner.kind) {
    case 'hold':
      return 'manual';
    case 'strategy':
      return winner.over;
    case 'corridor':
      return 'coordinated';
    case 'base':
      return winner.mode;
    default:
      return winner.kind;
  }
}
