// Shapes that several resources share.
import { z } from 'zod';

export const instantSchema = z.iso.datetime({ offset: true });
export const lonLatSchema = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);
export const phraseSchema = z.object({ en: z.string(), tr: z.string() });
export const idParams = z.object({ id: z.uuid() });

// PostgreSQL can store neither a NUL character nor, in JSON, half of a surrogate pair, as when an emoji is cut short.
const withoutHalfCharacters = (text: string): string => text.replace(/[\ud800-\udfff]/gu, '\ufffd');

export const textSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .regex(/^[^\0]*$/)
    .overwrite(withoutHalfCharacters);

/** For words from outside that are repeated rather than refused. */
export const storableText = (text: string, maxLength: number): string =>
  withoutHalfCharacters(text.replaceAll('\0', '').slice(0, maxLength));

export const nameSchema = textSchema(120).min(1);
export const reasonSchema = textSchema(500).min(1);

/** The version of the record that the user was looking at. A stale one is refused with a 409. */
export const versionSchema = z.int().nonnegative();

/** Lists that grow without bound are read newest first, a page at a time. */
export const pageQuery = z.object({
  before: z.coerce.number().int().positive().max(Number.MAX_SAFE_INTEGER).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.number().nullable().describe('Pass as `before` for the next page') });

export const problemSchema = z.object({
  code: z.string(),
  message: z.string().describe('In the language of the Accept-Language header'),
  field: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;
