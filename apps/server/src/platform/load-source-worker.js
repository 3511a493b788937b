// Starts a worker from its TypeScript source, since a thread does not inherit the loader. The bundle never uses this.
import { workerData } from 'node:worker_threads';
import { register } from 'tsx/esm/api';

register();
await import(workerData);
