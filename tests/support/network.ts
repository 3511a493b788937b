// Gives a test city its roads, through the real import.
import type { Caller } from '@traffic/contract/client';
import type { CallOutput } from '@traffic/contract/endpoint';
import { importNetworkFile } from '@traffic/contract/import-network';
import { junctionSiteEndpoints, segmentEndpoints, type Segment } from '@traffic/contract/network';

/**
 * Takes GeoJSON, such as `straightRoad(500)` from @traffic/core/sample-networks, or the bytes of a file.
 * After a first import, `segments[n]` is segment number n.
 */
export async function importNetwork({ supervisor }: { supervisor: Caller }, network: object) {
  await importNetworkFile(supervisor, network instanceof Uint8Array ? network : JSON.stringify(network));
  const segments: Segment[] = [];
  for (let from: number | null = 0; from !== null;) {
    const page: CallOutput<typeof segmentEndpoints.list> = await supervisor(segmentEndpoints.list, {
      query: { from, limit: 2000 },
    });
    segments.push(...page.items);
    from = page.next;
  }
  return { segments, junctions: await supervisor(junctionSiteEndpoints.list) };
}
