import type { CorridorDetail } from '@traffic/contract/corridors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Facts, Row, Segmented, Text, Touchable } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { go } from '@/hooks/use-go';
import { junctionBadge } from '@/utils/junction-look';
import { useCorridorStyles } from './styles/corridor.styles';
import { TimeSpaceDiagram } from './time-space-diagram';

export function OffsetPlan({ corridor }: { corridor: CorridorDetail }) {
  const { t } = useTranslation(['corridors', 'common']);
  const [format, styles] = [useFormat(), useCorridorStyles()];
  const { stops, cycleSec, favoured, coordinationOn } = corridor;
  const [chosen, setChosen] = useState<typeof favoured>();
  const runsBothWays = stops[0]!.inboundSec !== null;
  const direction = runsBothWays ? (chosen ?? favoured) : 'outbound';
  const nameOf = (way: typeof favoured) =>
    t('fromTo', way === 'outbound' ? { from: 1, to: stops.length } : { from: stops.length, to: 1 });

  return (
    <>
      <Card label={t(coordinationOn ? 'plan.inForce' : 'plan.preview')}>
        {runsBothWays && (
          <Segmented
            label={t('plan.direction')}
            options={(['outbound', 'inbound'] as const).map((value) => ({ value, label: nameOf(value) }))}
            value={direction}
            onChange={setChosen}
          />
        )}
        <TimeSpaceDiagram corridor={corridor} direction={direction} />
        <Text variant="secondary">{t('diagram.hint')}</Text>
        <Facts
          facts={[
            { label: t('plan.cycle'), value: t('common:units.seconds', { value: cycleSec }) },
            { label: t('plan.favours'), value: nameOf(favoured) },
          ]}
        />
      </Card>
      <Card label={t('common:screens.Junctions')}>
        {stops.map((stop, index) => {
          const title = `${index + 1} · ${stop.name}`;
          const facts = [
            format.distance(stop.distanceM),
            t('offset', { seconds: stop.offsetSec }),
            stop.metered && t('metered'),
            stop.note && format.phrase(stop.note),
          ]
            .filter(Boolean)
            .join(' · ');
          const badge = junctionBadge(stop);
          return (
            <Touchable
              key={stop.id}
              label={`${title}, ${facts}, ${badge.label}`}
              style={styles.stop}
              onPress={() => go('Junction', { id: stop.id })}
            >
              <Row>
                <Column grow gap={0}>
                  <Text variant="strong">{title}</Text>
                  <Text variant="secondary">{facts}</Text>
                </Column>
                <Badge {...badge} />
              </Row>
            </Touchable>
          );
        })}
      </Card>
    </>
  );
}
