// Every failure leaves as the same small JSON object, in the caller's language.
import type { Problem } from '@traffic/contract/common';
import { Refusal, type Language, type RefusalKind } from '@traffic/core/text';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { messages } from '../messages';

const STATUS_OF: Record<RefusalKind, number> = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  too_many: 429,
  unavailable: 503,
};
const MAX_NESTING = 32;
const ZOD_WORDING = { en: z.locales.en().localeError, tr: z.locales.tr().localeError };

export const languageOf = (request: FastifyRequest): Language =>
  /^\s*tr\b/i.test(request.headers['accept-language'] ?? '') ? 'tr' : 'en';

function isNestedPast(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isNestedPast(inner, levels - 1));
}

/** The parsed input, or a refusal that names the first field at fault. */
export function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  if (schema && isNestedPast(input, MAX_NESTING)) throw new Refusal('invalid', messages.tooDeep(MAX_NESTING));
  const parsed = schema?.safeParse(input);
  if (!parsed || parsed.success) return parsed?.data;
  const field = parsed.error.issues[0]!.path.join('.');
  const wording = (language: Language) => {
    const { message } = schema!.safeParse(input, { error: ZOD_WORDING[language] }).error!.issues[0]!;
    return field ? `${field}: ${message}` : message;
  };
  throw new Refusal('invalid', { en: wording('en'), tr: wording('tr') }, field || undefined);
}

function asRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', messages.tooLarge(request.routeOptions.bodyLimit));
  if (error.statusCode === 415) return new Refusal('invalid', messages.needsJson);
  if (error.statusCode === 429) return new Refusal('too_many', messages.tooManyRequests);
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', messages.malformed(error.message));
  return undefined;
}

export function sendProblem(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  if (!refusal) request.log.error({ err: error, req: request }, 'A request failed');
  const problem: Problem = {
    code: refusal?.kind ?? 'fault',
    message: (refusal?.phrase ?? messages.fault)[languageOf(request)],
    field: refusal?.field,
  };
  void reply
    .code(refusal ? STATUS_OF[refusal.kind] : 500)
    .type('application/json')
    .send(JSON.stringify(problem));
}
