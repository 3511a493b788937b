import { junctionEndpoints, type JunctionDetail, type ModeChange } from '@traffic/contract/junctions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, LinkRow, RecordRow, Row, Segmented, Text } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { go } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useOffline } from '@/stores/connection';
import { planInUse, stateLooks } from '@/utils/junction-look';
import { ModeSheet, WaitingOnRed } from './mode-sheet';

type Choice = ModeChange['mode'];

function HoldCountdown({ junction, hold }: { junction: JunctionDetail; hold: NonNullable<JunctionDetail['hold']> }) {
  const { t } = useTranslation('junctions');
  const format = useFormat();
  const leftSec = (Date.parse(hold.endsAt) - useNow(1000)) / 1000;
  return (
    <>
      <Row gap={12}>
        <Column grow gap={0}>
          <Text variant="title">
            {t('hold.holding', { phase: planInUse(junction).plan.phases[hold.phase]?.name ?? hold.phase + 1 })}
          </Text>
          <Text variant="secondary">{`${hold.userName} · ${hold.reason}`}</Text>
        </Column>
        <Text variant="figure" tone="caution" role="timer" style={{ flexShrink: 0 }}>
          {format.countdown(leftSec)}
        </Text>
      </Row>
      {junction.mode === 'manual' && <WaitingOnRed junction={junction} phase={hold.phase} />}
    </>
  );
}

/** Only what this junction's controller can do is offered. */
function choicesAt({ controller }: JunctionDetail): Choice[] {
  const { adaptive, holdPhases } = controller?.capabilities ?? {};
  const choices: Choice[] = adaptive === 'none' ? ['fixed'] : ['adaptive', 'fixed'];
  return holdPhases?.length === 0 ? choices : [...choices, 'manual'];
}

export function ModeCard({ junction }: { junction: JunctionDetail }) {
  const { t } = useTranslation('junctions');
  const [asked, setAsked] = useState<Choice>();
  const [maySwitch, offline] = [useMayCall(junctionEndpoints.setMode), useOffline()];
  const { mode, baseMode, nextMode, hold, obstacle, corridor, strategy, controller } = junction;
  const chosen = hold ? 'manual' : baseMode;
  const choices = choicesAt(junction);
  const isUnconfirmed = mode === 'manual' && !obstacle && !controller?.confirmed && !controller?.refusal;

  return (
    <Card label={t('mode.title')}>
      {maySwitch ? (
        <Segmented<Choice>
          label={t('mode.title')}
          options={choices.map((value) => ({
            value,
            label: t(`modes.${value}`),
            disabled: value === 'manual' && obstacle !== null,
          }))}
          value={chosen}
          disabled={offline}
          onChange={(choice) => (choice !== chosen || choice === 'manual') && setAsked(choice)}
        />
      ) : (
        <Text variant="title">{t(`modes.${mode}`)}</Text>
      )}
      {hold && <HoldCountdown junction={junction} hold={hold} />}
      {(!obstacle || obstacle === 'fault') && (
        <Text variant="secondary">
          {isUnconfirmed ? t('hold.unconfirmed') : t(`mode.${mode}`, { next: t(`returnsTo.${nextMode}`) })}
        </Text>
      )}
      {hold && maySwitch && (
        <Button
          variant="outline"
          label={t('hold.end')}
          needsServer
          onPress={() => setAsked(choices.includes(baseMode) ? baseMode : 'fixed')}
        />
      )}
      {strategy && (
        <LinkRow
          icon="options-outline"
          tone="info"
          title={t('mode.strategy')}
          subtitle={t('mode.strategyHint')}
          onPress={() => go('Incident', { id: strategy.incidentId })}
        />
      )}
      {corridor &&
        (maySwitch ? (
          <LinkRow
            {...stateLooks.coordinated}
            title={corridor.name}
            subtitle={t('mode.corridorHint')}
            onPress={() => go('Corridor', { id: corridor.id })}
          />
        ) : (
          <RecordRow {...stateLooks.coordinated} title={corridor.name} subtitle={t('mode.corridorHint')} />
        ))}
      {asked && <ModeSheet junction={junction} mode={asked} onClose={() => setAsked(undefined)} />}
    </Card>
  );
}
