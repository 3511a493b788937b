// JSON logs on standard error, with no secrets in them.
import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type Logger } from 'pino';

export type { Logger };

// Only the type, message and stack: drivers hang the query's values and connection settings on their errors.
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { ...describeError(error.cause), query: error.query };
  return error instanceof Error ? { type: error.name, message: error.message, stack: error.stack } : { error };
}

export const createLog = (level: string): Logger =>
  pino(
    {
      level,
      serializers: {
        err: describeError,
        // Trackers carry their key in the query string.
        req: ({ method, url }: { method: string; url: string }) => ({ method, path: url.split('?')[0] }),
      },
    },
    destination(2),
  );
