import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { arbitrate, modeOf, winningSignClaim, type JunctionClaims } from '.';

const seeded = { seed: 4, numRuns: 300 };
const timing = { greensSec: [30, 30], offsetSec: 0 };
const strategy = (ownerId: string, severity: number, placedAtMs = 0) => ({
  ownerId,
  severity,
  placedAtMs,
  timing,
  approachWeights: [],
});
const everything: JunctionClaims = {
  faulted: true,
  priority: { approach: 1, expiresAtMs: 90_000 },
  hold: { phase: 0, expiresAtMs: 300_000 },
  strategies: [strategy('a', 3)],
  corridor: { timing },
  baseMode: 'fixed',
};

const incidentClaim = { ownerId: fc.uuid(), severity: fc.integer({ min: 1, max: 4 }), placedAtMs: fc.nat(3) };
const anyClaims = fc.record({
  faulted: fc.constant(false),
  priority: fc.option(fc.record({ approach: fc.nat(3), expiresAtMs: fc.nat(90_000) })),
  hold: fc.option(fc.record({ phase: fc.nat(3), expiresAtMs: fc.nat(1_800_000) })),
  strategies: fc.array(fc.record({ ...incidentClaim, timing: fc.constant(timing), approachWeights: fc.constant([]) })),
  corridor: fc.option(fc.constant({ timing })),
  baseMode: fc.constantFrom('adaptive' as const, 'fixed' as const),
});

describe('a junction', () => {
  test('passes down the ranks as each claim is released', () => {
    const releases = [
      {},
      { faulted: false },
      { priority: null },
      { hold: null },
      { strategies: [] },
      { corridor: null },
    ];
    let claims = everything;
    const winners = releases.map((release) => arbitrate((claims = { ...claims, ...release }), 0));
    expect(winners.map(({ kind }) => kind)).toEqual(['fault', 'priority', 'hold', 'strategy', 'corridor', 'base']);
    expect(winners.map(modeOf)).toEqual(['fault', 'priority', 'manual', 'coordinated', 'coordinated', 'fixed']);
  });

  test('ends up adaptive when its hold runs out during a priority', () => {
    const claims = {
      ...everything,
      faulted: false,
      strategies: [],
      corridor: null,
      hold: { phase: 0, expiresAtMs: 60_000 },
    };
    expect(modeOf(arbitrate(claims, 70_000))).toBe('priority');
    expect(modeOf(arbitrate(claims, 90_000))).toBe('adaptive');
  });

  test('follows the worst incident, and the newer of two alike', () => {
    const strategies = [strategy('old', 3, 1), strategy('mild', 2, 9), strategy('new', 3, 5)];
    const winner = arbitrate({ ...everything, faulted: false, priority: null, hold: null, strategies }, 0);
    expect(winner).toMatchObject({ claim: { ownerId: 'new' } });
  });

  test('is never held or in priority past the expiry, released or not', () => {
    fc.assert(
      fc.property(anyClaims, fc.nat(2_000_000), (claims, nowMs) => {
        const winner = arbitrate(claims, nowMs);
        expect('expiresAtMs' in winner ? winner.expiresAtMs : Infinity).toBeGreaterThan(nowMs);
      }),
      seeded,
    );
  });

  test('has the same winner in whatever order the claims were loaded', () => {
    fc.assert(
      fc.property(anyClaims, (claims) => {
        expect(arbitrate({ ...claims, strategies: claims.strategies.toReversed() }, 0)).toEqual(arbitrate(claims, 0));
      }),
      seeded,
    );
  });
});

describe('a sign', () => {
  test('shows the lowest limit that anyone claims', () => {
    const claim = fc.record({ ...incidentClaim, limitKmh: fc.constantFrom(30, 50, 70, 90), text: fc.constant(null) });
    fc.assert(
      fc.property(fc.array(claim, { minLength: 1 }), (claims) => {
        expect(winningSignClaim(claims)!.limitKmh).toBe(Math.min(...claims.map(({ limitKmh }) => limitKmh)));
      }),
      seeded,
    );
  });

  test('shows the text of the worst incident, and nothing without a claim', () => {
    const claims = [2, 4, 3].map((severity) => ({
      ...strategy('a', severity),
      limitKmh: null,
      text: `severity ${severity}`,
    }));
    expect(winningSignClaim(claims)!.text).toBe('severity 4');
    expect(winningSignClaim([])).toBeUndefined();
  });
});
