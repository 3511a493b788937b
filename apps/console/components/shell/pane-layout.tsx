// The screens of a window that can be wide. On the desk: rail, a list beside the live map or a page of full width, and
// the open record. When narrow: the top screen alone. A screen keeps its place in the tree, and so what is typed in it.
import type { NavigationState } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { isDetail, routes, sectionOf, SECTIONS_ROUTE, type ScreenName } from '@/app/navigation/routes';
import { LiveMap } from '@/components/map/live-map';
import { desk } from '@/constants/theme';
import { useHeldWhile } from '@/hooks/use-held-while';
import { useIsDesk } from '@/hooks/use-theme';
import { BesideMapContext, useLentOverlay } from '@/stores/lent-overlay';
import { Dock } from './dock';
import { Rail } from './section-bar';
import { useShellStyles } from './styles/shell.styles';

const NARROWEST_MAP = 440;

type StackedRoute = NavigationState['routes'][number];

const paneOf = (route: StackedRoute) =>
  routes[route.name === SECTIONS_ROUTE ? sectionOf(route) : (route.name as ScreenName)].pane;

interface PaneLayoutProps {
  stack: readonly StackedRoute[];
  render(route: StackedRoute): ReactNode;
}

/** It outlasts a page that covers it, and lies under the record's panel, so that neither makes it draw again. */
function MapPane({ shown, besideList, underDetail }: { shown: boolean; besideList: boolean; underDetail: boolean }) {
  const styles = useShellStyles();
  const [wasShown, setWasShown] = useState(shown);
  if (shown && !wasShown) setWasShown(true);
  // The screens are drawn first, and the map follows.
  const mounted = useDeferredValue(wasShown);
  const asleep = useDeferredValue(!shown);
  const coveredRightPx = useDeferredValue(underDetail ? desk.detailWidth : 0);
  const lent = useDeferredValue(useLentOverlay((state) => state.overlay));
  return (
    <View aria-hidden={!shown} style={[styles.mapPane, besideList && styles.mapBesideList, !shown && styles.covered]}>
      {mounted && <LiveMap asleep={asleep} coveredRightPx={coveredRightPx} lent={lent} />}
    </View>
  );
}

export function PaneLayout({ stack, render }: PaneLayoutProps) {
  const styles = useShellStyles();
  const isDesk = useIsDesk();
  const { width } = useWindowDimensions();
  const top = stack.at(-1)!;
  const page = isDesk ? stack.findLast(({ name }) => !isDetail(name))! : top;
  const detail = top === page ? undefined : top;
  const isList = (route: StackedRoute) => isDesk && paneOf(route) === 'list';
  const withMap = isList(page);
  const roomForThree = width >= desk.railWidth + desk.listWidth + NARROWEST_MAP + desk.detailWidth;
  const hidesList = withMap && detail !== undefined && !roomForThree;

  // On the desk a record replaces the one before it. Those that a narrow window had only covered stay as they were.
  const narrowStack = useHeldWhile(isDesk, isDesk ? undefined : stack);
  const isKept = (route: StackedRoute) =>
    route === top || !isDetail(route.name) || narrowStack?.slice(0, -1).some(({ key }) => key === route.key);

  function renderPane(route: StackedRoute) {
    const isOpen = route === page || route === detail;
    const shown = isOpen && !(route === page && hidesList);
    const style = isList(route)
      ? styles.listPane
      : isDesk && isDetail(route.name)
        ? styles.detailPane
        : styles.pagePane;
    return (
      <View key={route.key} aria-hidden={!shown} style={[style, !shown && [styles.setAside, styles.covered]]}>
        <BesideMapContext value={withMap && isOpen}>{render(route)}</BesideMapContext>
        {isDesk && !withMap && route === page && <Dock style={styles.dockOnDesk} />}
      </View>
    );
  }

  // One keyed list, in reading order: the map comes before the open record.
  const panes = stack.filter(isKept).map(renderPane);
  const map = <MapPane key="map" shown={withMap} besideList={!hidesList} underDetail={detail !== undefined} />;
  const mapAt = panes.length - (detail ? 1 : 0);
  return (
    <View style={styles.desk}>
      {isDesk && <Rail mapCovered={!withMap} />}
      <View role="main" style={styles.panes}>
        {[...panes.slice(0, mapAt), isDesk && map, ...panes.slice(mapAt)]}
      </View>
    </View>
  );
}
