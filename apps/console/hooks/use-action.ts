// Changing something on the server. An action is never queued offline, and a double tap sends it once.
import { useQueryClient } from '@tanstack/react-query';
import { RefusedCall } from '@traffic/contract/client';
import type { CallInput, CallOutput, Endpoint } from '@traffic/contract/endpoint';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { call, failureMessage } from '@/services/api/call';
import { feedback } from '@/services/feedback';
import { useOffline } from '@/stores/connection';
import { leaveAfterSuccess } from '@/stores/leaving';
import { useMayCall } from './use-account';

/** Pass as `action` to a Button, which then shows progress and is disabled offline. */
export interface ActionState {
  pending: boolean;
  disabled: boolean;
}

interface ActionOptions<Output, Values extends FieldValues> {
  /** The toast to show when it worked. */
  success?: string;
  onDone?(output: Output): void;
  /** A refusal that names one of this form's fields is shown beside that field too. */
  form?: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;
  /** No toast and no haptics, for calls that the user did not ask for. */
  silent?: boolean;
}

export interface Action<Declared extends Endpoint> extends ActionState {
  /** Resolves to whether it worked, and never rejects. */
  run(input?: CallInput<Declared>): Promise<boolean>;
  /** False for a role that may not do this: hide the control. */
  allowed: boolean;
}

export function useAction<Declared extends Endpoint, Values extends FieldValues = FieldValues>(
  declared: Declared,
  { success, onDone, form, silent }: ActionOptions<CallOutput<Declared>, Values> = {},
): Action<Declared> {
  const cache = useQueryClient();
  const allowed = useMayCall(declared);
  const offline = useOffline();
  const [pending, setPending] = useState(false);
  const running = useRef(false);
  // A call that got no answer may have been carried out. Repeating it under the same key cannot do it twice.
  const unanswered = useRef<{ input: string; key: string }>(undefined);

  function report(error: unknown) {
    const field = error instanceof RefusedCall ? error.problem.field : undefined;
    if (field && form && get(form.getValues(), field) !== undefined) {
      form.setError(field as Path<Values>, { message: failureMessage(error) }, { shouldFocus: true });
    } else if (!silent) {
      feedback.error(failureMessage(error));
    }
  }

  async function run(input?: CallInput<Declared>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setPending(true);
    const described = declared.upload ? randomUUID() : JSON.stringify(input ?? null);
    const key = unanswered.current?.input === described ? unanswered.current.key : randomUUID();
    const outcome = await call(declared, input, { idempotencyKey: key }).then(
      (output) => ({ output }),
      (error: unknown) => ({ error }),
    );
    const answered = 'output' in outcome || outcome.error instanceof RefusedCall;
    unanswered.current = answered ? undefined : { input: described, key };
    // Also after a refusal: a conflict means that what is on screen is out of date.
    if (answered && declared.method !== 'GET') void cache.invalidateQueries({ queryKey: [declared.topic] });
    running.current = false;
    setPending(false);

    if ('error' in outcome) {
      report(outcome.error);
      return false;
    }
    if (!silent) feedback.success(success);
    leaveAfterSuccess(() => onDone?.(outcome.output));
    return true;
  }

  return { run, pending, allowed, disabled: offline || pending || !allowed };
}
