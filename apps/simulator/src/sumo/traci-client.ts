// A TraCI connection. "Set" commands wait and travel with the next question, so a simulated second is one round trip.
import type { Socket } from 'node:net';
import { bytes, command, double, int, text, TraciError, TraciReader, type TraciValue } from './traci-wire';

/** The "get" command of each kind of object. Its "set" is 0x20 higher, and its context subscription 0x20 lower. */
const domains = { signal: 0xa2, lane: 0xa3, vehicle: 0xa4, route: 0xa6, edge: 0xaa, simulation: 0xab };
type Domain = keyof typeof domains;

const STEP = 0x02;
const CLOSE = 0x7f;
const WHOLE_RUN = double(-1073741824);

/** Variable numbers are those of SUMO's `TraCIConstants.h`. Wait for each answer before asking again. */
export class TraciClient {
  private queued: Buffer[] = [];
  private readonly chunks: AsyncIterator<Buffer>;

  constructor(private readonly socket: Socket) {
    socket.setNoDelay(true);
    this.chunks = socket[Symbol.asyncIterator]();
  }

  /** If SUMO refuses it, the next `get` or `step` throws. */
  set(domain: Domain, variable: number, id: string, value: Buffer): void {
    this.queued.push(command(domains[domain] + 0x20, bytes(variable), text(id), value));
  }

  async get(domain: Domain, questions: [variable: number, id: string][]): Promise<TraciValue[]> {
    if (questions.length === 0) return [];
    const answer = await this.ask(
      questions.map(([variable, id]) => command(domains[domain], bytes(variable), text(id))),
    );
    return questions.map(() => {
      answer.status();
      return answer.variable();
    });
  }

  /** From now on every step returns these variables of every vehicle on the road. */
  async subscribeToVehicles(variables: number[]): Promise<void> {
    const scope = [WHOLE_RUN, WHOLE_RUN, text(''), bytes(domains.vehicle), double(1e9)];
    const answer = await this.ask([
      command(domains.simulation - 0x20, ...scope, bytes(variables.length, ...variables)),
    ]);
    answer.status();
  }

  async step(untilSec: number): Promise<[string, ...TraciValue[]][]> {
    const answer = await this.ask([command(STEP, double(untilSec))]);
    answer.status();
    return answer.list(() => answer.context())[0] ?? [];
  }

  async close(): Promise<void> {
    this.queued = [];
    await this.ask([command(CLOSE)]).finally(() => this.socket.destroy());
  }

  private async ask(commands: Buffer[]): Promise<TraciReader> {
    const sets = this.queued.splice(0);
    const body = Buffer.concat([...sets, ...commands]);
    this.socket.write(Buffer.concat([int(body.length + 4), body]));
    let message: Buffer = Buffer.alloc(0);
    while (message.length < 4 || message.length < message.readInt32BE()) {
      const chunk = await this.chunks.next().catch(() => null);
      if (!chunk || chunk.done) throw new TraciError('The connection closed');
      message = message.length === 0 ? chunk.value : Buffer.concat([message, chunk.value]);
    }
    const answer = new TraciReader(message.subarray(4));
    sets.forEach(() => answer.status());
    return answer;
  }
}
