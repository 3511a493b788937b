import { auditEndpoints } from '@traffic/contract/identity';
import { useTranslation } from 'react-i18next';
import { List, Page, RecordCard } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { usePagedRead } from '@/hooks/use-read';

export function AuditScreen() {
  const { t } = useTranslation(['users', 'common']);
  const format = useFormat();
  const read = usePagedRead(auditEndpoints.list);
  return (
    <Page fill title={t('common:screens.Audit')}>
      <List
        read={read}
        items={read.data}
        keyOf={({ id }) => id}
        renderItem={({ summary, userName, at }) => (
          <RecordCard
            icon={userName === null ? 'cog-outline' : 'person-outline'}
            tone={userName === null ? 'quiet' : 'accent'}
            title={format.phrase(summary)}
            subtitle={`${userName ?? t('audit.system')} · ${format.date(at)} ${format.timeWithSeconds(at)}`}
          />
        )}
        empty={{ icon: 'receipt-outline', title: t('audit.none'), hint: t('audit.noneHint') }}
      />
    </Page>
  );
}
