// Worker threads with typed calls, so that heavy work never delays signal control.
import { Refusal, type Phrase, type RefusalKind } from '@traffic/core/text';
import { expose, transferHandlers, wrap, type Remote, type TransferHandler } from 'comlink';
import { constants, getPriority, setPriority } from 'node:os';
import { parentPort, Worker, type MessagePort, type Transferable } from 'node:worker_threads';

export interface RunningWorker<Api> {
  /** Arguments and results are copied, unless they are shared memory or marked with comlink's `transfer`. */
  call: Remote<Api>;
  stop(): Promise<void>;
}

interface ThrownError {
  message: string;
  stack?: string;
  code?: unknown;
  refusal?: [RefusalKind, Phrase, string | undefined];
}

// Comlink keeps only an error's message, which would turn a Refusal into a fault and lose a SQL error's code.
const comlinkThrow = transferHandlers.get('throw') as TransferHandler<{ value: unknown }, unknown>;
transferHandlers.set('throw', {
  canHandle: comlinkThrow.canHandle,
  serialize({ value }: { value: unknown }) {
    const error: Error & { code?: unknown } = value instanceof Error ? value : new Error(String(value));
    const refusal = error instanceof Refusal ? [error.kind, error.phrase, error.field] : undefined;
    return [{ message: error.message, stack: error.stack, code: error.code, refusal }, []];
  },
  deserialize({ refusal, message, ...rest }: ThrownError) {
    throw refusal ? new Refusal(...refusal) : Object.assign(new Error(message), rest);
  },
});

function endpointOf(port: Worker | MessagePort) {
  const listeners = new Map<unknown, (data: unknown) => void>();
  return {
    postMessage: (message: unknown, transfer?: unknown[]) => port.postMessage(message, transfer as Transferable[]),
    addEventListener(_type: string, listener: unknown) {
      listeners.set(listener, (data) => (listener as (event: { data: unknown }) => void)({ data }));
      port.on('message', listeners.get(listener)!);
    },
    removeEventListener(_type: string, listener: unknown) {
      port.off('message', listeners.get(listener)!);
      listeners.delete(listener);
    },
  };
}

/** Rejects the calls in flight when the thread dies; comlink would leave them waiting for ever. */
function failingWith<Api>(worker: Worker, remote: Remote<Api>): Remote<Api> {
  const waiting = new Set<(cause: Error) => void>();
  let death: Error | undefined;
  const die = (cause: Error) => {
    death ??= cause;
    for (const reject of waiting) reject(death);
  };
  worker.on('error', die).on('exit', () => die(new Error('The worker thread has stopped')));
  const methods = remote as unknown as Record<string, (...args: unknown[]) => Promise<unknown>>;
  const method =
    (name: string) =>
    (...args: unknown[]) =>
      new Promise((resolve, reject) => {
        if (death) return reject(death);
        waiting.add(reject);
        void methods[name]!(...args)
          .then(resolve, reject)
          .finally(() => waiting.delete(reject));
      });
  return new Proxy({}, { get: (_, name: string) => (name === 'then' ? undefined : method(name)) }) as Remote<Api>;
}

/**
 * Starts `<name>.worker.ts`, which lies beside the calling file: `spawnWorker<Api>(import.meta.url, 'feed')`.
 * The build puts every worker beside the bundle, so names must be unique across the repository.
 */
export function spawnWorker<Api>(callerUrl: string, name: string): RunningWorker<Api> {
  const fromSource = callerUrl.endsWith('.ts');
  const file = new URL(`./${name}.worker.${fromSource ? 'ts' : 'js'}`, callerUrl);
  const worker = fromSource
    ? new Worker(new URL('./load-source-worker.js', import.meta.url), { workerData: file.href, execArgv: [] })
    : new Worker(file);
  return {
    call: failingWith(worker, wrap<Api>(endpointOf(worker))),
    stop: async () => void (await worker.terminate()),
  };
}

/** The last line of a worker file. */
export const serveFromWorker = (api: object): void => expose(api, endpointOf(parentPort!));

/** For bulk work, which on a server with few cores would otherwise take turns with signal control as its equal. */
export function serveAtLowPriority(api: object): void {
  // Only Linux gives each thread a priority of its own.
  if (process.platform === 'linux') setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  serveFromWorker(api);
}
