export * from './call-queues';
export { fixFaults, SILENCE_SEC, type Fix, type Track } from './fixes';
export * from './priority-control';
export * from './signal-map';
