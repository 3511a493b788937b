import type { Incident } from '@traffic/contract/incidents';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { go, useIsOpenRecord } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { incidentIcons, placeLine, severityBadge, severityTone } from '@/utils/incident-look';

export function IncidentCard({ incident }: { incident: Incident }) {
  const { t } = useTranslation('incidents');
  const format = useFormat();
  const now = useNow();
  const { id, type, status, closedAt, handledBy, looksCleared } = incident;
  const queue = t('list.queue', { length: format.distance(incident.queueM) });
  const facts = closedAt
    ? [t(`statuses.${status}`), format.dateTime(closedAt), handledBy]
    : [
        looksCleared ? t('list.looksCleared') : t(`statuses.${status}`),
        format.ago(incident.detectedAt, now),
        handledBy ?? queue,
      ];
  const strategy = incident.appliedStrategyType ?? (closedAt ? null : incident.suggestedStrategy);

  return (
    <RecordCard
      icon={incidentIcons[type]}
      tone={closedAt ? 'quiet' : severityTone(incident.severity)}
      title={t(`types.${type}`)}
      subtitle={placeLine(incident, format)}
      badge={severityBadge(incident)}
      facts={facts.filter(Boolean).join(' · ')}
      link={strategy ? t(`strategy.short.${strategy}`) : undefined}
      selected={useIsOpenRecord(id)}
      onPress={() => go('Incident', { id })}
    />
  );
}
