import type { CorridorSummary } from '@traffic/contract/corridors';
import { useTranslation } from 'react-i18next';
import { Facts } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { delayOf, tripTime } from '@/utils/corridor-look';

export function TravelFacts({ corridor }: { corridor: CorridorSummary }) {
  const { t } = useTranslation('corridors');
  const format = useFormat();
  const { travelSec, baselineTravelSec } = corridor;
  return (
    <Facts
      facts={[
        { label: t('travelTime'), value: travelSec === null ? '–' : tripTime(travelSec, format) },
        { label: t('baseline'), value: tripTime(baselineTravelSec, format) },
        { label: t('difference'), ...delayOf(corridor, format) },
      ]}
    />
  );
}
