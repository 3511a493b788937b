import type { NetworkSummary } from '@traffic/contract/network';
import { useTranslation } from 'react-i18next';
import { Facts } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';

export function NetworkTotals({
  segments,
  lengthKm,
  junctions,
}: Pick<NetworkSummary, 'segments' | 'lengthKm' | 'junctions'>) {
  const { t } = useTranslation('network');
  const format = useFormat();
  return (
    <Facts
      facts={[
        { label: t('totals.segments'), value: format.number(segments) },
        { label: t('totals.length'), value: format.distance(lengthKm * 1000) },
        { label: t('totals.junctions'), value: format.number(junctions) },
      ]}
    />
  );
}
