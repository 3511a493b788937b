// Signing in, users, machine keys and the audit trail.
import { z } from 'zod';
import { idParams, instantSchema, nameSchema, pageOf, pageQuery, phraseSchema, textSchema } from './common';
import { endpoint, everyRole, roles, supervisorOnly } from './endpoint';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const newPasswordSchema = z.string().min(10).max(200);

export const userSchema = z.object({
  id: z.uuid(),
  tenantId: z.uuid().nullable(),
  email: z.string(),
  role: z.enum(roles),
  displayName: z.string(),
  active: z.boolean(),
  /** Invited, and has not chosen a password yet. */
  invited: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const tenantSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  timezone: z.string(),
  /** The traffic is made by a simulator, and the console says so. */
  simulated: z.boolean(),
  createdAt: instantSchema,
});
export type Tenant = z.infer<typeof tenantSchema>;

const accountSchema = z.object({
  user: userSchema,
  tenant: tenantSchema,
  /** Ages and countdowns are judged by this clock, not the device's. */
  serverTime: instantSchema,
});
const signedInSchema = accountSchema.extend({ token: z.string() });
const codeSchema = z.object({ user: userSchema, code: z.string(), expiresAt: instantSchema });

const session = { topic: 'session', access: everyRole } as const;

export const sessionEndpoints = {
  signIn: endpoint({
    ...session,
    access: 'public',
    method: 'POST',
    path: '/session',
    summary: 'Sign in',
    body: z.object({ email: emailSchema, password: z.string().min(1).max(200) }),
    response: signedInSchema,
  }),
  redeemCode: endpoint({
    ...session,
    access: 'public',
    method: 'POST',
    path: '/session/code',
    summary: 'Accept an invitation or reset a password with a single-use code, and sign in',
    body: z.object({ code: textSchema(60).min(1), password: newPasswordSchema, displayName: nameSchema.optional() }),
    response: signedInSchema,
  }),
  account: endpoint({ ...session, method: 'GET', path: '/session', summary: 'Who am I', response: accountSchema }),
  signOut: endpoint({ ...session, method: 'DELETE', path: '/session', summary: 'Sign out' }),
  changePassword: endpoint({
    ...session,
    method: 'PUT',
    path: '/session/password',
    summary: 'Change your password, which signs out your other devices',
    body: z.object({ currentPassword: z.string().min(1).max(200), password: newPasswordSchema }),
  }),
  setPushToken: endpoint({
    ...session,
    method: 'PUT',
    path: '/session/push-token',
    summary: 'Store your push token',
    body: z.object({ pushToken: textSchema(500).nullable() }),
  }),
};

const users = { topic: 'users', access: supervisorOnly } as const;

export const userEndpoints = {
  list: endpoint({ ...users, method: 'GET', path: '/users', summary: 'List users', response: z.array(userSchema) }),
  invite: endpoint({
    ...users,
    method: 'POST',
    path: '/users',
    summary: 'Invite a user; the code is shown once',
    body: z.object({ email: emailSchema, displayName: nameSchema, role: z.enum(roles) }),
    response: codeSchema,
  }),
  update: endpoint({
    ...users,
    method: 'PATCH',
    path: '/users/:id',
    summary: 'Rename, change the role of, deactivate or reactivate a user',
    params: idParams,
    body: z.object({ displayName: nameSchema, role: z.enum(roles), active: z.boolean() }).partial(),
    response: userSchema,
  }),
  issueCode: endpoint({
    ...users,
    method: 'POST',
    path: '/users/:id/code',
    summary: 'Issue a code that sets a new password',
    params: idParams,
    response: codeSchema,
  }),
  unassign: endpoint({
    ...users,
    method: 'DELETE',
    path: '/users/:id',
    summary: 'Remove a user from the municipality',
    params: idParams,
  }),
};

const feedKeySchema = z.object({
  id: z.uuid(),
  kind: z.enum(['feed', 'detector']),
  name: nameSchema,
  createdAt: instantSchema,
});
const keys = { topic: 'keys', access: supervisorOnly } as const;

export const keyEndpoints = {
  list: endpoint({
    ...keys,
    method: 'GET',
    path: '/keys',
    summary: 'List feed and detector keys',
    response: z.array(feedKeySchema),
  }),
  issue: endpoint({
    ...keys,
    method: 'POST',
    path: '/keys',
    summary: 'Issue a feed or detector key; the secret is shown once',
    body: feedKeySchema.pick({ kind: true, name: true }),
    response: feedKeySchema.extend({ secret: z.string() }),
  }),
  revoke: endpoint({ ...keys, method: 'DELETE', path: '/keys/:id', summary: 'Revoke a key', params: idParams }),
};

const auditEntrySchema = z.object({
  id: z.uuid(),
  sequence: z.number(),
  /** Null when the system acted by itself. */
  userId: z.uuid().nullable(),
  userName: z.string().nullable(),
  action: z.string(),
  refId: z.uuid(),
  summary: phraseSchema,
  at: instantSchema,
});

export const auditEndpoints = {
  list: endpoint({
    topic: 'audit',
    access: supervisorOnly,
    method: 'GET',
    path: '/audit',
    summary: 'Read the audit trail, newest first',
    query: pageQuery.extend({ refId: z.uuid().optional() }),
    response: pageOf(auditEntrySchema),
  }),
};
