import { vehicleEndpoints, type VehicleWithSecret } from '@traffic/contract/priority';
import { searchKey } from '@traffic/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TrackerSecretSheet } from '@/components/priority/tracker-secret-sheet';
import { VehicleCard } from '@/components/priority/vehicle-card';
import { VehicleSheet } from '@/components/priority/vehicle-sheet';
import { Button, List, Page, SearchBox } from '@/components/shared';
import { useRead } from '@/hooks/use-read';

// Whoever is setting up a tracker is watching for its first fix.
const REFRESH_MS = 5000;
const SEARCH_FROM = 8;

export function VehiclesScreen() {
  const { t } = useTranslation(['vehicles', 'common']);
  const read = useRead(vehicleEndpoints.list, undefined, { everyMs: REFRESH_MS });
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<string>();
  const [issued, setIssued] = useState<VehicleWithSecret>();
  const edited = read.data?.find(({ id }) => id === editing);
  const searchable = search !== '' || (read.data?.length ?? 0) >= SEARCH_FROM;

  function showSecret(withSecret: VehicleWithSecret) {
    setEditing(undefined);
    setIssued(withSecret);
  }

  return (
    <Page fill title={t('common:screens.Vehicles')}>
      <List
        read={read}
        items={read.data?.filter(({ callSign, trackerId }) =>
          searchKey(`${callSign} ${trackerId}`).includes(searchKey(search)),
        )}
        keyOf={({ id }) => id}
        renderItem={(vehicle) => <VehicleCard vehicle={vehicle} onPress={() => setEditing(vehicle.id)} />}
        empty={
          search
            ? { icon: 'search-outline', title: t('common:noMatches') }
            : { icon: 'medkit-outline', title: t('none'), hint: t('noneHint') }
        }
        header={
          <>
            <Button icon="add" label={t('add')} needsServer onPress={() => setEditing('new')} />
            {searchable && <SearchBox label={t('search')} value={search} onChange={setSearch} />}
          </>
        }
      />
      {(edited || editing === 'new') && (
        <VehicleSheet vehicle={edited} onSecret={showSecret} onClose={() => setEditing(undefined)} />
      )}
      {issued && <TrackerSecretSheet issued={issued} onClose={() => setIssued(undefined)} />}
    </Page>
  );
}
