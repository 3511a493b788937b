// Signal controllers that speak RSMP. See docs/rsmp.md.
import { rsmpMappingSchema } from '@traffic/contract/rsmp-mapping';
import { Refusal } from '@traffic/core/text';
import type { TenantContext } from '../../../../platform';
import type { DeviceRecord } from '../../domain/device-types';
import type { DeviceDriver, DeviceInbox } from '../../domain/driver';
import { capabilitiesOf, checkMapping } from './mapping-rules';
import { messages } from './messages';
import { openSiteSession, type SiteSession } from './site-session';

const mappingOf = ({ settings }: DeviceRecord) => rsmpMappingSchema.parse(settings);

export function startRsmpDriver(context: TenantContext, inbox: DeviceInbox): DeviceDriver {
  const { rsmpSites } = context;
  const siteIds = new Map<string, string>();
  const sessions = new Map<string, SiteSession>();

  function detach(deviceId: string, reason: string): void {
    rsmpSites.delete(siteIds.get(deviceId) ?? '');
    siteIds.delete(deviceId);
    sessions.get(deviceId)?.close(reason);
  }

  context.every(1000, () => sessions.forEach((session) => session.everySecond()));
  context.onStop(() => [...siteIds.keys()].forEach((deviceId) => detach(deviceId, 'The server is stopping')));

  return {
    kinds: ['controller'],
    usesCredential: false,
    checkSettings({ id, settings }, stored) {
      const mapping = checkMapping({ ...settings, securityCode: settings.securityCode || stored?.securityCode });
      if (rsmpSites.has(mapping.siteId) && siteIds.get(id) !== mapping.siteId) {
        throw new Refusal('conflict', messages.siteTaken, 'settings.siteId');
      }
      return mapping;
    },
    visibleSettings: ({ settings: { securityCode, ...visible } }) => visible,
    capabilitiesOf: (device) => capabilitiesOf(mappingOf(device)),

    attach(device) {
      const mapping = mappingOf(device);
      detach(device.id, 'Its settings have changed');
      siteIds.set(device.id, mapping.siteId);
      rsmpSites.set(mapping.siteId, (connection) => {
        sessions.get(device.id)?.close('The controller has connected again');
        sessions.set(device.id, openSiteSession(context, inbox, device.id, mapping, connection));
        connection.on('close', () => sessions.delete(device.id));
      });
    },
    detach: (deviceId) => detach(deviceId, 'The controller has been deleted'),
    send: ({ id }, command) => sessions.get(id)?.take(command),
  };
}
