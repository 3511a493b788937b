// Events a second over the last few minutes.
import { tuning } from './tuning';

/** Until this much time has passed, a rate leans toward zero rather than trusting its first few events. */
const SETTLING_SEC = 30;

export class RecentRate {
  private events = 0;
  private seconds = SETTLING_SEC;

  get perSec(): number {
    return this.events / this.seconds;
  }

  add(events = 1): void {
    this.events += events;
  }

  tick(): void {
    const kept = 1 - 1 / tuning.flowMemorySec;
    this.events *= kept;
    this.seconds = this.seconds * kept + 1;
  }
}
