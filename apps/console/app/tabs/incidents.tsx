import { useTranslation } from 'react-i18next';
import { IncidentList } from '@/components/incidents/incident-list';
import { IconButton, Page } from '@/components/shared';
import { go } from '@/hooks/use-go';
import { useOpenIncidents } from '@/hooks/use-incident-list';

export function IncidentsScreen() {
  const { t } = useTranslation(['incidents', 'common']);
  const { read, open, newCount } = useOpenIncidents();
  const counts = { open: open.length, count: newCount };
  return (
    <Page
      fill
      title={t('common:screens.Incidents')}
      eyebrow={read.data && (newCount > 0 ? t('list.summaryWithNew', counts) : t('list.summary', counts))}
      actions={
        <IconButton onHeader icon="construct-outline" label={t('works.title')} onPress={() => go('PlannedWorks')} />
      }
    >
      <IncidentList />
    </Page>
  );
}
