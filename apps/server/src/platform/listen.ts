// Opening a port, with a clear refusal when it cannot be had.
import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { cannotStart } from './messages';

export function explainListenError(error: unknown, host: string, port: number, setting: string): never {
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') throw cannotStart(`Port ${port} is already in use; choose another with ${setting}`);
  if (syscall === 'listen' || syscall === 'getaddrinfo')
    throw cannotStart(`Cannot listen on ${host}:${port} (${code})`);
  throw error;
}

/** Returns the port, which the system chooses when 0 is asked for. */
export async function listenOn(server: Server, host: string, port: number, setting: string): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error) => explainListenError(error, host, port, setting));
  return (server.address() as AddressInfo).port;
}

/** The address at which this machine reaches a listener of its own. */
export function localUrl(scheme: string, host: string, port: number): string {
  const name = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return `${scheme}://${name.includes(':') ? `[${name}]` : name}:${port}`;
}
