// Starts a thread for one import. It ends with the import, which gives its memory back.
import { transfer } from 'comlink';
import { spawnWorker } from '../../../platform';
import type { ImportJob, ImportWorker, PreparedImport } from './network-import.worker';

export type { PreparedImport };

export function prepareInWorker(job: ImportJob): { result: Promise<PreparedImport>; stop(): Promise<void> } {
  const worker = spawnWorker<ImportWorker>(import.meta.url, 'network-import');
  // A large upload owns its buffer and is moved; a small one lies in Node's pool and is copied.
  const { buffer, byteLength } = job.file;
  const moved = buffer.byteLength === byteLength ? [buffer as ArrayBuffer] : [];
  return { result: worker.call.prepare(transfer(job, moved)).finally(() => worker.stop()), stop: worker.stop };
}
