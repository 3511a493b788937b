import type { User } from '@traffic/contract/identity';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/shared';
import { useAccount } from '@/hooks/use-account';

const icons = {
  operator: 'headset-outline',
  supervisor: 'shield-checkmark-outline',
  planner: 'analytics-outline',
} as const;
const tones = { active: 'good', invited: 'info', inactive: 'quiet' } as const;

export function UserEntry({ user, onPress }: { user: User; onPress(): void }) {
  const { t } = useTranslation(['users', 'common']);
  const isOwn = useAccount().user.id === user.id;
  const state = !user.active ? 'inactive' : user.invited ? 'invited' : 'active';
  return (
    <RecordCard
      icon={icons[user.role]}
      tone={user.active ? 'accent' : 'quiet'}
      title={isOwn ? t('you', { name: user.displayName }) : user.displayName}
      subtitle={user.email}
      badge={{ label: t(`states.${state}`), tone: tones[state] }}
      facts={t(`common:roles.${user.role}`)}
      link={t('manage')}
      onPress={onPress}
    />
  );
}
