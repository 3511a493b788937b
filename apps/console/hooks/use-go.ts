// Moving between screens.
import { CommonActions, NavigationRouteContext, StackActions } from '@react-navigation/native';
import { use } from 'react';
import {
  isDetail,
  isSection,
  SECTIONS_ROUTE,
  sectionsInBar,
  type ScreenName,
  type ScreenParams,
} from '@/app/navigation/routes';
import { leaving } from '@/stores/leaving';
import { navigator, useOpenScreens } from '@/stores/open-screens';
import { useAccount } from './use-account';
import { useIsDesk } from './use-theme';

type Destination<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [name: Name, params?: ScreenParams[Name]]
  : [name: Name, params: ScreenParams[Name]];

/** `go('Incident', { id })`. A screen that is already on top takes the new parameters. */
export function go<Name extends ScreenName>(...[name, params]: Destination<Name>): void {
  if (isSection(name))
    navigator.dispatch(CommonActions.navigate(SECTIONS_ROUTE, { screen: name, params }, { pop: true }));
  else if (leaving.ask && !leaving.afterSuccess) leaving.ask(CommonActions.navigate(name, params));
  else navigator.dispatch(CommonActions.navigate(name, params));
}

/** Leaves the screen on top for another, so that Back does not return to a form that is done with. */
export function goInstead<Name extends ScreenName>(...[name, params]: Destination<Name>): void {
  navigator.dispatch(StackActions.replace(name, params));
}

export const goBack = (): void => (navigator.canGoBack() ? navigator.goBack() : go('Map'));

export const useOpenRecordId = (): string | undefined => useOpenScreens((open) => open.recordId);

/** For marking the card whose detail is open beside the list, without rendering all the others again. */
export const useIsOpenRecord = (id: string): boolean => useOpenScreens((open) => open.recordId === id);

/** Removes a stacked screen together with whatever was opened from it. */
function popFrom(isFirstToGo: (route: { key: string; name: string }, index: number) => boolean) {
  const { routes } = navigator.getRootState()!;
  navigator.dispatch(StackActions.pop(routes.length - routes.findIndex(isFirstToGo)));
}

function closeDetails() {
  const kept = navigator.getRootState()!.routes.findLastIndex(({ name }) => !isDetail(name));
  popFrom((_, index) => index > kept);
}

/** The buttons that the current screen's header needs. */
export function useWayBack(): { back?: () => void; close?: () => void } {
  const route = use(NavigationRouteContext);
  const isDesk = useIsDesk();
  const { role } = useAccount().user;
  if (!route) return {};
  if (isSection(route.name)) return sectionsInBar(role, isDesk).includes(route.name) ? {} : { back: () => go('More') };
  if (isDesk && isDetail(route.name)) return { close: closeDetails };
  return { back: () => popFrom(({ key }) => key === route.key) };
}
