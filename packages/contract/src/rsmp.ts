// RSMP core 3.2.2 on the wire, as far as a traffic light supervisor and its controllers need it.
import { z } from 'zod';

export const RSMP_VERSION = '3.2.2';
export const SIGNAL_LIST_VERSION = '1.2.1';
export const MAX_MESSAGE_CHARS = 256 * 1024;

const FORM_FEED = '\f';

export const frameOf = (message: object): string => JSON.stringify({ mType: 'rSMsg', ...message }) + FORM_FEED;

/** Cuts a stream into messages, however its reads were split or joined. Throws once one grows past the limit. */
export function frameSplitter(): (text: string) => string[] {
  let unfinished = '';
  return (text) => {
    const frames = text.split(FORM_FEED);
    frames[0] = unfinished + frames[0];
    if (frames.some(({ length }) => length > MAX_MESSAGE_CHARS)) {
      throw new Error(`A message is longer than ${MAX_MESSAGE_CHARS} characters`);
    }
    unfinished = frames.pop()!;
    return frames.filter((frame) => frame.trim() !== '');
  };
}

const word = z.string().max(200);
const timestamp = z.iso.datetime();
const message = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), mId: word, ...shape });

/** Values are strings, apart from the lists of S0033 and S0035. Null means that the controller has none. */
const statusValue = z.union([z.string(), z.array(z.record(z.string(), z.string())), z.null()]);
export type StatusValue = z.infer<typeof statusValue>;
const statusName = { sCI: word, n: word };
const statusReport = { cId: word, sTs: timestamp, sS: z.array(z.object({ ...statusName, s: statusValue, q: word })) };

export const rsmpMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('MessageAck'), oMId: word }),
  z.object({ type: z.literal('MessageNotAck'), oMId: word, rea: z.string().optional() }),
  message('Version', { RSMP: z.array(z.object({ vers: word })), siteId: z.array(z.object({ sId: word })), SXL: word }),
  message('Watchdog', { wTs: timestamp }),
  message('AggregatedStatus', { aSTS: timestamp, se: z.array(z.boolean()).length(8) }),
  message('Alarm', { cId: word, aCId: word, aTs: timestamp.optional(), aS: word.optional(), pri: word.optional() }),
  message('StatusRequest', { cId: word, sS: z.array(z.object(statusName)) }),
  message('StatusSubscribe', { cId: word, sS: z.array(z.object(statusName)) }),
  message('StatusResponse', statusReport),
  message('StatusUpdate', statusReport),
  message('CommandRequest', { cId: word, arg: z.array(z.object({ cCI: word, n: word, cO: word, v: z.string() })) }),
  // Its values are left unread: they echo the security code, and prove nothing.
  message('CommandResponse', { cId: word }),
]);
export type RsmpMessage = z.infer<typeof rsmpMessageSchema>;

export const rsmpBoolean = (value: boolean): string => (value ? 'True' : 'False');

export const versionMessage = (siteId: string) => ({
  type: 'Version',
  RSMP: [{ vers: RSMP_VERSION }],
  siteId: [{ sId: siteId }],
  SXL: SIGNAL_LIST_VERSION,
});
