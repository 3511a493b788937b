// The tenant's worker thread: started when first needed, and replaced after a fault.
import type { RoadGraph } from '@traffic/core/graph';
import { Refusal } from '@traffic/core/text';
import { spawnWorker, type RunningWorker, type TenantContext } from '../../../platform';
import type { ReadingsWorker } from './readings.worker';

type Worker = RunningWorker<ReadingsWorker>;

/** Pass the graph when the job needs to look up segment ids. */
export type OnThread = <Result>(job: (worker: Worker['call']) => Promise<Result>, graph?: RoadGraph) => Promise<Result>;

export function readingsThread({ tenant, onStop }: TenantContext): OnThread {
  let running: { worker: Worker; graph?: RoadGraph } | undefined;
  let stopped = false;
  onStop(() => {
    stopped = true;
    return running?.worker.stop();
  });

  return async (job, graph) => {
    if (stopped) throw new Error('The tenant has stopped');
    const thread = (running ??= { worker: spawnWorker<ReadingsWorker>(import.meta.url, 'readings') });
    try {
      if (graph && (graph.providerIds !== thread.graph?.providerIds || graph.flags !== thread.graph.flags)) {
        await thread.worker.call.useSegments(tenant.id, graph.providerIds, graph.flags);
        thread.graph = graph;
      }
      return await job(thread.worker.call);
    } catch (error) {
      if (!(error instanceof Refusal) && running === thread) {
        running = undefined;
        await thread.worker.stop();
      }
      throw error;
    }
  };
}
