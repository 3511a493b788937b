// Every setting of the server, read from the environment and checked before anything starts.
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { cannotStart } from './messages';

const port = z.coerce.number().int().min(0).max(65_535);
const url = (protocol: RegExp, example: string) => z.url({ protocol, error: `must look like ${example}` }).optional();
const days = z.coerce.number().int().min(1).max(36_500);

const environmentSchema = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  MQTT_URL: url(/^mqtts?$/, 'mqtts://user:password@host:8883'),
  CLICKHOUSE_URL: url(/^https?$/, 'http://user:password@host:8123'),
  TRAFFIC_MQTT_PORT: port.optional(),
  TRAFFIC_TLS_CERT: z.string().optional(),
  TRAFFIC_TLS_KEY: z.string().optional(),
  TRAFFIC_BEHIND_PROXY: z.stringbool().default(false),
  TRAFFIC_PEER_URL: url(/^https?$/, 'https://host:8080'),
  TRAFFIC_METRICS_TOKEN: z.string().min(16).optional(),
  TRAFFIC_MAP_STYLE_URL: url(/^https?$/, 'https://maps.example.org/style.json'),
  TRAFFIC_KEEP_MINUTES_DAYS: days.default(100),
  TRAFFIC_KEEP_ROLLUPS_DAYS: days.default(800),
  TRAFFIC_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface LaunchOptions {
  /** A database remembers which it was made for, so that demo accounts never reach a real server. */
  purpose: 'real' | 'demo';
  /** Where the embedded database lives. With none, it lives in memory. */
  dataDir?: string;
  host?: string;
  port?: number;
  /** The built web console. With none, only the API is served. */
  consoleDir?: string;
}

export const isLoopback = (host: string): boolean => /^(localhost|127(\.\d+){3}|::1|::ffff:127(\.\d+){3})$/.test(host);

function readTls(certFile?: string, keyFile?: string) {
  if (!certFile && !keyFile) return undefined;
  if (!certFile || !keyFile) throw cannotStart('Set both TRAFFIC_TLS_CERT and TRAFFIC_TLS_KEY, or neither');
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw cannotStart(`The TLS certificate or key cannot be used: ${(error as Error).message}`);
  }
}

export function readSettings(options: LaunchOptions, environment: Record<string, string | undefined>) {
  const parsed = environmentSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, v]) => v)));
  if (!parsed.success) {
    throw cannotStart(parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('; '));
  }
  const env = parsed.data;
  const { host = '127.0.0.1', port = 0 } = options;
  const tls = readTls(env.TRAFFIC_TLS_CERT, env.TRAFFIC_TLS_KEY);
  if (options.purpose === 'real' && !isLoopback(host) && !tls && !env.TRAFFIC_BEHIND_PROXY) {
    throw cannotStart(
      `Listening on ${host} needs TLS: set TRAFFIC_TLS_CERT and TRAFFIC_TLS_KEY, or TRAFFIC_BEHIND_PROXY=true if a proxy adds it`,
    );
  }
  return {
    ...options,
    host,
    port,
    tls,
    databaseUrl: env.DATABASE_URL,
    mqttUrl: env.MQTT_URL,
    clickhouseUrl: env.CLICKHOUSE_URL,
    /** Devices need a port that stays put; a demo or a test takes any free one. */
    mqttPort: env.TRAFFIC_MQTT_PORT ?? (options.purpose === 'real' && port !== 0 ? (tls ? 8883 : 1883) : 0),
    behindProxy: env.TRAFFIC_BEHIND_PROXY,
    peerUrl: env.TRAFFIC_PEER_URL,
    metricsToken: env.TRAFFIC_METRICS_TOKEN,
    mapStyleUrl: env.TRAFFIC_MAP_STYLE_URL,
    keepMinutesDays: env.TRAFFIC_KEEP_MINUTES_DAYS,
    keepRollupsDays: env.TRAFFIC_KEEP_ROLLUPS_DAYS,
    logLevel: env.TRAFFIC_LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
