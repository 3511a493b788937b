// The whole import through the API, for callers that need no preview: the demo, tests and benchmarks.
import type { Caller } from './client';
import { importEndpoints, type ImportMode, type NetworkImport } from './network';

const POLL_EVERY_MS = 50;

/** Polls until the import is ready, done or failed. */
export async function settledImport(supervisor: Caller, started: NetworkImport): Promise<NetworkImport> {
  let latest = started;
  while (latest.state === 'reading' || latest.state === 'saving') {
    await new Promise((resume) => setTimeout(resume, POLL_EVERY_MS));
    latest = await supervisor(importEndpoints.get, { params: { id: started.id } });
  }
  return latest;
}

/** Uploads and confirms. Throws the server's reason when the import fails. */
export async function importNetworkFile(
  supervisor: Caller,
  file: Uint8Array | Blob | string,
  mode?: ImportMode,
): Promise<NetworkImport> {
  let latest = await settledImport(supervisor, await supervisor(importEndpoints.start, { file, query: { mode } }));
  if (latest.state === 'ready') {
    latest = await settledImport(supervisor, await supervisor(importEndpoints.confirm, { params: { id: latest.id } }));
  }
  if (latest.failure) throw new Error(latest.failure.en);
  return latest;
}
