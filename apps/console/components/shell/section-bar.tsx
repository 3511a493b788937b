// The sections, as the phone's tab bar and as the desk's rail.
import { alertEndpoints } from '@traffic/contract/alerts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sectionsInBar, type Section } from '@/app/navigation/routes';
import { Icon, Text, Touchable, type IconName } from '@/components/shared';
import { useAccount } from '@/hooks/use-account';
import { go } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';
import { useOpenScreens } from '@/stores/open-screens';
import { Dock } from './dock';
import { useShellStyles } from './styles/shell.styles';

const MOST_COUNTED = 99;

const sectionIcons: Record<Section, IconName> = {
  Map: 'map-outline',
  Incidents: 'warning-outline',
  Junctions: 'git-network-outline',
  Alerts: 'notifications-outline',
  Corridors: 'swap-horizontal-outline',
  Analytics: 'stats-chart-outline',
  More: 'ellipsis-horizontal-outline',
};

function SectionTabs({ inRail, mapCovered }: { inRail: boolean; mapCovered?: boolean }) {
  const { t } = useTranslation();
  const styles = useShellStyles();
  const shown = sectionsInBar(useAccount().user.role, inRail);
  // A page opened by its address lies over the Map, but belongs to More.
  const current = useOpenScreens(({ section }) =>
    shown.includes(section) && !(section === 'Map' && mapCovered) ? section : 'More',
  );
  const unread = useRead(alertEndpoints.list).data?.unread ?? 0;

  return shown.map((section) => {
    const selected = section === current;
    const name = t(`screens.${section}`);
    const count = section === 'Alerts' ? Math.min(unread, MOST_COUNTED) : 0;
    const tone = inRail ? (selected ? 'onHeader' : 'onHeaderQuiet') : selected ? 'accent' : 'quiet';
    return (
      <Touchable
        key={section}
        role="tab"
        label={count > 0 ? `${name}, ${t('unread', { count })}` : name}
        aria-selected={selected}
        onPress={() => go(section)}
        style={inRail ? [styles.railTab, selected && styles.railTabSelected] : styles.tab}
      >
        <Icon name={sectionIcons[section]} size={24} tone={tone} />
        <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.tabLabel}>
          {name}
        </Text>
        {count > 0 && (
          <View style={styles.count}>
            <Text variant="badge" tone="onTone" numberOfLines={1} maxFontSizeMultiplier={1}>
              {count}
            </Text>
          </View>
        )}
      </Touchable>
    );
  });
}

export function TabBar() {
  const { t } = useTranslation();
  const styles = useShellStyles();
  const { bottom } = useSafeAreaInsets();
  // The Map places the dock itself, above its slider.
  const onMap = useOpenScreens(({ section }) => section === 'Map');
  return (
    <>
      <View>{!onMap && <Dock style={styles.dockOnPhone} />}</View>
      <View role="tablist" aria-label={t('sections')} style={[styles.tabBar, { paddingBottom: bottom }]}>
        <SectionTabs inRail={false} />
      </View>
    </>
  );
}

export function Rail({ mapCovered }: { mapCovered: boolean }) {
  const { t } = useTranslation();
  const styles = useShellStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="tablist" aria-label={t('sections')} style={[styles.rail, { paddingTop: top + 14 }]}>
      <SectionTabs inRail mapCovered={mapCovered} />
    </View>
  );
}
