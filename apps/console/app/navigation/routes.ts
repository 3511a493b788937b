// Every screen's parameters, address, audience and place on the desk. `screens.ts` gives each its component.
import type { NavigationState } from '@react-navigation/native';
import { controlRoom, everyRole, supervisorOnly, type Role } from '@traffic/contract/endpoint';

type None = undefined;

/** A screen receives its parameters as props. All are strings, because they are part of its address. */
export type ScreenParams = {
  Map: None;
  Incidents: None;
  Junctions: None;
  Alerts: None;
  Corridors: None;
  Analytics: { segmentId?: string; corridorId?: string } | None;
  More: None;
  Segment: { id: string };
  Incident: { id: string };
  ReportIncident: { segmentId?: string } | None;
  PlannedWorks: None;
  Junction: { id: string };
  Corridor: { id: string };
  Device: { id: string };
  Publication: None;
  NetworkSetup: None;
  Roads: { segmentId?: string } | None;
  JunctionSetup: { id?: string } | None;
  PlanSetup: { junctionId: string };
  CorridorSetup: { id?: string } | None;
  Devices: None;
  DeviceSetup: { id?: string; junctionId?: string } | None;
  RsmpSetup: { junctionId: string };
  Vehicles: None;
  Import: None;
  Keys: None;
  Users: None;
  Audit: None;
  Password: None;
};
export type ScreenName = keyof ScreenParams;

interface RouteFacts {
  path: string;
  roles: readonly Role[];
  /** On the desk: a narrow list beside the live map, a page of full width, or the panel at the right. */
  pane: 'list' | 'page' | 'detail';
}

export const routes: Record<ScreenName, RouteFacts> = {
  Map: { path: '', roles: everyRole, pane: 'list' },
  Incidents: { path: 'incidents', roles: controlRoom, pane: 'list' },
  Junctions: { path: 'junctions', roles: controlRoom, pane: 'list' },
  Alerts: { path: 'alerts', roles: controlRoom, pane: 'list' },
  Corridors: { path: 'corridors', roles: controlRoom, pane: 'list' },
  Analytics: { path: 'analytics', roles: ['supervisor', 'planner'], pane: 'page' },
  More: { path: 'more', roles: everyRole, pane: 'page' },
  Segment: { path: 'segments/:id', roles: everyRole, pane: 'detail' },
  Incident: { path: 'incidents/:id', roles: everyRole, pane: 'detail' },
  ReportIncident: { path: 'report-incident', roles: controlRoom, pane: 'detail' },
  PlannedWorks: { path: 'planned-works', roles: controlRoom, pane: 'list' },
  Junction: { path: 'junctions/:id', roles: everyRole, pane: 'detail' },
  Corridor: { path: 'corridors/:id', roles: controlRoom, pane: 'detail' },
  Device: { path: 'devices/:id', roles: controlRoom, pane: 'detail' },
  Publication: { path: 'publication', roles: supervisorOnly, pane: 'page' },
  NetworkSetup: { path: 'setup', roles: supervisorOnly, pane: 'page' },
  Roads: { path: 'setup/roads', roles: supervisorOnly, pane: 'page' },
  JunctionSetup: { path: 'setup/junctions/:id?', roles: supervisorOnly, pane: 'page' },
  PlanSetup: { path: 'setup/plans/:junctionId', roles: supervisorOnly, pane: 'page' },
  CorridorSetup: { path: 'setup/corridors/:id?', roles: supervisorOnly, pane: 'page' },
  Devices: { path: 'devices', roles: controlRoom, pane: 'list' },
  DeviceSetup: { path: 'setup/devices/:id?', roles: supervisorOnly, pane: 'page' },
  RsmpSetup: { path: 'setup/rsmp/:junctionId', roles: supervisorOnly, pane: 'page' },
  Vehicles: { path: 'setup/vehicles', roles: supervisorOnly, pane: 'page' },
  Import: { path: 'setup/import', roles: supervisorOnly, pane: 'page' },
  Keys: { path: 'setup/keys', roles: supervisorOnly, pane: 'page' },
  Users: { path: 'users', roles: supervisorOnly, pane: 'page' },
  Audit: { path: 'audit', roles: supervisorOnly, pane: 'page' },
  Password: { path: 'password', roles: everyRole, pane: 'page' },
};

/** The screens of the tab navigator. All others are pushed on the stack above it. */
export const sections = ['Map', 'Incidents', 'Junctions', 'Alerts', 'Corridors', 'Analytics', 'More'] as const;
export type Section = (typeof sections)[number];

/** The stack's first route, which holds the tab navigator. */
export const SECTIONS_ROUTE = 'Sections';

export const isSection = (name: string): name is Section => sections.some((section) => section === name);
/** Which section the stack's first route shows. */
export const sectionOf = ({ state }: NavigationState['routes'][number]) =>
  (state?.routes[state.index ?? 0]?.name ?? 'Map') as Section;
export const isDetail = (name: string): boolean => name in routes && routes[name as ScreenName].pane === 'detail';
export const mayOpen = (role: Role, name: ScreenName): boolean => routes[name].roles.includes(role);

/** The rail has room for every section. The tab bar leaves some to More. */
export function sectionsInBar(role: Role, isDesk: boolean): Section[] {
  const leftToMore: Section[] = isDesk || role === 'planner' ? [] : ['Corridors', 'Analytics'];
  return sections.filter((section) => mayOpen(role, section) && !leftToMore.includes(section));
}
