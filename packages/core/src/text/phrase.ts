// Sentences that the server writes for people, and the error that carries one.

export const languages = ['en', 'tr'] as const;
export type Language = (typeof languages)[number];

/** One sentence in every language, so that a stored alert or proposal reads well to whoever opens it. */
export type Phrase = Record<Language, string>;

/** Text that no language changes, such as a road name. */
export const verbatim = (text: string): Phrase => ({ en: text, tr: text });

export type RefusalKind =
  'invalid' | 'unauthenticated' | 'forbidden' | 'not_found' | 'conflict' | 'too_large' | 'too_many' | 'unavailable';

/** An expected "no" with a cause that the user can act on. Any other error is a fault of ours. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly kind: RefusalKind,
    readonly phrase: Phrase,
    /** The input to correct, as a dotted path, so that a form can show the message beside it. */
    readonly field?: string,
  ) {
    super(phrase.en);
  }
}
