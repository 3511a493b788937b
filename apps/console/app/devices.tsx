import { deviceEndpoints, deviceKinds, type DeviceKind } from '@traffic/contract/devices';
import { searchKey } from '@traffic/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, IconButton, List, Page, RecordCard, SearchBox } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { go, useOpenRecordId } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';
import { deviceBadge, deviceIcons } from '@/utils/device-look';

const byName = new Intl.Collator('tr', { numeric: true }).compare;

export function DevicesScreen() {
  const { t } = useTranslation(['devices', 'common']);
  const read = useRead(deviceEndpoints.list);
  const [mayAdd, openId] = [useMayCall(deviceEndpoints.create), useOpenRecordId()];
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<DeviceKind | 'all'>('all');

  const all = read.data ?? [];
  const isWell = (device: (typeof all)[number]) => Number(deviceBadge(device).tone === 'good');
  const shown = all
    .filter(
      (device) =>
        (kind === 'all' || device.kind === kind) &&
        searchKey(`${device.name} ${device.place}`).includes(searchKey(search)),
    )
    .map((device) => ({ device, well: isWell(device) }))
    .sort((one, other) => one.well - other.well || byName(one.device.name, other.device.name));
  const online = all.filter(({ link }) => link === 'online').length;
  const add = { label: t('add'), needsServer: true, onPress: () => go('DeviceSetup') };

  return (
    <Page
      fill
      title={t('common:screens.Devices')}
      eyebrow={all.length > 0 ? t('online', { online, total: all.length }) : undefined}
      actions={mayAdd && <IconButton onHeader icon="add" {...add} />}
    >
      <List
        read={read}
        items={shown.map(({ device }) => device)}
        keyOf={({ id }) => id}
        renderItem={(device) => (
          <RecordCard
            icon={deviceIcons[device.kind]}
            title={device.name}
            subtitle={[t(`kinds.${device.kind}`), !device.name.includes(device.place) && device.place]
              .filter(Boolean)
              .join(' · ')}
            badge={deviceBadge(device)}
            selected={openId === device.id}
            onPress={() => go('Device', { id: device.id })}
          />
        )}
        header={
          all.length > 0 && (
            <>
              <SearchBox label={t('search')} value={search} onChange={setSearch} />
              <Chips
                scroll
                label={t('kind')}
                options={(['all', ...deviceKinds] as const).map((value) => ({ value, label: t(`kinds.${value}`) }))}
                value={kind}
                onChange={setKind}
              />
            </>
          )
        }
        empty={
          all.length > 0
            ? { icon: 'search-outline', title: t('common:noMatches') }
            : {
                icon: 'hardware-chip-outline',
                title: t('none'),
                hint: t('noneHint'),
                children: mayAdd && <Button {...add} />,
              }
        }
      />
    </Page>
  );
}
