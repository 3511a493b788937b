// Times in the municipality's zone, and numbers and server phrases in the user's language.
import type { Language } from '@traffic/core/text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormat, type Format } from '@/utils/format';
import { useAccount } from './use-account';

export const useLanguage = (): Language => useTranslation().i18n.language as Language;

export function useFormat(): Format {
  const language = useLanguage();
  const { timezone } = useAccount().tenant;
  return useMemo(() => createFormat(language, timezone), [language, timezone]);
}
