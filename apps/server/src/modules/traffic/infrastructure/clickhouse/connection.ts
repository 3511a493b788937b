// ClickHouse over its HTTP interface. The official client supports only recent servers, and Debian's is 18.16.
import { Refusal } from '@traffic/core/text';
import { messages } from '../../messages';

// Shorter than the console's patience, so that a hung ClickHouse is named rather than taken for a lost server.
const ANSWER_WITHIN_MS = 15_000;

export interface ClickHouseAddress {
  /** The server that takes the queries, then the cluster's other servers. */
  origins: [string, ...string[]];
  authorization: string;
  database: string;
  cluster: string | undefined;
}

/** `http://user:password@host:8123/database?cluster=name&peer=http://other:8123` */
export function readAddress(setting: string): ClickHouseAddress {
  const url = new URL(setting);
  const credentials = `${decodeURIComponent(url.username) || 'default'}:${decodeURIComponent(url.password)}`;
  return {
    origins: [url.origin, ...url.searchParams.getAll('peer').map((peer) => new URL(peer).origin)],
    authorization: `Basic ${Buffer.from(credentials).toString('base64')}`,
    database: decodeURIComponent(url.pathname.slice(1)) || 'traffic',
    cluster: url.searchParams.get('cluster') ?? undefined,
  };
}

export const quoteText = (text: string): string => `'${text.replace(/['\\]/g, '\\$&')}'`;
export const quoteName = (name: string): string => `\`${name.replace(/[`\\]/g, '\\$&')}\``;

function causeOf(error: unknown): string {
  const { message, cause } = error as Error & { cause?: { code?: string } };
  return cause?.code ?? message.split('\n')[0]!.slice(0, 200);
}

export async function runStatement(
  { origins, authorization }: ClickHouseAddress,
  statement: string,
  { rows, origin = origins[0] }: { rows?: Uint8Array; origin?: string } = {},
): Promise<Buffer> {
  // Unless told to wait, the server answers 200 before a query fails, and before an insert reaches the other shards.
  const settings = new URLSearchParams({ wait_end_of_query: '1', insert_distributed_sync: '1' });
  if (rows) settings.set('query', statement);
  try {
    const reply = await fetch(`${origin}/?${settings.toString().replaceAll('+', '%20')}`, {
      method: 'POST',
      headers: { authorization },
      body: rows ?? statement,
      signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
    });
    if (!reply.ok) throw new Error(await reply.text());
    return Buffer.from(await reply.arrayBuffer());
  } catch (error) {
    throw new Refusal('unavailable', messages.clickHouseUnavailable(causeOf(error)));
  }
}
