// Floating car data: the feed, the last hour in memory, and history.
export { startTraffic } from './application/traffic';
export { parseReadings } from './domain/feed/parse-readings';
export { segmentFinder, type SegmentFinder } from './domain/feed/segment-finder';
export { encodeMinutes } from './domain/history/frames';
export type * from './domain/traffic-types';
export { driveSec } from './domain/travel-time';
export { CLICKHOUSE_MARKER_TABLE, historyRowsInClickHouse } from './infrastructure/clickhouse/backup-rows';
export { appendToInbox } from './infrastructure/inbox';
export { trafficRoutes } from './presentation/routes';
