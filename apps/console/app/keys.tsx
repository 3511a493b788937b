import { keyEndpoints } from '@traffic/contract/identity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IssueKeySheet } from '@/components/network/issue-key-sheet';
import { LastDelivery } from '@/components/network/last-delivery';
import { Button, Column, ConfirmSheet, List, Page, RecordCard, Text } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';

export function KeysScreen() {
  const { t } = useTranslation(['network', 'common']);
  const format = useFormat();
  const read = useRead(keyEndpoints.list);
  const [issuing, setIssuing] = useState(false);
  const [revoking, setRevoking] = useState<{ id: string; name: string }>();
  const revoke = useAction(keyEndpoints.revoke, { success: t('keys.revoked'), onDone: () => setRevoking(undefined) });
  return (
    <Page fill title={t('common:screens.Keys')}>
      <List
        read={read}
        items={read.data}
        keyOf={({ id }) => id}
        renderItem={(key) => (
          <RecordCard
            icon={key.kind === 'feed' ? 'pulse-outline' : 'eye-outline'}
            title={key.name}
            subtitle={`${t(`keys.kinds.${key.kind}`)} · ${t('keys.issued', { date: format.date(key.createdAt) })}`}
            trailing={
              <Button
                variant="link"
                tone="danger"
                label={t('keys.revoke')}
                spokenLabel={t('keys.revokeNamed', { name: key.name })}
                needsServer
                onPress={() => setRevoking(key)}
              />
            }
          />
        )}
        empty={{ icon: 'key-outline', title: t('keys.none'), hint: t('keys.noneHint') }}
        header={<Button icon="key-outline" label={t('keys.issue')} needsServer onPress={() => setIssuing(true)} />}
        footer={
          <Column>
            {read.data?.some(({ kind }) => kind === 'feed') && <LastDelivery />}
            <Text variant="secondary" centered>
              {t('keys.deviceKeys')}
            </Text>
          </Column>
        }
      />
      {issuing && <IssueKeySheet onClose={() => setIssuing(false)} />}
      {revoking && (
        <ConfirmSheet
          open
          onClose={() => setRevoking(undefined)}
          title={t('keys.revokeNamed', { name: revoking.name })}
          message={t('keys.revokeHint')}
          confirmLabel={t('keys.revoke')}
          tone="danger"
          action={revoke}
          onConfirm={() => revoke.run({ params: { id: revoking.id } })}
        />
      )}
    </Page>
  );
}
