// Junction Detail's card: the vehicles calling now, the last priority event, and the way to the earlier ones.
import { priorityEndpoints, type PriorityCall } from '@traffic/contract/priority';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Divider, Loaded, RecordRow, Sheet, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { usePriorityNow } from '@/hooks/use-priority-now';
import { usePagedRead, useRead } from '@/hooks/use-read';
import { callTones } from './appearance';
import { PriorityEventRow } from './priority-event-row';

const HISTORY_PAGE = 20;

function CallRow({ call }: { call: PriorityCall }) {
  const { t } = useTranslation('vehicles');
  const format = useFormat();
  return (
    <RecordRow
      icon="flash"
      tone={callTones[call.state]}
      title={call.callSign}
      subtitle={t('away', { distance: format.distance(call.distanceM), seconds: call.arrivalSec })}
      badge={{ label: t(`states.${call.state}`), tone: callTones[call.state] }}
    />
  );
}

function HistorySheet({ junctionId, onClose }: { junctionId: string; onClose(): void }) {
  const { t } = useTranslation(['vehicles', 'common']);
  const read = usePagedRead(priorityEndpoints.events, { query: { junctionId, limit: HISTORY_PAGE } });
  return (
    <Sheet open title={t('historyTitle')} closeLabel={t('common:close')} onClose={onClose}>
      <Loaded read={read}>
        {(events) =>
          events.map((event, index) => (
            <Fragment key={event.id}>
              {index > 0 && <Divider />}
              <PriorityEventRow event={event} />
            </Fragment>
          ))
        }
      </Loaded>
      {read.loadMore && <Button variant="link" label={t('common:showMore')} needsServer onPress={read.loadMore} />}
    </Sheet>
  );
}

export function PriorityCard({ junctionId }: { junctionId: string }) {
  const { t } = useTranslation('vehicles');
  const calls = usePriorityNow().calls.filter((call) => call.junctionId === junctionId);
  const read = useRead(priorityEndpoints.events, { query: { junctionId, limit: 1 } });
  const [showsHistory, setShowsHistory] = useState(false);
  const history = (
    <Button variant="link" label={t('history')} spokenLabel={t('historyTitle')} onPress={() => setShowsHistory(true)} />
  );
  return (
    <>
      {calls.length > 0 && (
        <Card label={t('approaching')}>
          {calls.map((call) => (
            <CallRow key={call.eventId} call={call} />
          ))}
        </Card>
      )}
      <Card label={t('lastEvent')} aside={read.data?.next ? history : undefined}>
        <Loaded read={read}>
          {({ items: [last] }) =>
            last ? <PriorityEventRow event={last} /> : <Text tone="quiet">{t('noEvents')}</Text>
          }
        </Loaded>
      </Card>
      {showsHistory && <HistorySheet junctionId={junctionId} onClose={() => setShowsHistory(false)} />}
    </>
  );
}
