// The signed-in user and what they may do.
import { mayCall, type Endpoint } from '@traffic/contract/endpoint';
import { createContext, use } from 'react';
import type { Account } from '@/stores/session';

// A context rather than the session store, so that screens keep their account while they unmount at sign-out.
export const AccountContext = createContext<Account | undefined>(undefined);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen needs a signed-in account');
  return account;
}

/** Whether the user's role may call the endpoint. Hide what it may not. */
export function useMayCall(declared: Endpoint): boolean {
  const account = use(AccountContext);
  return account ? mayCall(account.user.role, declared) : declared.access === 'public';
}
