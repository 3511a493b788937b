import { deviceEndpoints } from '@traffic/contract/devices';
import type { Routes } from '../../../platform';
import type { Devices } from '../application/devices';

export function devicesRoutes(routes: Routes<{ devices: Devices }>): void {
  routes.handle(deviceEndpoints.list, ({ city, query: { kind, junctionId } }) =>
    city.devices
      .list()
      .filter((device) => (!kind || device.kind === kind) && (!junctionId || device.junctionId === junctionId)),
  );
  routes.handle(deviceEndpoints.get, ({ city, params }) => city.devices.get(params.id));
  routes.handle(deviceEndpoints.commands, ({ city, params, query }) => city.devices.commandsOf(params.id, query));

  routes.handle(deviceEndpoints.create, async ({ city, actor, body }) => {
    const { id, credential } = await city.devices.create(actor, body);
    return { device: city.devices.get(id), credential };
  });
  routes.handle(deviceEndpoints.update, async ({ city, actor, params, body }) => {
    await city.devices.update(actor, params.id, body);
    return city.devices.get(params.id);
  });
  routes.handle(deviceEndpoints.remove, ({ city, actor, params }) => city.devices.remove(actor, params.id));
  routes.handle(deviceEndpoints.issueCredential, ({ city, actor, params }) =>
    city.devices.issueCredential(actor, params.id),
  );
  routes.handle(deviceEndpoints.revokeCredential, ({ city, actor, params }) =>
    city.devices.revokeCredential(actor, params.id),
  );
}
