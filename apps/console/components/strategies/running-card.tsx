// A strategy that has been applied: each device's progress, and what it has achieved.
import type { DeviceProgress, StrategyAction } from '@traffic/contract/strategies';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, Divider, Notice, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { confirmedCount, progressBadge, strategyTones } from '@/utils/incident-look';
import type { StrategySheet } from './decision-sheets';
import { DeviceChangeRow } from './device-row';
import { MeasuredEffect } from './measured-effect';

function Countdown({ action }: { action: StrategyAction }) {
  const { t } = useTranslation('incidents');
  const left = useFormat().countdown((Date.parse(action.deadlineAt!) - useNow(1000)) / 1000);
  return <Text variant="secondary">{t('strategy.waiting', { ...confirmedCount(action), left })}</Text>;
}

export function RunningCard({ action, onOpen }: { action: StrategyAction; onOpen?(sheet: StrategySheet): void }) {
  const { t } = useTranslation('incidents');
  const format = useFormat();
  const { state, devices, failure, startedAt, endedAt, userName } = action;
  const strategy = t(`strategy.names.${action.type}`);
  const namesIn = (...states: DeviceProgress[]) =>
    devices.filter(({ progress }) => states.includes(progress)).map(({ name }) => name);
  const dropouts = state === 'active' ? namesIn('lost', 'refused') : [];
  // Once it is over, only the devices that still need watching are listed.
  const listed = endedAt ? devices.filter(({ progress }) => progress === 'revert_pending') : devices;

  return (
    <Card
      label={t(endedAt ? 'strategy.last' : 'strategy.inForce')}
      aside={<Badge label={t(`strategy.states.${state}`)} tone={strategyTones[state]} />}
      emphasised={!endedAt}
    >
      <Column gap={0}>
        <Text variant="title">{strategy}</Text>
        {state === 'applying' && <Countdown action={action} />}
        {startedAt && (
          <Text variant="secondary">{t('strategy.byline', { name: userName, time: format.time(startedAt) })}</Text>
        )}
      </Column>
      {failure ? (
        <Notice
          tone="danger"
          icon="close-circle-outline"
          text={t('strategy.failure', { strategy, cause: format.phrase(failure) })}
        />
      ) : (
        <Text>{format.phrase(action.sentence)}</Text>
      )}
      {dropouts.length > 0 && (
        <Notice tone="danger" icon="warning-outline" text={t('strategy.dropout', { names: dropouts.join(', ') })} />
      )}
      {startedAt && <MeasuredEffect measurements={action.measurements} current={action.current} />}

      {listed.length > 0 && <Divider />}
      {listed.map((device) => (
        <DeviceChangeRow key={device.deviceId} device={device} badge={progressBadge(device.progress)} />
      ))}
      {endedAt && listed.length === 0 && <Text variant="secondary">{t('strategy.allReverted')}</Text>}
      {namesIn('overridden').length > 0 && <Text variant="secondary">{t('strategy.overriddenWhy')}</Text>}

      {onOpen && !endedAt && (
        <Row>
          <Button grow needsServer variant="outline" label={t('strategy.end')} onPress={() => onOpen('end')} />
          {state === 'active' && (
            <Button
              grow
              needsServer
              variant="outline"
              label={t('strategy.changeShort')}
              onPress={() => onOpen('change')}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
