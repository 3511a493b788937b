import { junctionEndpoints } from '@traffic/contract/junctions';
import { junctionSiteEndpoints } from '@traffic/contract/network';
import { searchKey } from '@traffic/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, LinkRow, Loaded, SearchBox, Text } from '@/components/shared';
import { go } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';
import { junctionBadge } from '@/utils/junction-look';

const MOST_SHOWN = 6;

/** Those that still need work come first. */
export function JunctionsCard() {
  const { t } = useTranslation(['network', 'common']);
  const read = useRead(junctionSiteEndpoints.list);
  const states = new Map(useRead(junctionEndpoints.list).data?.map((junction) => [junction.id, junction]));
  const isWorking = (id: string) => states.get(id)?.obstacle === null;
  const [search, setSearch] = useState('');
  const matches = (read.data ?? [])
    .filter(({ name }) => searchKey(name).includes(searchKey(search)))
    .sort((a, b) => Number(isWorking(a.id)) - Number(isWorking(b.id)));
  const add = (
    <Button variant="link" icon="add" label={t('hub.addJunction')} needsServer onPress={() => go('JunctionSetup')} />
  );
  return (
    <Card label={t('common:screens.Junctions')} aside={add}>
      <Loaded read={read}>
        {(all) => (
          <>
            {(all.length > MOST_SHOWN || search !== '') && (
              <SearchBox label={t('hub.searchJunctions')} value={search} onChange={setSearch} />
            )}
            {matches.slice(0, MOST_SHOWN).map(({ id, name, approachCount }) => (
              <LinkRow
                key={id}
                icon="git-network-outline"
                trailing={null}
                title={name}
                subtitle={t('hub.approaches', { count: approachCount })}
                badge={states.has(id) ? junctionBadge(states.get(id)!) : undefined}
                onPress={() => go('JunctionSetup', { id })}
              />
            ))}
            {(matches.length === 0 || matches.length > MOST_SHOWN) && (
              <Text variant="secondary" centered>
                {t(matches.length === 0 ? 'common:noMatches' : 'common:searchForMore')}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}
