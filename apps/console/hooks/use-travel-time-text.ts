import { useTranslation } from 'react-i18next';
import { useFormat } from './use-format';

/** To the second, since a strategy rarely changes a travel time by whole minutes. */
export function useTravelTimeText(): (seconds: number) => string {
  const { t } = useTranslation('analytics');
  const format = useFormat();
  return (seconds) => {
    const whole = Math.round(seconds);
    return whole < 60
      ? t('units.seconds', { ns: 'common', value: format.number(seconds, whole < 10 ? 1 : 0) })
      : t('minutesAndSeconds', { minutes: Math.floor(whole / 60), seconds: whole % 60 });
  };
}
