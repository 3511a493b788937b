import type { OperatorAlert } from '@traffic/contract/alerts';
import { useTranslation } from 'react-i18next';
import { RecordCard, type IconName } from '@/components/shared';
import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const looks: Record<OperatorAlert['kind'], { icon: IconName; tone: Tone }> = {
  incident_detected: { icon: 'warning', tone: 'danger' },
  incident_worsened: { icon: 'trending-up', tone: 'danger' },
  incident_looks_cleared: { icon: 'checkmark-circle-outline', tone: 'good' },
  strategy_applied: { icon: 'checkmark-done', tone: 'good' },
  strategy_failed: { icon: 'close-circle-outline', tone: 'danger' },
  strategy_device_lost: { icon: 'unlink-outline', tone: 'caution' },
  strategy_reminder: { icon: 'alarm-outline', tone: 'info' },
  device_fault: { icon: 'hardware-chip-outline', tone: 'caution' },
  device_recovered: { icon: 'hardware-chip-outline', tone: 'good' },
  priority_granted: { icon: 'flash', tone: 'priority' },
  priority_problem: { icon: 'flash-off', tone: 'caution' },
};

export function AlertCard({ alert, now, onPress }: { alert: OperatorAlert; now: number; onPress(): void }) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const { kind, title, detail, createdAt, read } = alert;
  return (
    <RecordCard
      {...looks[kind]}
      title={format.phrase(title)}
      subtitle={`${format.when(createdAt, now)} · ${format.phrase(detail)}`}
      badge={read ? undefined : { label: t('new'), tone: 'accent' }}
      onPress={onPress}
    />
  );
}
