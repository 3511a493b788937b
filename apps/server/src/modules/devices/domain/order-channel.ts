// Keeps one device doing what the centre wants: sends, repeats and renews its order, and follows the answers.
import { isDeepStrictEqual } from 'node:util';
import type { FieldAck, FieldStatus, Order } from '@traffic/contract/field';
import type { Answer, PlanOrder } from './device-types';

const REPEAT_UNANSWERED_MS = 5_000;
const REPEAT_REFUSED_MS = 15_000;
const REMEMBERED_COMMANDS = 32;

/** How long an order lasts without renewal, which is how long a device outlives a dead centre. */
const LEASE_SEC = { phase: 10, priority: 30, hold: 60, timing: 120, other: 300 };

/** One decision of the centre. Its repeats and renewals are separate commands. */
export interface Intent {
  sequence: number;
  order: Order;
  /** It is never renewed past this. */
  untilMs: number;
  /** Worth a record. Each new phase or timing within one mode is not, unless it is refused. */
  notable: boolean;
  first?: { commandId: string; sentAtMs: number };
  latest?: { commandId: string; sentAtMs: number; expiresAtMs: number };
  answer?: Answer;
}

export interface ChannelOutlet {
  /** Returns the command's id. */
  send(order: Order, expiresAtMs: number): string;
  /** An intent was first sent, or its answer changed. */
  record(intent: Intent): void;
}

/** Whether it asks for nothing: a blank sign, or a controller on its own plan. */
const isIdle = (order: Order): boolean =>
  (order.type === 'control' && !order.request) ||
  (order.type === 'limit' && order.limitKmh === null) ||
  (order.type === 'message' && order.text === null);

const requestKindOf = (order: Order) => (order.type === 'control' ? order.request?.kind : undefined);
const leaseMsOf = (order: Order) => 1000 * LEASE_SEC[requestKindOf(order) ?? 'other'];

export class OrderChannel {
  /** The order that the device last accepted; null when it has since reported something else. */
  confirmed: Order | null = null;
  private intent: Intent | undefined;
  private plan: Intent | undefined;
  private storedPlanVersion: string | null = null;
  private open = false;
  private lastSequence = 0;
  private lastAnswer: { sequence: number; answer: Answer } | undefined;
  private readonly awaitingAnswer = new Map<string, { intent: Intent; sentAtMs: number }>();

  constructor(private readonly outlet: ChannelOutlet) {}

  get wanted(): Order | undefined {
    return this.intent?.order;
  }

  /** The answer to what is wanted now; undefined while there is none. */
  get answer(): Answer | undefined {
    return this.planIsDue() ? this.plan?.answer : this.intent?.answer;
  }

  /** A mark for `answerSince`, to take before asking for something. */
  mark(): number {
    return this.lastSequence + 1;
  }

  answerSince(mark: number): Answer | null {
    if (this.planIsDue() && this.plan?.answer?.accepted === false) return this.plan.answer;
    return this.lastAnswer && this.lastAnswer.sequence >= mark ? this.lastAnswer.answer : null;
  }

  /** `afresh` asks for a new answer even when the order is the one in force. */
  want(order: Order, nowMs: number, { untilMs = Infinity, afresh = false } = {}): void {
    const before = this.intent;
    if (before && !afresh && isDeepStrictEqual(before.order, order) && untilMs >= before.untilMs) {
      before.untilMs = untilMs;
    } else {
      const kind = requestKindOf(order);
      const routine = (kind === 'phase' || kind === 'timing') && before && requestKindOf(before.order) === kind;
      this.intent = { sequence: ++this.lastSequence, order, untilMs, notable: afresh || !routine };
    }
    this.sendWhatIsDue(nowMs);
  }

  /** Goes out ahead of the next request, unless the controller has that version already. */
  wantPlan(order: PlanOrder | null): void {
    if (isDeepStrictEqual(this.plan?.order ?? null, order)) return;
    this.plan = order ? { sequence: 0, order, untilMs: Infinity, notable: true } : undefined;
  }

