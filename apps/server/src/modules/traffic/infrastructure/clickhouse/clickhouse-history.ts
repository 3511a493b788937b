// History in ClickHouse: a ReplacingMergeTree on each server, behind a Distributed table.
import type { Chunk } from '../../domain/history/chunk';
import { chunkKinds, type ChunkKind, type HistoryStore } from '../../domain/history/history-store';
import { quoteName, quoteText, readAddress, runStatement } from './connection';
import { readRows, writeRows } from './row-binary';

const DEFAULT_CLUSTER = 'traffic';
const SCAN_BYTES = 8 * 1024 * 1024;

// Frames are read by hour and tiles by road, so each is sorted that way first. A partition is a week or a month.
const layouts = {
  frames: { order: 'tenant, period, part', partitionPeriods: 168, rowsPerMark: 8 },
  tiles: { order: 'tenant, part, period', partitionPeriods: 30, rowsPerMark: 64 },
};

const linesOf = (reply: Buffer) => reply.toString().split('\n').filter(Boolean);

export interface ClickHouseHistory extends HistoryStore {
  /** Every chunk, a few megabytes at a time. */
  scan(kind: ChunkKind): AsyncIterable<Chunk[]>;
}

/** Connects on first use, so a server starts, and takes readings, while ClickHouse is away. */
export function clickHouseHistory(url: string, tenantId: string): ClickHouseHistory {
  const address = readAddress(url);
  const database = quoteName(address.database);
  const cluster = address.cluster ?? DEFAULT_CLUSTER;
  const ofTenant = `tenant = ${quoteText(tenantId)}`;
  const shardTable = (kind: ChunkKind) => `reading_${kind}_shard`;

  // Run on each server by its own address, because ON CLUSTER would need ZooKeeper.
  async function createTables(): Promise<boolean> {
    const members = await runStatement(address, `SELECT 1 FROM system.clusters WHERE cluster = ${quoteText(cluster)}`);
    const distributed = members.length > 0 || address.cluster !== undefined;
    for (const origin of address.origins) {
      const run = (statement: string) => runStatement(address, statement, { origin });
      await run(`CREATE DATABASE IF NOT EXISTS ${database}`);
      for (const kind of chunkKinds) {
        const { order, partitionPeriods, rowsPerMark } = layouts[kind];
        await run(`CREATE TABLE IF NOT EXISTS ${database}.${shardTable(kind)}
          (tenant String, version UInt64, period UInt32, part UInt32, data String)
          ENGINE = ReplacingMergeTree(version) PARTITION BY intDiv(period, ${partitionPeriods}) ORDER BY (${order})
          SETTINGS index_granularity = ${rowsPerMark}`);
        if (!distributed) continue;
        await run(`CREATE TABLE IF NOT EXISTS ${database}.reading_${kind} AS ${database}.${shardTable(kind)}
          ENGINE = Distributed(${quoteText(cluster)}, ${quoteText(address.database)}, '${shardTable(kind)}',
            cityHash64(tenant) + part)`);
      }
    }
    return distributed;
  }

  let created: Promise<boolean> | undefined;
  async function tableOf(kind: ChunkKind) {
    created ??= createTables().catch((error: unknown) => {
      created = undefined;
      throw error;
    });
    return `${database}.${(await created) ? `reading_${kind}` : shardTable(kind)}`;
  }

  // Replaced rows linger until a background merge, so the newest version is picked here.
  const select = async (kind: ChunkKind, condition: string) =>
    readRows(
      await runStatement(
        address,
        `SELECT period, part, argMax(data, version) FROM ${await tableOf(kind)} WHERE ${ofTenant} AND ${condition}
          GROUP BY period, part FORMAT RowBinary`,
      ),
    );

  return {
    async read(kind, { fromPeriod, toPeriod, parts }) {
      if (parts?.length === 0) return [];
      const ofParts = parts ? `AND part IN (${parts.join()})` : '';
      return select(kind, `period >= ${Math.max(0, fromPeriod)} AND period < ${Math.max(0, toPeriod)} ${ofParts}`);
    },

    async write(kind, chunks, readAtMs) {
      if (chunks.length === 0) return;
      const insert = `INSERT INTO ${await tableOf(kind)} (tenant, version, period, part, data) FORMAT RowBinary`;
      await runStatement(address, insert, { rows: writeRows(tenantId, readAtMs, chunks) });
    },

    // Every tenant has the same retention, so whole partitions go, which rewrites nothing.
    async forgetBefore(kind, period) {
      await tableOf(kind);
      const oldestKept = Math.floor(period / layouts[kind].partitionPeriods);
      const listing = `SELECT DISTINCT partition FROM system.parts
        WHERE active AND database = ${quoteText(address.database)} AND table = '${shardTable(kind)}'`;
      for (const origin of address.origins) {
        const partitions = linesOf(await runStatement(address, listing, { origin })).map(Number);
        for (const partition of partitions.filter((number) => number < oldestKept)) {
          const drop = `ALTER TABLE ${database}.${shardTable(kind)} DROP PARTITION ${partition}`;
          await runStatement(address, drop, { origin });
        }
      }
    },

    async *scan(kind) {
      const listing = `SELECT period, min(part), max(part), max(length(data)) FROM ${await tableOf(kind)}
        WHERE ${ofTenant} GROUP BY period ORDER BY period`;
      for (const line of linesOf(await runStatement(address, listing))) {
        const [period = 0, firstPart = 0, lastPart = 0, largestBytes = 1] = line.split('\t').map(Number);
        const step = Math.ceil(SCAN_BYTES / largestBytes);
        for (let part = firstPart; part <= lastPart; part += step) {
          yield await select(kind, `period = ${period} AND part >= ${part} AND part < ${part + step}`);
        }
      }
    },
  };
}
