import { junctionEndpoints, type InForce } from '@traffic/contract/junctions';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Label, Loaded, RecordCard, Text, type IconName } from '@/components/shared';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { go } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';
import { strategyIcons, strategyTones } from '@/utils/incident-look';
import { contactLine, stateLooks } from '@/utils/junction-look';

const SHOWN_AT_A_TIME = 8;

const looks: Record<InForce['kind'], { icon: IconName; tone: Tone }> = {
  hold: stateLooks.manual,
  fault: stateLooks.fault,
  no_contact: { icon: 'cloud-offline-outline', tone: 'caution' },
  local_control: { icon: 'key-outline', tone: 'caution' },
  revert_pending: { icon: 'arrow-undo-outline', tone: 'caution' },
};

function Condition({ item, onLeave }: { item: InForce; onLeave?(): void }) {
  const { t } = useTranslation('junctions');
  const { kind, name, detail, userName, since, endsAt, refKind, refId } = item;
  const [format, now] = [useFormat(), useNow(endsAt ? 1000 : undefined)];
  const facts = [
    endsAt && t('hold.left', { time: format.countdown((Date.parse(endsAt) - now) / 1000) }),
    userName,
    format.phrase(detail),
    kind !== 'hold' && since && contactLine(since, format, now),
  ];
  return (
    <RecordCard
      {...looks[kind]}
      title={name}
      subtitle={facts.filter(Boolean).join(' · ')}
      badge={{ label: t(`inForce.kinds.${kind}`), tone: looks[kind].tone }}
      onPress={() => {
        onLeave?.();
        go(refKind === 'junction' ? 'Junction' : 'Device', { id: refId });
      }}
    />
  );
}

interface InForceNowProps {
  /** Without its heading. */
  bare?: boolean;
  /** Called before a record is opened. */
  onLeave?(): void;
}

/** Every hold, strategy and fault, under its heading. It does not scroll by itself. */
export function InForceNow({ bare, onLeave }: InForceNowProps) {
  const { t } = useTranslation(['junctions', 'incidents', 'common']);
  const format = useFormat();
  const [shown, setShown] = useState(SHOWN_AT_A_TIME);
  const [conditions, strategies] = [useRead(junctionEndpoints.inForce), useRead(strategyEndpoints.inForce)];
  const both = {
    data: conditions.data && strategies.data && { items: conditions.data, actions: strategies.data },
    error: conditions.error ?? strategies.error,
    refetch: () => [conditions.refetch(), strategies.refetch()],
  };

  return (
    <Column>
      {!bare && <Label role="heading">{t('inForce.title')}</Label>}
      <Loaded read={both}>
        {({ items, actions }) => {
          const running = actions.filter(({ state }) => state === 'applying' || state === 'active');
          return (
            <>
              {items.length + running.length === 0 && <Text variant="secondary">{t('inForce.none')}</Text>}
              {running.map(({ id, incidentId, type, road, state, userName, startedAt }) => (
                <RecordCard
                  key={id}
                  icon={strategyIcons[type]}
                  tone="info"
                  title={t(`incidents:strategy.names.${type}`)}
                  subtitle={[
                    format.phrase(road),
                    startedAt && t('inForce.since', { time: format.time(startedAt) }),
                    userName,
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  badge={{ label: t(`incidents:strategy.states.${state}`), tone: strategyTones[state] }}
                  onPress={() => {
                    onLeave?.();
                    go('Incident', { id: incidentId });
                  }}
                />
              ))}
              {items.slice(0, shown).map((item) => (
                <Condition key={item.key} item={item} onLeave={onLeave} />
              ))}
              {items.length > shown && (
                <Button variant="link" label={t('common:showMore')} onPress={() => setShown(shown * 3)} />
              )}
            </>
          );
        }}
      </Loaded>
    </Column>
  );
}
