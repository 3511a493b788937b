// Where the incident is, and why it was raised.
import type { IncidentDetail } from '@traffic/contract/incidents';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { EvidenceCard } from '@/components/evidence/evidence-card';
import { Button, Column, Facts, Notice, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useIsDesk } from '@/hooks/use-theme';
import { CorrectionSheet } from './correction-sheet';

const EVIDENCE_FIRST_FROM_HEIGHT = 900;

interface IncidentSummaryProps {
  incident: IncidentDetail;
  version: number;
  canAct: boolean;
  /** The strategy. */
  children?: ReactNode;
}

export function IncidentSummary({ incident, version, canAct, children }: IncidentSummaryProps) {
  const { t } = useTranslation('incidents');
  const format = useFormat();
  const { height } = useWindowDimensions();
  const roomForBoth = useIsDesk() && height >= EVIDENCE_FIRST_FROM_HEIGHT;
  const now = useNow();
  const [correcting, setCorrecting] = useState(false);
  const { typeConfidence, closedAt } = incident;

  const direction = format.sentence(format.phrase(incident.direction));
  const details = [
    direction,
    t('detail.segments', { count: incident.segmentIds.length }),
    typeConfidence !== null && t('detail.typeEstimate', { confidence: format.percent(typeConfidence) }),
  ];
  const when = (at: string) => format.when(at, now);
  const facts = [
    { label: t('detail.began'), value: when(incident.onsetEstimateAt) },
    {
      label: t(incident.source === 'operator' ? 'detail.reported' : 'detail.detected'),
      value: when(incident.detectedAt),
    },
    closedAt
      ? { label: t('detail.closed'), value: when(closedAt) }
      : { label: t('detail.queue'), value: format.distance(incident.queueM) },
    { label: t('detail.lanes'), value: format.number(incident.lanes) },
  ];

  const strategy = <Fragment key="strategy">{children}</Fragment>;
  const evidence = (
    <EvidenceCard key="evidence" detectionId={incident.detectionId}>
      <Facts facts={facts} />
    </EvidenceCard>
  );

  return (
    <>
      <Row>
        <Column grow gap={0}>
          <Text variant="title">{format.phrase(incident.road)}</Text>
          <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
        </Column>
        {canAct && (
          <Button variant="link" label={t('detail.correct')} needsServer onPress={() => setCorrecting(true)} />
        )}
      </Row>
      {incident.looksCleared && !closedAt && (
        <Notice tone="good" icon="checkmark-circle-outline" text={t('detail.looksCleared')} />
      )}
      {/* Under the evidence on a phone or a laptop, Apply would be off the screen. */}
      {roomForBoth ? [evidence, strategy] : [strategy, evidence]}
      {correcting && (
        <CorrectionSheet id={incident.id} version={version} incident={incident} onClose={() => setCorrecting(false)} />
      )}
    </>
  );
}
