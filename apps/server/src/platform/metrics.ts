// Prometheus metrics, each labelled with its tenant.
import { Gauge, Histogram, type Registry } from 'prom-client';

export interface Metrics {
  /** `read` is called at each scrape. */
  gauge(name: string, help: string, read: () => number): void;
  /** Returns the function that records one duration. */
  duration(name: string, help: string): (seconds: number) => void;
}

export const DURATION_BUCKETS_SEC = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10, 30, 60];

export function metricsByTenant(registry: Registry) {
  const gaugeReaders = new Map<string, Map<string, () => number>>();

  return (tenant: string, onStop: (cleanUp: () => unknown) => void): Metrics => ({
    gauge(name, help, read) {
      let readers = gaugeReaders.get(name);
      if (!readers) {
        const created = (readers = new Map<string, () => number>());
        gaugeReaders.set(name, created);
        new Gauge({
          name,
          help,
          labelNames: ['tenant'],
          registers: [registry],
          collect() {
            this.reset();
            for (const [id, readValue] of created) this.set({ tenant: id }, readValue());
          },
        });
      }
      readers.set(tenant, read);
      onStop(() => readers.delete(tenant));
    },
    duration(name, help) {
      const histogram =
        (registry.getSingleMetric(name) as Histogram | undefined) ??
        new Histogram({ name, help, labelNames: ['tenant'], buckets: DURATION_BUCKETS_SEC, registers: [registry] });
      return (seconds) => histogram.observe({ tenant }, seconds);
    },
  });
}
