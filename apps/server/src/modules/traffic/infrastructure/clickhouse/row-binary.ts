// Chunks in ClickHouse's RowBinary format: little-endian numbers, and bytes after their length as a varint.
import type { Chunk } from '../../domain/history/chunk';

function varint(value: number): Uint8Array {
  const bytes: number[] = [];
  for (; value >= 0x80; value >>>= 7) bytes.push((value & 0x7f) | 0x80);
  return Uint8Array.of(...bytes, value);
}

/** Columns: tenant, version, period, part, data. */
export function writeRows(tenantId: string, version: number, chunks: readonly Chunk[]): Uint8Array {
  const tenant = Buffer.from(tenantId);
  return Buffer.concat(
    chunks.flatMap(({ period, part, data }) => {
      const numbers = Buffer.alloc(16);
      numbers.writeBigUInt64LE(BigInt(version));
      numbers.writeUInt32LE(period, 8);
      numbers.writeUInt32LE(part, 12);
      return [varint(tenant.length), tenant, numbers, varint(data.length), data];
    }),
  );
}

/** Columns: period, part, data. */
export function readRows(bytes: Buffer): Chunk[] {
  const chunks: Chunk[] = [];
  for (let at = 0; at < bytes.length;) {
    const [period, part] = [bytes.readUInt32LE(at), bytes.readUInt32LE(at + 4)];
    at += 8;
    let length = 0;
    for (let shift = 0, more = true; more; shift += 7, at++) {
      length |= (bytes[at]! & 0x7f) << shift;
      more = bytes[at]! >= 0x80;
    }
    chunks.push({ period, part, data: bytes.subarray(at, at + length) });
    at += length;
  }
  return chunks;
}
