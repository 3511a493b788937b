// Signal controllers that speak RSMP. See docs/rsmp.md.
import { isDeepStrictEqual } from 'node:util';
import { rsmpMappingSchema, type RsmpMapping } from '@traffic/contract/rsmp-mapping';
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
  const mappings = new Map<string, RsmpMapping>();
  const sessions = new Map<string, SiteSession>();

  /** Fixed time never expires in RSMP, so the session lets go before it closes. */
  function detach(deviceId: string, reason: string): void {
    rsmpSites.delete(mappings.get(deviceId)?.siteId ?? '');
    mappings.delete(deviceId);
    sessions.get(deviceId)?.leave(reason);
  }

  context.every(1000, () => sessions.forEach((session) => session.everySecond()));
  context.onStop(() => {
    for (const { siteId } of mappings.values()) rsmpSites.delete(siteId);
    for (const session of sessions.values()) session.close('The server is stopping');
  });

  return {
    kinds: ['controller'],
    usesCredential: false,
    checkSettings({ id, settings }, stored) {
      const mapping = checkMapping({ ...settings, securityCode: settings.securityCode || stored?.securityCode });
      if (rsmpSites.has(mapping.siteId) && mappings.get(id)?.siteId !== mapping.siteId) {
        throw new Refusal('conflict', messages.siteTaken, 'settings.siteId');
      }
      return mapping;
    },
    visibleSettings(device) {
      const { securityCode, ...visible } = mappingOf(device);
      return visible;
    },
    capabilitiesOf: (device) => capabilitiesOf(mappingOf(device)),

    attach(device) {
      const mapping = mappingOf(device);
      if (isDeepStrictEqual(mapping, mappings.get(device.id))) return;
      detach(device.id, 'Its settings have changed');
      mappings.set(device.id, mapping);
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
