export * from './minute-frame';
export * from './traffic-memory';
export * from './usual-traffic';
export * from './usual-view';
