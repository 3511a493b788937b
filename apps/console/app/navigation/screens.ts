import type { ComponentType } from 'react';
import { AuditScreen } from '../audit';
import { CorridorScreen } from '../corridor';
import { CorridorSetupScreen } from '../corridor-setup';
import { DeviceScreen } from '../device';
import { DeviceSetupScreen } from '../device-setup';
import { DevicesScreen } from '../devices';
import { ImportScreen } from '../import';
import { IncidentScreen } from '../incident';
import { JunctionScreen } from '../junction';
import { JunctionSetupScreen } from '../junction-setup';
import { KeysScreen } from '../keys';
import { NetworkSetupScreen } from '../network-setup';
import { PasswordScreen } from '../password';
import { PlanSetupScreen } from '../plan-setup';
import { PlannedWorksScreen } from '../planned-works';
import { PublicationScreen } from '../publication';
import { ReportIncidentScreen } from '../report-incident';
import { RoadsScreen } from '../roads';
import { RsmpSetupScreen } from '../rsmp-setup';
import { SegmentScreen } from '../segment';
import { AlertsScreen } from '../tabs/alerts';
import { AnalyticsScreen } from '../tabs/analytics';
import { CorridorsScreen } from '../tabs/corridors';
import { IncidentsScreen } from '../tabs/incidents';
import { JunctionsScreen } from '../tabs/junctions';
import { MapScreen } from '../tabs/map';
import { MoreScreen } from '../tabs/more';
import { UsersScreen } from '../users';
import { VehiclesScreen } from '../vehicles';
import type { ScreenName, ScreenParams } from './routes';

type PropsOf<Name extends ScreenName> = ScreenParams[Name] extends undefined ? object : NonNullable<ScreenParams[Name]>;

export const screens: { [Name in ScreenName]: ComponentType<PropsOf<Name>> } = {
  Map: MapScreen,
  Incidents: IncidentsScreen,
  Junctions: JunctionsScreen,
  Alerts: AlertsScreen,
  Corridors: CorridorsScreen,
  Analytics: AnalyticsScreen,
  More: MoreScreen,
  Segment: SegmentScreen,
  Incident: IncidentScreen,
  ReportIncident: ReportIncidentScreen,
  PlannedWorks: PlannedWorksScreen,
  Junction: JunctionScreen,
  Corridor: CorridorScreen,
  Device: DeviceScreen,
  Publication: PublicationScreen,
  NetworkSetup: NetworkSetupScreen,
  Roads: RoadsScreen,
  JunctionSetup: JunctionSetupScreen,
  PlanSetup: PlanSetupScreen,
  CorridorSetup: CorridorSetupScreen,
  Devices: DevicesScreen,
  DeviceSetup: DeviceSetupScreen,
  RsmpSetup: RsmpSetupScreen,
  Vehicles: VehiclesScreen,
  Import: ImportScreen,
  Keys: KeysScreen,
  Users: UsersScreen,
  Audit: AuditScreen,
  Password: PasswordScreen,
};
