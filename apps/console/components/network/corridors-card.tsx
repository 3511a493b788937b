import { corridorEndpoints } from '@traffic/contract/corridors';
import { useTranslation } from 'react-i18next';
import { Button, Card, LinkRow, Loaded, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { go } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';

export function CorridorsCard() {
  const { t } = useTranslation(['network', 'common']);
  const format = useFormat();
  const read = useRead(corridorEndpoints.list);
  const add = (
    <Button variant="link" icon="add" label={t('hub.addCorridor')} needsServer onPress={() => go('CorridorSetup')} />
  );
  return (
    <Card label={t('common:screens.Corridors')} aside={add}>
      <Loaded read={read}>
        {(corridors) =>
          corridors.length === 0 ? (
            <Text variant="secondary">{t('hub.noCorridors')}</Text>
          ) : (
            corridors.map(({ id, name, junctionIds, lengthM }) => (
              <LinkRow
                key={id}
                icon="swap-horizontal-outline"
                title={name}
                subtitle={t('hub.corridorFacts', { junctions: junctionIds.length, length: format.distance(lengthM) })}
                onPress={() => go('CorridorSetup', { id })}
              />
            ))
          )
        }
      </Loaded>
    </Card>
  );
}
