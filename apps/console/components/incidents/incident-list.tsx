import { incidentEndpoints, incidentStatuses, incidentTypes } from '@traffic/contract/incidents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FeedNotice } from '@/components/map/map-notices';
import { Button, Chips, ChoiceChip, Column, List } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { go } from '@/hooks/use-go';
import { useIncidentList } from '@/hooks/use-incident-list';
import { IncidentCard } from './incident-card';

const laterStatuses = incidentStatuses.filter((status) => status !== 'detected');

/** The filters and the list, for a `<Page fill>`: the Incidents tab, and the desk's Map beside the map. */
export function IncidentList({ footer }: { footer?: ReactNode }) {
  const { t } = useTranslation('incidents');
  const { filters, counts, read, items } = useIncidentList();
  const { status, setStatus, type, setType } = filters;
  const mayReport = useMayCall(incidentEndpoints.report);
  const counted = (label: string, count?: number) =>
    count === undefined ? label : t('list.counted', { label, count });

  const header = (
    <Chips
      label={t('list.filters')}
      options={[
        { value: undefined, label: counted(t('list.open'), counts?.open) },
        { value: 'detected' as const, label: counted(t('statuses.detected'), counts?.new) },
      ]}
      value={status}
      onChange={setStatus}
    >
      <ChoiceChip
        label={t('list.status')}
        options={laterStatuses.map((value) => ({ value, label: t(`statuses.${value}`) }))}
        value={status}
        onChange={setStatus}
      />
      <ChoiceChip
        label={t('list.type')}
        options={[
          { value: undefined, label: t('list.anyType') },
          ...incidentTypes.map((value) => ({ value, label: t(`types.${value}`) })),
        ]}
        value={type}
        onChange={setType}
      />
    </Chips>
  );

  return (
    <List
      read={read}
      items={items}
      keyOf={({ id }) => id}
      renderItem={(incident) => <IncidentCard incident={incident} />}
      empty={
        status || type
          ? { icon: 'funnel-outline', title: t('list.noMatches'), hint: t('list.noMatchesHint') }
          : {
              icon: 'checkmark-circle-outline',
              tone: 'good',
              title: t('list.none'),
              hint: t('list.noneHint'),
              children: (
                <Column>
                  <FeedNotice />
                </Column>
              ),
            }
      }
      header={header}
      footer={
        <>
          {mayReport && (
            <Button variant="outline" label={t('form.report')} needsServer onPress={() => go('ReportIncident')} />
          )}
          {footer}
        </>
      }
    />
  );
}
