import type { Evidence } from '@traffic/contract/analysis';
import { useTranslation } from 'react-i18next';
import { LineChart, type ChartSeries } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';

export function SpeedAgainstUsual({ evidence: { minutes, onsetAt } }: { evidence: Evidence }) {
  const { t } = useTranslation('evidence');
  const format = useFormat();
  const heard = minutes.filter(({ speedKmh }) => speedKmh !== null);
  const last = heard.at(-1);
  const usual = minutes.map(({ minute, usualKmh }) => ({ x: Date.parse(minute), y: usualKmh }));
  const measured = heard.map(({ minute, speedKmh }) => ({ x: Date.parse(minute), y: speedKmh }));
  const series: ChartSeries[] = [
    { label: t('usual'), tone: 'quiet', dashed: true, points: usual },
    { label: t('measured'), tone: 'danger', points: measured },
  ];
  const onsetMs = Date.parse(onsetAt);
  const onsetShows = onsetMs > usual[0]!.x && onsetMs < usual.at(-1)!.x;
  const summary =
    last &&
    t('speedSummary', {
      speed: format.speed(last.speedKmh!),
      time: format.time(last.minute),
      usual: format.speed(last.usualKmh),
    });
  return (
    <LineChart
      label={summary ?? t('noSpeedSummary')}
      series={series}
      formatX={format.time}
      mark={
        onsetShows ? { x: onsetMs, label: t('began', { time: format.time(onsetMs) }), shadeAfter: true } : undefined
      }
      height={120}
    />
  );
}
