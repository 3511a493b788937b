import { networkEndpoints } from '@traffic/contract/network';
import { useTranslation } from 'react-i18next';
import { CorridorsCard } from '@/components/network/corridors-card';
import { EquipmentCard } from '@/components/network/equipment-card';
import { JunctionsCard } from '@/components/network/junctions-card';
import { RoadsCard } from '@/components/network/roads-card';
import { useNetworkStyles } from '@/components/network/styles/network.styles';
import { Button, Column, Empty, Loaded, Page, Row } from '@/components/shared';
import { space } from '@/constants/theme';
import { go } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';

export function NetworkSetupScreen() {
  const { t } = useTranslation(['network', 'common']);
  const styles = useNetworkStyles();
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
            <Row wrap align="flex-start" gap={space.between}>
              <Column style={styles.hubColumn}>
                <RoadsCard summary={summary} />
                <EquipmentCard />
              </Column>
              {summary.junctions > 0 && (
                <Column style={styles.hubColumn}>
                  <JunctionsCard />
                  <CorridorsCard />
                </Column>
              )}
            </Row>
          </>
        )}
      </Loaded>
    </Page>
  );
}
