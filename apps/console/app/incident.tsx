import { useTranslation } from 'react-i18next';
import { ClosingActions } from '@/components/incidents/closing-actions';
import { IncidentMap } from '@/components/incidents/incident-map';
import { IncidentSummary } from '@/components/incidents/incident-summary';
import { Timeline } from '@/components/incidents/timeline';
import { DetailPage, Loaded } from '@/components/shared';
import { StrategySection } from '@/components/strategies/strategy-section';
import { useIncident } from '@/hooks/use-incident';
import { severityBadge, statusBadge } from '@/utils/incident-look';

// Keyed, so that an open sheet or a half-typed note never carries over to another incident in the same panel.
export const IncidentScreen = ({ id }: { id: string }) => <OneIncident key={id} id={id} />;

function OneIncident({ id }: { id: string }) {
  const { t } = useTranslation(['incidents', 'common']);
  const { incident: read, board, version, mayAct } = useIncident(id);
  const known = read.data;
  const canAct = mayAct && !known?.closedAt;
  return (
    <DetailPage
      title={known ? t(`types.${known.type}`) : t('common:screens.Incident')}
      badges={known && [severityBadge(known), statusBadge(known)]}
    >
      <Loaded read={read}>
        {(incident) => (
          <>
            <IncidentMap incident={incident} board={board.data} />
            <IncidentSummary incident={incident} version={version} canAct={canAct}>
              <Loaded read={board}>
                {(strategies) => <StrategySection id={id} version={version} board={strategies} canAct={canAct} />}
              </Loaded>
            </IncidentSummary>
            {canAct && <ClosingActions incident={incident} version={version} />}
            <Timeline incident={incident} />
          </>
        )}
      </Loaded>
    </DetailPage>
  );
}
