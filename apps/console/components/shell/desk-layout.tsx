// The desk: rail, then a list beside the live map or a page of full width, then the open record.
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isDetail, routes, SECTIONS_ROUTE, type ScreenName } from '@/app/navigation/routes';
import { LiveMap } from '@/components/map/live-map';
import { desk } from '@/constants/theme';
import { BesideMapContext } from '@/stores/lent-overlay';
import { useOpenScreens } from '@/stores/open-screens';
import { Dock } from './dock';
import { Rail } from './section-bar';
import { useShellStyles } from './styles/shell.styles';

const NARROWEST_MAP = 440;

interface StackedRoute {
  key: string;
  name: string;
}

interface DeskLayoutProps {
  stack: readonly StackedRoute[];
  render(route: StackedRoute): ReactNode;
}

export function DeskLayout({ stack, render }: DeskLayoutProps) {
  const styles = useShellStyles();
  const { width } = useWindowDimensions();
  const section = useOpenScreens((open) => open.section);
  const pages = stack.filter(({ name }) => !isDetail(name));
  const page = pages.at(-1)!;
  const top = stack.at(-1)!;
  const detail = isDetail(top.name) ? top : undefined;
  const withMap = routes[page.name === SECTIONS_ROUTE ? section : (page.name as ScreenName)].pane === 'list';
  const roomForThree = width >= desk.railWidth + desk.listWidth + NARROWEST_MAP + desk.detailWidth;

  return (
    <View style={styles.desk}>
      <Rail />
      <BesideMapContext value={withMap}>
        <View role="main" style={styles.desk}>
          <View style={[withMap ? styles.listPane : styles.fill, withMap && detail && !roomForThree && styles.hidden]}>
            {pages.map((route) => (
              <View key={route.key} style={route === page ? styles.fill : styles.hidden}>
                {render(route)}
              </View>
            ))}
            {!withMap && <Dock style={styles.dockOnDesk} />}
          </View>
          {withMap && (
            <View style={styles.mapPane}>
              <LiveMap />
            </View>
          )}
          {detail && (
            <View key={detail.key} style={styles.detailPane}>
              {render(detail)}
            </View>
          )}
        </View>
      </BesideMapContext>
    </View>
  );
}
