// Time, behind an interface so that tests can move it.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

export type Cancel = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  after(delayMs: number, task: () => unknown): Cancel;
}

export const isoOf = (timeMs: number): string => new Date(timeMs).toISOString();

// Node fires a longer timer at once.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, Math.min(Math.max(delayMs, 0), LONGEST_TIMER_MS));
    return () => clearTimeout(timer);
  },
};

export interface SettableClock extends Clock {
  /** Moves time on, running each timer that falls due at its own moment. */
  advance(durationMs: number): Promise<void>;
}

// A task may be waiting for a later timer, so `advance` cannot wait for it for ever.
const TASK_PATIENCE_MS = 10_000;

/** Stands still between calls of `advance`, unless it is `flowing`, when real time passes too. */
export function settableClock({ startMs = Date.now(), flowing = false } = {}): SettableClock {
  const realMs = () => (flowing ? Date.now() : 0);
  let offsetMs = startMs - realMs();
  const now = () => realMs() + offsetMs;
  const timers = new Set<{ dueMs: number; task: () => unknown }>();

  const takeNextDue = (untilMs: number) => {
    const [next] = [...timers].filter(({ dueMs }) => dueMs <= untilMs).sort((a, b) => a.dueMs - b.dueMs);
    if (next) timers.delete(next);
    return next;
  };
  if (flowing) {
    setInterval(() => {
      for (let timer = takeNextDue(now()); timer; timer = takeNextDue(now())) timer.task();
    }, 20).unref();
  }

  return {
    now,
    after(delayMs, task) {
      const timer = { dueMs: now() + delayMs, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advance(durationMs) {
      const untilMs = now() + durationMs;
      for (let timer = takeNextDue(untilMs); timer; timer = takeNextDue(untilMs)) {
        offsetMs += Math.max(0, timer.dueMs - now());
        await Promise.race([timer.task(), sleep(TASK_PATIENCE_MS, undefined, { ref: false })]);
        await nextTurn();
      }
      offsetMs += Math.max(0, untilMs - now());
    },
  };
}
