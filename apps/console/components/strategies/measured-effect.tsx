// The queue and the time to drive through it, now and when the strategy was applied.
import type { StrategyAction } from '@traffic/contract/strategies';
import { useTranslation } from 'react-i18next';
import { Facts, LineChart, Text, type Fact } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';

const CHART_FROM_POINTS = 3;
/** Less than this is noise, and gets no colour. */
const NOTABLE_CHANGE = 0.1;

export function MeasuredEffect({ measurements, current }: Pick<StrategyAction, 'measurements' | 'current'>) {
  const { t } = useTranslation('incidents');
  const format = useFormat();
  const [first, last] = [measurements[0], current ?? measurements.at(-1)];

  function fact(
    label: string,
    before: number | null = null,
    now: number | null = null,
    show: (value: number) => string,
  ): Fact[] {
    if (now === null) return [];
    if (before === null || show(before) === show(now)) return [{ label, value: show(now) }];
    const notable = Math.abs(now - before) > NOTABLE_CHANGE * before;
    const value = t('strategy.was', { now: show(now), before: show(before) });
    return [{ label, value, tone: notable ? (now < before ? 'good' : 'danger') : undefined }];
  }

  return (
    <>
      <Facts
        facts={[
          ...fact(t('strategy.queue'), first?.queueM, last?.queueM, format.distance),
          ...fact(t('strategy.travel'), first?.travelSec, last?.travelSec, format.duration),
        ]}
      />
      {measurements.length >= CHART_FROM_POINTS && (
        <>
          <Text variant="secondary">{t('strategy.queueChartTitle')}</Text>
          <LineChart
            label={t('strategy.queueChart')}
            height={100}
            formatX={format.time}
            series={[
              {
                label: t('strategy.queue'),
                tone: 'accent',
                filled: true,
                points: measurements.map(({ at, queueM }) => ({ x: Date.parse(at), y: queueM })),
              },
            ]}
          />
        </>
      )}
    </>
  );
}
