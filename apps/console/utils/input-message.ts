// Plain words for the rules that a form's schema checks.
import { t } from 'i18next';
import type { z } from 'zod';

export function inputMessage(issue: z.core.$ZodRawIssue): string {
  const blank = issue.input === undefined || issue.input === null || issue.input === '';
  if (blank) return t('input.required');
  switch (issue.code) {
    case 'invalid_type':
      return t(
        issue.expected === 'int' ? 'input.wholeNumber' : issue.expected === 'number' ? 'input.number' : 'input.invalid',
      );
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return t('input.tooShort', { limit });
      if (issue.origin === 'array') return t('input.tooFew', { limit });
      return t(issue.inclusive ? 'input.atLeast' : 'input.above', { limit });
    }
    case 'too_big':
      return t(issue.origin === 'string' ? 'input.tooLong' : 'input.atMost', { limit: Number(issue.maximum) });
    case 'not_multiple_of':
      return t('input.multipleOf', { step: issue.divisor });
    case 'invalid_format':
      return t(issue.format === 'email' ? 'input.email' : 'input.invalid');
    default:
      return t('input.invalid');
  }
}
