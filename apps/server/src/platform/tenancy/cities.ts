// The tenants whose modules are running in this process.
import { openTenantContext, type Lease, type ProcessServices, type TenantContext } from './tenant-context';

export interface RunningCity<City> {
  city: City;
  context: TenantContext;
}

export type Cities<City> = ReturnType<typeof citiesIn<City>>;

export function citiesIn<City>(services: ProcessServices, startModules: (context: TenantContext) => Promise<City>) {
  const held = new Map<string, { epoch: number; ready: Promise<RunningCity<City> & { stop(): Promise<void> }> }>();

  async function open(lease: Lease) {
    const { context, letDevicesIn, stop } = await openTenantContext(services, lease);
    try {
      const city = await startModules(context);
      letDevicesIn();
      return { city, context, stop };
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return {
    tenantIds: () => [...held.keys()],
    epochOf: (tenantId: string) => held.get(tenantId)?.epoch,
    /** Requests that arrive while a tenant is starting wait for it. */
    get: (tenantId: string): Promise<RunningCity<City>> | undefined => held.get(tenantId)?.ready,

    async start(lease: Lease): Promise<void> {
      const ready = open(lease);
      held.set(lease.tenant.id, { epoch: lease.epoch, ready });
      await ready.catch((error: unknown) => {
        held.delete(lease.tenant.id);
        throw error;
      });
    },

    async stop(tenantId: string): Promise<void> {
      const ready = held.get(tenantId)?.ready;
      held.delete(tenantId);
      await ready?.then(
        (running) => running.stop(),
        () => {},
      );
    },
  };
}
