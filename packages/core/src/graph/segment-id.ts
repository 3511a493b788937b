// A segment's public id is its tenant's id with the last eight digits replaced by the segment number, so that a
// million ids need no table and another tenant's id never resolves.

const TENANT_PART = 28;

export const segmentIdOf = (tenantId: string, segment: number): string =>
  tenantId.slice(0, TENANT_PART) + segment.toString(16).padStart(8, '0');

/** Undefined when the id is not one of this tenant's. */
export function segmentNumberOf(tenantId: string, segmentId: string): number | undefined {
  const segment = Number.parseInt(segmentId.slice(TENANT_PART), 16);
  return segmentIdOf(tenantId, segment) === segmentId.toLowerCase() && segment >= 0 ? segment : undefined;
}