  sendWhatIsDue(nowMs: number): void {
    if (!this.open) return;
    const waitsForPlan = this.planIsDue();
    if (waitsForPlan) this.sendIfDue(this.plan!, nowMs);
    if (this.intent && (!waitsForPlan || isIdle(this.intent.order))) this.sendIfDue(this.intent, nowMs);
  }

  /** Nothing is queued for a device that is away. When it returns, it is told what is wanted then. */
  close(): void {
    this.open = false;
    this.forget(this.intent);
    this.forget(this.plan);
  }

  takeStatus({ commandId, planVersion }: FieldStatus, nowMs: number): void {
    this.open = true;
    this.storedPlanVersion = planVersion;
    if (this.planIsDue() && this.plan?.answer?.accepted) this.plan.answer = undefined;

    const { intent } = this;
    if (intent?.answer?.accepted && intent.latest && !this.awaitingAnswer.has(intent.latest.commandId)) {
      const agrees = commandId === intent.latest.commandId || (commandId === null && isIdle(intent.order));
      if (!agrees) [intent.answer, this.confirmed] = [undefined, null];
    }
    this.sendWhatIsDue(nowMs);
  }

  /** Returns how long the answer took. A repeated ack, or one for a command that was never sent, changes nothing. */
  takeAck({ commandId, ...answer }: FieldAck, nowMs: number): number | undefined {
    const sent = this.awaitingAnswer.get(commandId);
    if (!sent) return undefined;
    const { intent, sentAtMs } = sent;
    this.awaitingAnswer.delete(commandId);

    if (!answer.accepted && answer.reason === 'unknown_plan' && this.plan) {
      this.storedPlanVersion = null;
      [intent.latest, this.plan.answer] = [undefined, undefined];
    } else {
      const changed = intent.answer?.accepted !== answer.accepted;
      intent.answer = answer;
      if (changed) this.outlet.record(intent);
      this.settle(intent, answer);
    }
    this.sendWhatIsDue(nowMs);
    return nowMs - sentAtMs;
  }

  /** Whatever made it refuse has passed, so there is no need to wait before asking again. */
  retryRefused(): void {
    for (const intent of [this.intent, this.plan]) if (intent?.answer?.accepted === false) this.forget(intent);
  }

  private settle({ order, sequence }: Intent, answer: Answer): void {
    if (order.type === 'plan') {
      if (answer.accepted) this.storedPlanVersion = order.planVersion;
    } else if (sequence >= (this.lastAnswer?.sequence ?? 0)) {
      this.lastAnswer = { sequence, answer };
      if (answer.accepted) this.confirmed = order;
    }
  }

  private forget(intent: Intent | undefined): void {
    if (intent) [intent.latest, intent.answer] = [undefined, undefined];
  }

  private planIsDue(): boolean {
    return this.plan?.order.type === 'plan' && this.plan.order.planVersion !== this.storedPlanVersion;
  }

  private isDue({ order, untilMs, latest, answer }: Intent, nowMs: number): boolean {
    if (nowMs >= untilMs) return false;
    if (!latest) return true;
    const ageMs = nowMs - latest.sentAtMs;
    if (answer?.accepted === false) return ageMs >= REPEAT_REFUSED_MS;
    if (!answer || this.awaitingAnswer.has(latest.commandId)) return ageMs >= REPEAT_UNANSWERED_MS;
    const isHalfSpent = latest.expiresAtMs - nowMs <= ageMs;
    return isHalfSpent && latest.expiresAtMs < untilMs && !isIdle(order);
  }

  private sendIfDue(intent: Intent, nowMs: number): void {
    if (!this.isDue(intent, nowMs)) return;
    const expiresAtMs = Math.min(nowMs + leaseMsOf(intent.order), intent.untilMs);
    const commandId = this.outlet.send(intent.order, expiresAtMs);
    intent.latest = { commandId, sentAtMs: nowMs, expiresAtMs };
    this.awaitingAnswer.set(commandId, { intent, sentAtMs: nowMs });
    if (this.awaitingAnswer.size > REMEMBERED_COMMANDS) {
      this.awaitingAnswer.delete(this.awaitingAnswer.keys().next().value!);
    }
    if (intent.first) return;
    intent.first = { commandId, sentAtMs: nowMs };
    this.outlet.record(intent);
  }
}
