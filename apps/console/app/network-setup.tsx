import { networkEndpoints } from '@traffic/contract/network';
import { useTranslation } from 'react-i18next';
import { CorridorsCard } from '@/components/network/corridors-card';
import { JunctionsCard } from '@/components/network/junctions-card';
import { RoadsCard } from '@/components/network/roads-card';
import { Button, Card, Empty, LinkRow, Loaded, Page } from '@/components/shared';
import { go } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';

const equipment = [
  ['Devices', 'hardware-chip-outline', 'devicesHint'],
  ['Vehicles', 'medkit-outline', 'vehiclesHint'],
  ['Keys', 'key-outline', 'keysHint'],
] as const;

export function NetworkSetupScreen() {
  const { t } = useTranslation(['network', 'common']);
  const read = useRead(networkEndpoints.summary);
  return (
    <Page title={t('common:screens.NetworkSetup')}>
      <Loaded read={read}>
        {(summary) => (
          <>
            {summary.junctions === 0 && (
              <Empty icon="git-network-outline" title={t('firstJunction')} hint={t('firstJunctionHint')}>
                <Button icon="add" label={t('hub.addJunction')} needsServer onPress={() => go('JunctionSetup')} />
              </Empty>
            )}
            <RoadsCard summary={summary} />
            {summary.junctions > 0 && <JunctionsCard />}
            {summary.junctions > 0 && <CorridorsCard />}
          </>
        )}
      </Loaded>
      <Card label={t('hub.equipment')}>
        {equipment.map(([name, icon, hint]) => (
          <LinkRow
            key={name}
            icon={icon}
            title={t(`common:screens.${name}`)}
            subtitle={t(`hub.${hint}`)}
            onPress={() => go(name)}
          />
        ))}
      </Card>
    </Page>
  );
}
