// Carries out the centre's orders on one controller: the newest wins, and each ends when it expires.
import { storableText } from '@traffic/contract/common';
import { offers } from '@traffic/contract/devices';
import type { FieldAck, FieldCommand, RefusalReason, SignalRequest } from '@traffic/contract/field';
import type { RsmpMapping } from '@traffic/contract/rsmp-mapping';
import { NotAcknowledged, type TenantContext } from '../../../../platform';
import type { ControlOrder, PlanOrder } from '../../domain/device-types';
import { capabilitiesOf, misfitOf } from './mapping-rules';
import type { SitePicture } from './site-picture';
import { NoEffect, NotYet, type siteSteering } from './site-steering';

interface Errand {
  /** Null when nobody asked: an order has expired, or leftovers are being cleared. */
  commandId: string | null;
  request: SignalRequest | null;
  expiresAtMs: number;
}

const LET_GO: Errand = { commandId: null, request: null, expiresAtMs: Infinity };

export class SiteOrders {
  plan: PlanOrder | undefined;
  inForce = LET_GO;
  private next: Errand | undefined;
  private working = false;
  private whenDone: (() => void) | undefined;
  /** The hold that is standing, which the cabinet will end at its own limit whatever the input says. */
  private hold: { phase: number; endsAtMs: number } | undefined;

  constructor(
    private readonly context: Pick<TenantContext, 'clock' | 'inBackground' | 'log'>,
    private readonly mapping: RsmpMapping,
    private readonly picture: SitePicture,
    private readonly steering: ReturnType<typeof siteSteering>,
    private readonly answer: (ack: FieldAck) => void,
  ) {}

  take({ id: commandId, order, expiresAt }: FieldCommand): void {
    if (order.type === 'plan') {
      const misfit = misfitOf(this.mapping, order.plan);
      if (misfit) return this.refuse(commandId, 'unsupported', misfit);
      this.plan = order;
      return this.answer({ commandId, accepted: true });
    }
    if (order.type !== 'control') return this.refuse(commandId, 'unsupported');
    const objection = this.objectionTo(order);
    if (objection) return this.refuse(commandId, ...objection);
    const expiresAtMs = order.request ? Date.parse(expiresAt) : Infinity;
    this.begin({ commandId, request: order.request, expiresAtMs });
  }

  /** RSMP commands never expire, so this side withdraws them. */
  letGoIfLapsed(): void {
    const { request, expiresAtMs } = this.inForce;
    if (this.working || !request) return;
    if (expiresAtMs <= this.context.clock.now() || this.holdHasRunOut(request)) this.letGo();
    else if (!this.steering.stillFollows(request)) this.inForce = { ...this.inForce, commandId: null };
  }

  letGo(whenDone?: () => void): void {
    this.whenDone = whenDone;
    this.begin(LET_GO);
  }

  private holdHasRunOut(request: SignalRequest): boolean {
    return (
      request.kind === 'hold' && request.phase === this.hold?.phase && this.hold.endsAtMs <= this.context.clock.now()
    );
  }

  private objectionTo({ request, planVersion }: ControlOrder): [RefusalReason, string?] | undefined {
    if (request?.kind !== 'hold') this.hold = undefined;
    if (!request) return undefined;
    const { timing, holdPhases, priorityApproaches } = capabilitiesOf(this.mapping);
    const offered =
      (request.kind === 'timing' && timing) ||
      (request.kind === 'hold' && offers(holdPhases, request.phase)) ||
      (request.kind === 'priority' && offers(priorityApproaches, request.approach));
    if (planVersion !== this.plan?.planVersion) return ['unknown_plan'];
    if (this.picture.localControl) return ['local_control'];
    if (this.picture.faults.some(({ major }) => major)) return ['fault'];
    if (this.holdHasRunOut(request)) return ['unsupported', 'The cabinet’s own time limit has ended this hold'];
    return offered ? undefined : ['unsupported'];
  }

  private refuse(commandId: string, reason: RefusalReason, detail?: string): void {
    this.answer({ commandId, accepted: false, reason, detail: detail && storableText(detail, 200) });
  }

  private begin(errand: Errand): void {
    this.next = errand;
    if (this.working) return;
    this.working = true;
    this.context.inBackground(async () => {
      try {
        for (let current: Errand | undefined = errand; current; current = this.next) {
          this.next = undefined;
          await this.carryOut(current).catch((error: unknown) => this.explainFailure(current, error));
        }
      } finally {
        this.working = false;
        this.whenDone?.();
      }
    });
  }

  private async carryOut(errand: Errand): Promise<void> {
    const { commandId, request } = errand;
    // Whatever part of it takes effect has to be withdrawn on expiry, even if the rest fails.
    if (request) this.inForce = { ...errand, commandId: this.inForce.commandId };
    for (const step of this.steering.stepsTo(request, this.plan?.plan)) {
      // An ambulance does not wait for a retiming to finish.
      if (this.next) return;
      await step();
    }
    this.inForce = errand;
    if (request?.kind === 'hold' && request.phase !== this.hold?.phase) {
      this.hold = { phase: request.phase, endsAtMs: this.context.clock.now() + 1000 * this.mapping.cabinetLimitSec! };
    }
    if (commandId) this.answer({ commandId, accepted: true });
  }

  /** With no answer, the centre asks again. */
  private explainFailure({ commandId }: Errand, error: unknown): void {
    const refused = error instanceof NotAcknowledged || error instanceof NoEffect;
    if (refused && commandId) this.refuse(commandId, 'unsupported', error.message);
    else if (!(error instanceof NotYet)) this.context.log.debug({ err: error }, 'An RSMP order was not completed');
  }
}
