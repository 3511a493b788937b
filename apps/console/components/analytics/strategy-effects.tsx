// Before and after each applied strategy, beside the usual for that hour.
import {
  AFTER_STRATEGY_MIN,
  BEFORE_STRATEGY_MIN,
  isAfterComplete,
  type StrategyEffect,
} from '@traffic/contract/analytics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Divider, Label, RecordCard, Row, Text } from '@/components/shared';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { go } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useTravelTimeText } from '@/hooks/use-travel-time-text';

const PAGE_SIZE = 10;

function Period({ label, measured, usual }: { label: string } & StrategyEffect['before']) {
  const { t } = useTranslation('analytics');
  const format = useFormat();
  const travelTimeText = useTravelTimeText();
  return (
    <Column grow gap={0}>
      <Label>{label}</Label>
      <Text variant="title">{measured ? format.speed(measured.speedKmh) : t('notMeasured')}</Text>
      {measured && <Text>{travelTimeText(measured.travelSec)}</Text>}
      <Text variant="secondary">{usual ? t('usual', { figures: format.speed(usual.speedKmh) }) : t('noUsual')}</Text>
    </Column>
  );
}

export function StrategyEffects({ effects }: { effects: StrategyEffect[] }) {
  const { t } = useTranslation('analytics');
  const format = useFormat();
  const [shown, setShown] = useState(PAGE_SIZE);
  const now = useNow(60_000);
  const afterLabel = (startedAt: string) =>
    isAfterComplete(startedAt, now) ? t('after', { minutes: AFTER_STRATEGY_MIN }) : t('afterSoFar');
  return (
    <>
      <Column gap={space.tight}>
        <Label role="heading">{t('strategies')}</Label>
        <Text variant="secondary">{t(effects.length > 0 ? 'strategiesHint' : 'noStrategies')}</Text>
      </Column>
      {effects.slice(0, shown).map(({ id, incidentId, type, startedAt, before, after }) => (
        <RecordCard
          key={id}
          icon="git-branch-outline"
          title={t(`strategy.names.${type}`, { ns: 'incidents' })}
          subtitle={format.dateTime(startedAt)}
          trailing={
            <Button variant="link" label={t('openIncident')} onPress={() => go('Incident', { id: incidentId })} />
          }
        >
          <Divider />
          <Row align="flex-start">
            <Period label={t('before', { minutes: BEFORE_STRATEGY_MIN })} {...before} />
            <Period label={afterLabel(startedAt)} {...after} />
          </Row>
        </RecordCard>
      ))}
      {effects.length > shown && (
        <Button variant="link" label={t('showMore', { ns: 'common' })} onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
    </>
  );
}
