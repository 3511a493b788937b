// Every screen and record has an address: a URL on the web, and a traffic:// link on the phone.
import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import type { Role } from '@traffic/contract/endpoint';
import { isSection, mayOpen, routes, SECTIONS_ROUTE, type ScreenName } from './routes';

export const screensOf = (role: Role) => (Object.keys(routes) as ScreenName[]).filter((name) => mayOpen(role, name));

export function linkingFor(role: Role): LinkingOptions<ParamListBase> {
  const pathsOf = (names: ScreenName[]) => Object.fromEntries(names.map((name) => [name, routes[name].path]));
  const names = screensOf(role);
  return {
    prefixes: ['traffic://'],
    config: {
      initialRouteName: SECTIONS_ROUTE,
      screens: {
        [SECTIONS_ROUTE]: { screens: pathsOf(names.filter(isSection)) },
        ...pathsOf(names.filter((name) => !isSection(name))),
      },
    } as LinkingOptions<ParamListBase>['config'],
  };
}
