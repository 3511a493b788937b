// PostgreSQL through a pool.
import { Refusal } from '@traffic/core/text';
import pg from 'pg';
import type { Logger } from '../log';
import { messages } from '../messages';
import type { Driver } from './driver';

const CONNECT_PATIENCE_MS = 5_000;
// Connection exceptions, and a server that is shutting down or starting.
const CONNECTION_LOST_CODES = /^(08|57P)/;

interface PoolOptions {
  url: string;
  /** Shown in pg_stat_activity; the next owner of a tenant ends a frozen owner's connections by it. */
  processId: string;
  size: number;
  queryPatienceMs: number;
  log: Logger;
}

export function openPostgres({ url, processId, size, queryPatienceMs, log }: PoolOptions): Driver {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: processId,
    max: size,
    connectionTimeoutMillis: CONNECT_PATIENCE_MS,
    query_timeout: queryPatienceMs,
    keepAlive: true,
  });
  // A dropped connection also fails its query, which is where it is handled.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  // An outage is logged once, and a database that was never reached is the command's to report.
  let answering = false;
  pool.on('connect', () => (answering = true));
  const away = (error: unknown) => {
    if (answering) log.warn({ err: error }, 'The database has stopped answering');
    answering = false;
    return Object.assign(new Refusal('unavailable', messages.databaseAway), { cause: error });
  };

  return {
    embedded: false,
    async withConnection(work) {
      const client = await pool.connect().catch((error: unknown) => Promise.reject(away(error)));
      let lost: Refusal | undefined;
      const send = async (query: pg.QueryConfig | pg.QueryArrayConfig) => {
        if (lost) throw lost;
        return client.query(query).catch((error: unknown) => {
          if (error instanceof pg.DatabaseError && !CONNECTION_LOST_CODES.test(error.code ?? '')) throw error;
          throw (lost = away(error));
        });
      };
      try {
        return await work({
          query: async (text, values, rowsAs) =>
            (await send(rowsAs === 'arrays' ? { text, values, rowMode: 'array' } : { text, values })).rows,
          run: async (text) => void (await send({ text })),
        });
      } finally {
        client.release(lost);
      }
    },
    close: () => pool.end(),
  };
}
