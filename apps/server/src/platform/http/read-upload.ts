// Reads an uploaded file as it arrives. Joining the chunks at the end, as Fastify does, would stop signal control
// for a quarter of a second on a large network.
import { Refusal } from '@traffic/core/text';
import type { FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import { messages } from '../messages';

export async function readUpload({ headers, routeOptions }: FastifyRequest, payload: Readable): Promise<Buffer> {
  const tooLarge = new Refusal('too_large', messages.tooLarge(routeOptions.bodyLimit));
  // Memory that is never written costs nothing, so a file of unknown length is given the whole limit.
  const roomBytes = Number(headers['content-length'] ?? routeOptions.bodyLimit);
  if (roomBytes > routeOptions.bodyLimit) throw tooLarge;
  const file = Buffer.allocUnsafeSlow(roomBytes);
  let length = 0;
  for await (const chunk of payload.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    if (length + chunk.length > roomBytes) throw tooLarge;
    length += chunk.copy(file, length);
  }
  return length === roomBytes ? file : Buffer.from(file.subarray(0, length));
}
