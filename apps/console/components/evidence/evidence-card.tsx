// Why an incident was raised: one sentence, speed against the usual, and the queue in time and space.
import { analysisEndpoints, type Evidence } from '@traffic/contract/analysis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Loaded, Segmented, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { QueueDiagram } from './queue-diagram';
import { SpeedAgainstUsual } from './speed-against-usual';

const views = ['speed', 'queue'] as const;
/** A model is never certain, and rounding must not say so. */
const MAX_CONFIDENCE_SHOWN = 0.99;

function Pictures({ evidence }: { evidence: Evidence }) {
  const { t } = useTranslation('evidence');
  const [view, setView] = useState<(typeof views)[number]>('speed');
  if (evidence.minutes.length === 0) return <Text variant="secondary">{t('noReadings')}</Text>;
  return (
    <>
      <Segmented
        label={t('views.label')}
        options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'speed' ? <SpeedAgainstUsual evidence={evidence} /> : <QueueDiagram evidence={evidence} />}
    </>
  );
}

/** `children` go at the foot of the card. */
export function EvidenceCard({ detectionId, children }: { detectionId: string; children?: ReactNode }) {
  const { t } = useTranslation('evidence');
  const format = useFormat();
  const read = useRead(analysisEndpoints.evidence, { params: { id: detectionId } });
  const confidence = read.data?.confidence;
  const badge = typeof confidence === 'number' && (
    <Badge
      tone="info"
      label={t('confidence', { percent: format.percent(Math.min(MAX_CONFIDENCE_SHOWN, confidence)) })}
    />
  );
  return (
    <Card label={t(confidence === null ? 'reported' : 'raised')} aside={badge}>
      <Loaded read={read}>
        {(evidence) => (
          <>
            <Text>{format.phrase(evidence.reason)}</Text>
            <Pictures evidence={evidence} />
          </>
        )}
      </Loaded>
      {children}
    </Card>
  );
}
