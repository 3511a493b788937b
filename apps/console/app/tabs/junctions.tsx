import { junctionSiteEndpoints } from '@traffic/contract/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InForceNow } from '@/components/junctions/in-force-now';
import { JunctionEntry } from '@/components/junctions/junction-entry';
import { Button, Chips, IconButton, List, Page, SearchBox, Sheet } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { go } from '@/hooks/use-go';
import { useJunctionList } from '@/hooks/use-junction-list';

export function JunctionsScreen() {
  const { t } = useTranslation(['junctions', 'common']);
  const { read, total, needAttention, shown, filters, filter, setFilter, search, setSearch } = useJunctionList();
  const [handingOver, setHandingOver] = useState(false);
  const mayAdd = useMayCall(junctionSiteEndpoints.create);
  const counts = [t('count', { count: total }), needAttention > 0 && t('needAttention', { count: needAttention })];
  const add = mayAdd && <Button label={t('addFirst')} needsServer onPress={() => go('JunctionSetup')} />;
  const close = () => setHandingOver(false);

  return (
    <Page
      fill
      title={t('common:screens.Junctions')}
      eyebrow={read.data && counts.filter(Boolean).join(' · ')}
      actions={
        <IconButton onHeader icon="clipboard-outline" label={t('inForce.title')} onPress={() => setHandingOver(true)} />
      }
    >
      <List
        read={read}
        items={shown}
        keyOf={({ id }) => id}
        renderItem={(junction) => <JunctionEntry junction={junction} />}
        header={
          total > 0 && (
            <>
              <SearchBox label={t('search')} value={search} onChange={setSearch} />
              <Chips scroll label={t('filterLabel')} options={filters} value={filter} onChange={setFilter} />
            </>
          )
        }
        empty={
          total > 0
            ? { icon: 'search-outline', title: t('common:noMatches'), hint: t('noMatchesHint') }
            : { icon: 'git-network-outline', title: t('none'), hint: mayAdd ? undefined : t('noneHint'), children: add }
        }
      />
      <Sheet title={t('inForce.title')} open={handingOver} onClose={close} closeLabel={t('common:close')}>
        <InForceNow bare onLeave={close} />
      </Sheet>
    </Page>
  );
}
