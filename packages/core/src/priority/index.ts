export * from './call-queues';
export { isMoving, SILENCE_SEC, type Fix, type Track } from './fixes';
export * from './priority-control';
export * from './signal-map';
