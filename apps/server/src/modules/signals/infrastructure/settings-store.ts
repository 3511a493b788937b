import { eq, inArray } from 'drizzle-orm';
import type { Tx } from '../../../platform';
import type { JunctionSettings } from '../domain/junction-settings';
import { junctionSettings, signalPlans } from './tables';

export async function loadSettings(tx: Tx): Promise<Map<string, JunctionSettings>> {
  const stored = new Map<string, JunctionSettings>();
  for (const { tenantId, junctionId, ...settings } of await tx.select().from(junctionSettings)) {
    stored.set(junctionId, { ...settings, plans: [] });
  }
  for (const { tenantId, junctionId, position, ...plan } of await tx
    .select()
    .from(signalPlans)
    .orderBy(signalPlans.position)) {
    stored.get(junctionId)!.plans.push(plan);
  }
  return stored;
}

export async function saveSettings(
  tx: Tx,
  junctionId: string,
  { plans, ...settings }: JunctionSettings,
  withPlans: boolean,
) {
  await tx
    .insert(junctionSettings)
    .values({ junctionId, ...settings })
    .onConflictDoUpdate({ target: junctionSettings.junctionId, set: settings });
  if (!withPlans) return;
  await tx.delete(signalPlans).where(eq(signalPlans.junctionId, junctionId));
  await tx.insert(signalPlans).values(plans.map((plan, position) => ({ ...plan, junctionId, position })));
}

export const deleteSettings = (tx: Tx, junctionIds: string[]) =>
  tx.delete(junctionSettings).where(inArray(junctionSettings.junctionId, junctionIds));
