import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/shared';
import { useLanguage } from '@/hooks/use-format';
import { chooseLanguage } from '@/services/language';

// Each language is named in itself, so that it can be found by someone who reads no other.
const options = [
  { value: 'en', label: 'English' },
  { value: 'tr', label: 'Türkçe' },
] as const;

export function LanguageSwitch() {
  const { t } = useTranslation('account');
  return <Segmented label={t('language')} options={options} value={useLanguage()} onChange={chooseLanguage} />;
}
