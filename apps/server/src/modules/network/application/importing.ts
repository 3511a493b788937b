// An import: read in a worker, previewed, then stored in one transaction. A tenant has one at a time, held in memory.
import { randomUUID } from 'node:crypto';
import type { ImportMode, NetworkImport } from '@traffic/contract/network';
import { adoptIndex } from '@traffic/core/graph';
import { Refusal } from '@traffic/core/text';
import { found, type TenantContext } from '../../../platform';
import type { AuditedChange } from '../../audit';
import { auditSummaries, refusals } from '../domain/messages';
import { unpackGraph } from '../infrastructure/blocks';
import { prepareInWorker, type PreparedImport } from '../infrastructure/import-runner';
import { readBlocks } from '../infrastructure/network-store';
import type { NetworkState } from './network-state';

const READING_LIMIT_MS = 10 * 60_000;
const PREVIEW_LIFETIME_MS = 60 * 60_000;

interface Import extends Omit<NetworkImport, 'progress'> {
  progress: Float64Array;
  /** The version of the network that the preview was worked out against. */
  baseVersion?: number;
  prepared?: PreparedImport;
  stopReading?: () => unknown;
  cancelExpiry?: () => void;
}

const viewOf = ({ id, mode, state, progress, preview, failure }: Import): NetworkImport => ({
  id,
  mode,
  state,
  preview,
  failure,
  progress: state === 'ready' || state === 'done' ? 1 : progress[0]!,
});

export function importing(context: TenantContext, network: NetworkState) {
  let current: Import | undefined;
  const withId = (id: string) => found(current?.id === id ? current : undefined);

  function drop() {
    current?.stopReading?.();
    current?.cancelExpiry?.();
    current = undefined;
  }
  context.onStop(drop);

  function dropUnlessSaving() {
    if (current?.state === 'saving') throw new Refusal('conflict', refusals.importSaving);
    drop();
  }

  function runStep(job: Import, step: () => Promise<void>, next: Import['state']) {
    context.inBackground(async () => {
      try {
        await step();
        job.state = next;
      } catch (error) {
        job.state = 'failed';
        job.failure = error instanceof Refusal ? error.phrase : refusals.importBroke;
        if (!(error instanceof Refusal) && job === current) throw error;
      } finally {
        if (job.state !== 'ready') job.prepared = undefined;
        context.stream.changed('network-imports');
      }
    });
  }

  async function refuseRemovingUsed({ archived }: PreparedImport) {
    if (archived.length === 0) return;
    await network.refuseIfUsed({ kind: 'segments', segments: new Set(archived) }, refusals.importRemovesUsed);
  }

  async function read(job: Import, file: Uint8Array) {
    const stored = await network.exclusively(async () => {
      job.baseVersion = network.version;
      return { blocks: await context.transaction(readBlocks), junctions: network.junctions() };
    });
    if (job !== current) return;
    const { result, stop } = prepareInWorker({ ...stored, file, mode: job.mode, progress: job.progress });
    job.stopReading = stop;
    const prepared = await result.finally(context.after(READING_LIMIT_MS, stop));
    await refuseRemovingUsed(prepared);
    job.prepared = prepared;
    job.preview = prepared.preview;
    if (job === current) job.cancelExpiry = context.after(PREVIEW_LIFETIME_MS, drop);
  }

  async function save(job: Import, prepared: PreparedImport, actor: AuditedChange['actor']) {
    if (job.baseVersion !== network.version) throw new Refusal('conflict', refusals.importOutdated);
    await refuseRemovingUsed(prepared);
    const blocks = [...(await context.transaction(readBlocks)), ...prepared.blocks];
    const graph = await unpackGraph([...new Map(blocks.map((block) => [block.block, block])).values()]);
    adoptIndex(graph, prepared.index);
    job.progress[0] = 0.5;
    const onBlockSaved = () => (job.progress[0]! += 0.45 / prepared.blocks.length);
    await network.commit({
      audit: { actor, action: 'network.imported', refId: job.id, summary: auditSummaries.imported(prepared.preview) },
      junctions: prepared.junctions,
      fromOpenStreetMap: prepared.fromOpenStreetMap || (job.mode !== 'replace' && network.fromOpenStreetMap),
      roads: { graph, changedBlocks: prepared.blocks, onBlockSaved },
    });
  }

  return {
    /** Takes the place of an earlier import that was never confirmed. */
    start(file: Uint8Array, mode: ImportMode): NetworkImport {
      dropUnlessSaving();
      const progress = new Float64Array(new SharedArrayBuffer(Float64Array.BYTES_PER_ELEMENT));
      const job: Import = { id: randomUUID(), mode, state: 'reading', progress, preview: null, failure: null };
      current = job;
      runStep(job, () => read(job, file), 'ready');
      return viewOf(job);
    },

    get: (id: string): NetworkImport => viewOf(withId(id)),

    confirm(actor: AuditedChange['actor'], id: string): NetworkImport {
      const job = withId(id);
      const { prepared, state } = job;
      if (state === 'saving' || state === 'done') return viewOf(job);
      if (!prepared || state !== 'ready') throw new Refusal('conflict', job.failure ?? refusals.importNotReady);
      job.cancelExpiry?.();
      job.state = 'saving';
      job.progress[0] = 0;
      runStep(job, () => network.exclusively(() => save(job, prepared, actor)), 'done');
      return viewOf(job);
    },

    cancel(id: string): void {
      withId(id);
      dropUnlessSaving();
    },
  };
}
