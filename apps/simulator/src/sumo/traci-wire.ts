// The bytes of TraCI, SUMO's control protocol: https://sumo.dlr.de/docs/TraCI/Protocol.html

export type TraciValue = number | string | TraciValue[];

/** SUMO refused a command, or its answer cannot be read. */
export class TraciError extends Error {
  override readonly name = 'TraciError';
}

const types = {
  position: 0x01,
  ubyte: 0x07,
  byte: 0x08,
  int: 0x09,
  double: 0x0b,
  text: 0x0c,
  texts: 0x0e,
  compound: 0x0f,
};
const MAX_NESTING = 16;

export const bytes = (...values: number[]) => Buffer.from(values);

export function int(value: number): Buffer {
  const buffer = Buffer.allocUnsafe(4);
  buffer.writeInt32BE(value);
  return buffer;
}

export function double(value: number): Buffer {
  const buffer = Buffer.allocUnsafe(8);
  buffer.writeDoubleBE(value);
  return buffer;
}

export const text = (value: string) => Buffer.concat([int(Buffer.byteLength(value)), Buffer.from(value)]);

/** Values with their type in front, as a "set" command takes them. */
export const traciValue = {
  byte: (value: number) => bytes(types.byte, value),
  int: (value: number) => Buffer.concat([bytes(types.int), int(value)]),
  double: (value: number) => Buffer.concat([bytes(types.double), double(value)]),
  text: (value: string) => Buffer.concat([bytes(types.text), text(value)]),
  texts: (values: string[]) => Buffer.concat([bytes(types.texts), int(values.length), ...values.map(text)]),
  compound: (...values: Buffer[]) => Buffer.concat([bytes(types.compound), int(values.length), ...values]),
};

/** A command starts with its length: one byte, or a zero and four more. */
export function command(id: number, ...parts: Buffer[]): Buffer {
  const length = parts.reduce((total, part) => total + part.length, 2);
  const head = length <= 255 ? [bytes(length, id)] : [bytes(0), int(length + 4), bytes(id)];
  return Buffer.concat([...head, ...parts]);
}

export class TraciReader {
  private at = 0;

  constructor(private readonly buffer: Buffer) {}

  byte(): number {
    return this.buffer[this.take(1)]!;
  }

  int(): number {
    return this.buffer.readInt32BE(this.take(4));
  }

  double(): number {
    return this.buffer.readDoubleBE(this.take(8));
  }

  text(): string {
    return this.buffer.toString('utf8', this.take(this.int()), this.at);
  }

  /** A count, then that many items. A count larger than the rest of the message is refused before any is read. */
  list<Item>(item: () => Item): Item[] {
    const count = this.int();
    if (count < 0 || count > this.buffer.length - this.at) throw new TraciError('A list runs past its message');
    return Array.from({ length: count }, item);
  }

  value(depth = 0): TraciValue {
    const type = this.byte();
    if (type === types.double) return this.double();
    if (type === types.text) return this.text();
    if (type === types.int) return this.int();
    if (type === types.ubyte) return this.byte();
    if (type === types.byte) return this.buffer.readInt8(this.take(1));
    if (type === types.position) return [this.double(), this.double()];
    if (type === types.texts) return this.list(() => this.text());
    if (type === types.compound && depth < MAX_NESTING) return this.list(() => this.value(depth + 1));
    throw new TraciError(`Cannot read a value of type ${type}`);
  }

  /** Steps over a command's length, and returns its id. */
  header(): number {
    if (this.byte() === 0) this.int();
    return this.byte();
  }

  /** Every command is answered by a status first. */
  status(): void {
    this.header();
    const [result, description] = [this.byte(), this.text()];
    if (result !== 0) throw new TraciError(description);
  }

  /** The answer to a "get". */
  variable(): TraciValue {
    this.header();
    this.byte();
    this.text();
    return this.value();
  }

  /** The answer to a context subscription: for each object, its id and then its variables. */
  context(): [string, ...TraciValue[]][] {
    this.header();
    this.text();
    this.byte();
    const variableCount = this.byte();
    return this.list(() => {
      const row: [string, ...TraciValue[]] = [this.text()];
      for (let n = 0; n < variableCount; n++) {
        this.byte();
        if (this.byte() !== 0) throw new TraciError(String(this.value()));
        row.push(this.value());
      }
      return row;
    });
  }

  private take(count: number): number {
    if (count < 0 || this.at + count > this.buffer.length) throw new TraciError('A message ended early');
    this.at += count;
    return this.at - count;
  }
}
