import { useTranslation } from 'react-i18next';
import { isSection, mayOpen, sectionsInBar } from '@/app/navigation/routes';
import { Card, LinkRow } from '@/components/shared';
import { useAccount } from '@/hooks/use-account';
import { go } from '@/hooks/use-go';
import { useIsDesk } from '@/hooks/use-theme';

const groups = [
  {
    title: 'traffic',
    entries: [
      ['Corridors', 'swap-horizontal-outline'],
      ['PlannedWorks', 'construct-outline'],
      ['Devices', 'hardware-chip-outline'],
      ['Analytics', 'stats-chart-outline'],
      ['Publication', 'megaphone-outline'],
    ],
  },
  {
    title: 'administration',
    entries: [
      ['NetworkSetup', 'git-branch-outline'],
      ['Users', 'people-outline'],
      ['Audit', 'receipt-outline'],
    ],
  },
  { title: 'account', entries: [['Password', 'lock-closed-outline']] },
] as const;

/** Every screen of the user's role that the tab bar or the rail does not already show. */
export function MoreMenu() {
  const { t } = useTranslation(['account', 'common']);
  const { role } = useAccount().user;
  const inBar = sectionsInBar(role, useIsDesk());
  return groups.map(({ title, entries }) => {
    const shown = entries.filter(([name]) => mayOpen(role, name) && !(isSection(name) && inBar.includes(name)));
    if (shown.length === 0) return null;
    return (
      <Card key={title} label={t(`groups.${title}`)}>
        {shown.map(([name, icon]) => (
          <LinkRow key={name} icon={icon} title={t(`common:screens.${name}`)} onPress={() => go(name)} />
        ))}
      </Card>
    );
  });
}
