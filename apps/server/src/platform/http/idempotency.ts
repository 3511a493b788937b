// A double tap or a retry with the same Idempotency-Key gets the first answer and does nothing twice. Across a
// restart, the record's version refuses the repeat instead.
import { Refusal } from '@traffic/core/text';
import { LRUCache } from 'lru-cache';
import { messages } from '../messages';
import { hashSecret } from '../secrets';

export function rememberAnswers() {
  const answers = new LRUCache<string, { fingerprint: string; answer: Promise<unknown> }>({
    max: 5_000,
    ttl: 10 * 60_000,
  });

  return (key: string, request: unknown, work: () => Promise<unknown>): Promise<unknown> => {
    const slot = hashSecret(key);
    const fingerprint = hashSecret(JSON.stringify(request));
    const earlier = answers.get(slot);
    if (earlier && earlier.fingerprint !== fingerprint) throw new Refusal('conflict', messages.keyReused);
    if (earlier) return earlier.answer;
    const answer = work();
    answers.set(slot, { fingerprint, answer });
    // A refusal changed nothing, so the same key may try again.
    answer.catch(() => answers.delete(slot));
    return answer;
  };
}
