// Renders one screen for a signed-in user, against scripted answers in place of the network.
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { API_PREFIX, type Endpoint, type Role } from '@traffic/contract/endpoint';
import type { ReactElement } from 'react';
import { AccountContext } from '@/hooks/use-account';
import { createReadCache } from '@/services/api/read-cache';
import { useConnection } from '@/stores/connection';
import { navigator } from '@/stores/open-screens';
import { useSession } from '@/stores/session';

export const TENANT_ID = '7b0e6c1e-52c4-4d0b-9a55-3f1d00000000';

export const accountOf = (role: Role) => ({
  user: {
    id: '0c5e3f0a-8d0e-4b8e-b1f6-6f3f5b1c9a01',
    tenantId: TENANT_ID,
    email: `${role}@example.org`,
    role,
    displayName: `Test ${role}`,
    active: true,
    invited: false,
  },
  tenant: {
    id: TENANT_ID,
    name: 'Kadıköy',
    timezone: 'Europe/Istanbul',
    simulated: false,
    createdAt: '2026-01-01T00:00:00Z',
  },
});

class Refused {
  constructor(
    readonly status: number,
    readonly problem: object,
  ) {}
}

/** An answer that says no. */
export const refusal = (status: number, message: string, field?: string) =>
  new Refused(status, { code: 'refused', message, field });

/** An endpoint and its reply, or a function from `{ body, query, path }` to its reply. */
export type Answer = [Endpoint, unknown];

/** Returns `sent(endpoint)`: the requests that it has received. An endpoint without an answer gets a 404. */
export function serve(answers: Answer[]) {
  const requests = [];
  const matches = (declared: Endpoint, { method, path }) =>
    declared.method === method && new RegExp(`^${API_PREFIX}${declared.path.replace(/:\w+/g, '[^/]+')}$`).test(path);

  globalThis.fetch = async (address: string, { method, body, headers }) => {
    const url = new URL(address);
    const request = {
      method,
      headers,
      origin: url.origin,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: headers['content-type'] === 'application/json' && body ? JSON.parse(body) : body,
    };
    requests.push(request);
    const matching = answers.filter(([declared]) => matches(declared, request));
    const answer = matching.find(([{ path }]) => !path.includes(':')) ?? matching[0];
    const scripted = answer ? answer[1] : refusal(404, `No answer for ${method} ${url.pathname}`);
    const reply = typeof scripted === 'function' ? await scripted(request) : scripted;
    if (reply instanceof Refused) return { ok: false, status: reply.status, json: async () => reply.problem };
    return { ok: true, status: 200, json: async () => reply, arrayBuffer: async () => reply.slice().buffer };
  };
  return (declared: Endpoint) => requests.filter((request) => matches(declared, request));
}

interface Setting {
  role?: Role;
  answers?: Answer[];
  offline?: boolean;
}

/** `opened()` lists the screens that it has navigated to, as `[name, params]`. */
export function renderScreen(screen: ReactElement, { role = 'operator', answers = [], offline = false }: Setting = {}) {
  const account = accountOf(role);
  const sent = serve(answers);
  useSession.setState({ restored: true, serverUrl: 'http://server.test', token: 'token', account });
  useConnection.setState({ networkUp: !offline, serverAnswers: true, streamOpen: false });
  const dispatch = jest.spyOn(navigator, 'dispatch').mockImplementation(() => {});
  // A lone screen has no navigator to ask, and so nowhere to go back to.
  jest.spyOn(navigator, 'canGoBack').mockImplementation(() => navigator.current?.canGoBack() ?? false);
  const opened = () =>
    dispatch.mock.calls.map(([{ payload }]) =>
      payload.params?.screen ? [payload.params.screen, payload.params.params] : [payload.name, payload.params],
    );

  render(
    <AccountContext value={account}>
      <QueryClientProvider client={createReadCache()}>{screen}</QueryClientProvider>
    </AccountContext>,
  );
  return { sent, opened };
}
