// A forecast is renewed every minute, so the summaries that were reviewed are kept until they go stale.
import { isForecastStale } from '@traffic/contract/analysis';
import { finishInSlices } from '../../../platform';
import type { Analysis } from '../../analysis';
import type { NetworkView } from '../../network';
import type { Traffic } from '../../traffic';
import { summarise, type Snapshot } from '../domain/summarise';

export interface DraftSources {
  network: NetworkView;
  traffic: Traffic;
  analysis: Analysis;
}

export function keepDrafts({ network, traffic, analysis }: DraftSources) {
  const byIssuedAtMs = new Map<number, Promise<Snapshot>>();

  async function newest(): Promise<Snapshot | undefined> {
    const forecast = analysis.forecast();
    if (!forecast) return undefined;
    const { issuedAtMs } = forecast;
    for (const kept of byIssuedAtMs.keys()) if (isForecastStale(kept, issuedAtMs)) byIssuedAtMs.delete(kept);
    if (!byIssuedAtMs.has(issuedAtMs)) {
      byIssuedAtMs.set(issuedAtMs, finishInSlices(summarise(network.graph, forecast, traffic.latest().measuredMinute)));
    }
    return byIssuedAtMs.get(issuedAtMs);
  }

  return {
    newest,
    async issuedAt(issuedAt: string): Promise<Snapshot | undefined> {
      await newest();
      return byIssuedAtMs.get(Date.parse(issuedAt));
    },
  };
}
