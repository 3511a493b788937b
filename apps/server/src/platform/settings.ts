// Every setting of the server, read from the environment and checked before anything starts.
import { readFileSync } from 'node:fs';
import { BlockList, isIPv6 } from 'node:net';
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
  TRAFFIC_RSMP_PORT: port.optional(),
  TRAFFIC_RSMP_HOST: z.string().default('127.0.0.1'),
  TRAFFIC_RSMP_CLIENT_CA: z.string().optional(),
  TRAFFIC_RSMP_ALLOW: z
    .string()
    .transform((list) => list.trim().split(/[\s,;]+/))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses, such as 10.2.0.7, 10.3.0.0/24'),
      ),
    )
    .optional(),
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

function addressListOf(entries: string[]): BlockList {
  const list = new BlockList();
  for (const [address, prefix] of entries.map((entry) => entry.split('/') as [string, string?])) {
    const family = isIPv6(address) ? 'ipv6' : 'ipv4';
    if (prefix) list.addSubnet(address, Number(prefix), family);
    else list.addAddress(address, family);
  }
  return list;
}

function readRsmp(env: z.infer<typeof environmentSchema>) {
  const { TRAFFIC_RSMP_PORT: port, TRAFFIC_RSMP_HOST: host, TRAFFIC_RSMP_CLIENT_CA: authorityFile } = env;
  if (port === undefined) return undefined;
  // A site id is no secret, so it proves nothing.
  if (!isLoopback(host) && !authorityFile && !env.TRAFFIC_RSMP_ALLOW) {
    throw cannotStart(`RSMP on ${host} needs TRAFFIC_RSMP_CLIENT_CA for client certificates, or TRAFFIC_RSMP_ALLOW`);
  }
  if (authorityFile && !env.TRAFFIC_TLS_CERT) throw cannotStart('TRAFFIC_RSMP_CLIENT_CA needs TRAFFIC_TLS_CERT too');
  const allowed = env.TRAFFIC_RSMP_ALLOW && addressListOf(env.TRAFFIC_RSMP_ALLOW);
  return { host, port, allowed, clientAuthority: authorityFile && readFileSync(authorityFile) };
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
    rsmp: readRsmp(env),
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
