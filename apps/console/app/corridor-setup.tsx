import { corridorEndpoints } from '@traffic/contract/corridors';
import { useTranslation } from 'react-i18next';
import { CorridorEditor } from '@/components/corridors/corridor-editor';
import { Loaded, Page } from '@/components/shared';
import { useRead } from '@/hooks/use-read';

export function CorridorSetupScreen({ id }: { id?: string }) {
  const { t } = useTranslation(['corridors', 'common']);
  const read = useRead(corridorEndpoints.get, { params: { id: id! } }, { enabled: id !== undefined });
  return (
    <Page fill title={t(id ? 'common:screens.CorridorSetup' : 'add')}>
      {id ? (
        <Loaded read={read}>{(corridor) => <CorridorEditor key={id} corridor={corridor} />}</Loaded>
      ) : (
        <CorridorEditor />
      )}
    </Page>
  );
}
