// Which incident's claim a sign shows.

export interface IncidentClaim {
  ownerId: string;
  severity: number;
  placedAtMs: number;
}

export interface SignShowing {
  limitKmh: number | null;
  text: string | null;
}

/** The worst incident first; of two alike the newer, so that a replacement shows before the old one is released. */
export const worstFirst = (one: IncidentClaim, other: IncidentClaim): number =>
  other.severity - one.severity || other.placedAtMs - one.placedAtMs || (one.ownerId < other.ownerId ? -1 : 1);

/** The lowest limit wins, and the worst incident's text. Undefined leaves the sign blank. */
export const winningSignClaim = <Claim extends IncidentClaim & SignShowing>(
  claims: readonly Claim[],
): Claim | undefined =>
  [...claims].sort((one, other) => (one.limitKmh ?? 0) - (other.limitKmh ?? 0) || worstFirst(one, other))[0];
