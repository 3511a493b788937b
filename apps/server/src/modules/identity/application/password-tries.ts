// Pauses whoever keeps guessing a password.
import { verify } from '@node-rs/argon2';
import { Refusal } from '@traffic/core/text';
import { LRUCache } from 'lru-cache';
import { messages } from '../messages';

const MOST_WRONG_TRIES = 10;
const WRONG_TRIES_FORGOTTEN_MS = 5 * 60_000;

export function limitedPasswordCheck() {
  const tries = new LRUCache<string, number>({ max: 50_000, ttl: WRONG_TRIES_FORGOTTEN_MS });

  return async (caller: string, storedHash: string, password: string): Promise<boolean> => {
    // Checked and counted in one step, or guesses sent all at once would each find the count still low.
    const triesSoFar = tries.get(caller) ?? 0;
    if (triesSoFar >= MOST_WRONG_TRIES) throw new Refusal('too_many', messages.tooManyTries);
    tries.set(caller, triesSoFar + 1);
    const isRight = await verify(storedHash, password);
    if (isRight) tries.delete(caller);
    return isRight;
  };
}
