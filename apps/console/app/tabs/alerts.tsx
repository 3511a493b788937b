import { alertEndpoints, type OperatorAlert } from '@traffic/contract/alerts';
import { useTranslation } from 'react-i18next';
import { AlertCard } from '@/components/alerts/alert-card';
import { openAlert } from '@/components/alerts/open-alert';
import { PermissionBanner } from '@/components/alerts/permission-banner';
import { IconButton, List, Page } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useNow } from '@/hooks/use-now';
import { usePagedRead, useRead } from '@/hooks/use-read';
import { usePushPermission } from '@/stores/push-permission';

export function AlertsScreen() {
  const { t } = useTranslation(['alerts', 'common']);
  const now = useNow(60_000);
  const alerts = usePagedRead(alertEndpoints.list);
  const unread = useRead(alertEndpoints.list).data?.unread;
  const markRead = useAction(alertEndpoints.markRead, { silent: true });
  const markAllRead = useAction(alertEndpoints.markRead);
  const pushDenied = usePushPermission(({ granted }) => granted === false);
  const newest = alerts.data?.[0];

  function open(alert: OperatorAlert) {
    if (!alert.read && !markRead.disabled) void markRead.run({ body: { id: alert.id } });
    openAlert(alert);
  }

  return (
    <Page
      fill
      title={t('common:screens.Alerts')}
      eyebrow={unread === undefined ? undefined : unread > 0 ? t('common:unread', { count: unread }) : t('allRead')}
      actions={
        newest &&
        Boolean(unread) && (
          <IconButton
            onHeader
            icon="checkmark-done"
            label={t('markAllRead')}
            action={markAllRead}
            onPress={() => markAllRead.run({ body: { upTo: newest.sequence } })}
          />
        )
      }
    >
      <List
        read={alerts}
        items={alerts.data}
        keyOf={({ id }) => id}
        renderItem={(alert) => <AlertCard alert={alert} now={now} onPress={() => open(alert)} />}
        header={pushDenied && <PermissionBanner />}
        empty={{ icon: 'notifications-outline', title: t('none'), hint: t('noneHint') }}
      />
    </Page>
  );
}
