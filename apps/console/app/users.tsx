import { userEndpoints, type User } from '@traffic/contract/identity';
import { searchKey } from '@traffic/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, List, Page, SearchBox } from '@/components/shared';
import { InviteSheet } from '@/components/users/invite-sheet';
import { UserEntry } from '@/components/users/user-entry';
import { UserSheet } from '@/components/users/user-sheet';
import { useRead } from '@/hooks/use-read';

export function UsersScreen() {
  const { t } = useTranslation(['users', 'common']);
  const read = useRead(userEndpoints.list);
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState<User | 'invite'>();
  const close = () => setOpen(undefined);
  return (
    <Page fill title={t('common:screens.Users')}>
      <List
        read={read}
        items={read.data?.filter(({ displayName, email }) =>
          searchKey(`${displayName} ${email}`).includes(searchKey(search)),
        )}
        keyOf={({ id }) => id}
        renderItem={(user) => <UserEntry user={user} onPress={() => setOpen(user)} />}
        empty={{ icon: 'people-outline', title: t('common:noMatches') }}
        header={
          <>
            <Button icon="person-add-outline" label={t('invite')} needsServer onPress={() => setOpen('invite')} />
            <SearchBox label={t('search')} value={search} onChange={setSearch} />
          </>
        }
      />
      {open === 'invite' ? <InviteSheet onClose={close} /> : open && <UserSheet user={open} onClose={close} />}
    </Page>
  );
}
