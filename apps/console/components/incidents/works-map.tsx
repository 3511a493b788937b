import type { PlannedWorks } from '@traffic/contract/incidents';
import { useTranslation } from 'react-i18next';
import { InsetMap } from '@/components/map/inset-map';

export function WorksMap({ works }: { works: PlannedWorks[] }) {
  const { t } = useTranslation('incidents');
  return (
    <InsetMap
      label={t('works.map')}
      focus={works.map(({ location }) => location)}
      segmentIds={works.flatMap(({ segmentIds }) => segmentIds)}
      markers={works.map(({ id, location, title }) => ({
        id,
        position: location,
        label: title,
        caption: title,
        icon: 'construct',
        tone: 'caution',
      }))}
    />
  );
}
