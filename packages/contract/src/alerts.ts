// The Alerts tab.
import { z } from 'zod';
import { instantSchema, pageOf, pageQuery, phraseSchema } from './common';
import { controlRoom, endpoint } from './endpoint';

const alertKinds = [
  'incident_detected',
  'incident_worsened',
  'incident_looks_cleared',
  'strategy_applied',
  'strategy_failed',
  'strategy_device_lost',
  'strategy_reminder',
  'device_fault',
  'device_recovered',
  'priority_granted',
  'priority_problem',
] as const;

export const alertSchema = z.object({
  id: z.uuid(),
  sequence: z.number(),
  kind: z.enum(alertKinds),
  /** The record that tapping the alert opens. */
  refKind: z.enum(['incident', 'junction', 'device']),
  refId: z.uuid(),
  title: phraseSchema,
  detail: phraseSchema,
  /** Worth a sound. */
  urgent: z.boolean(),
  createdAt: instantSchema,
  read: z.boolean(),
});
export type OperatorAlert = z.infer<typeof alertSchema>;

const shared = { topic: 'alerts', access: controlRoom } as const;

export const alertEndpoints = {
  list: endpoint({
    ...shared,
    method: 'GET',
    path: '/alerts',
    summary: 'List your alerts, newest first',
    query: pageQuery,
    response: pageOf(alertSchema).extend({ unread: z.number().describe('Counted up to 100') }),
  }),
  markRead: endpoint({
    ...shared,
    method: 'POST',
    path: '/alerts/read',
    summary: 'Mark as read one alert, those about one record, or all up to a sequence number',
    body: z.union([z.object({ id: z.uuid() }), z.object({ refId: z.uuid() }), z.object({ upTo: z.int() })]),
  }),
};
