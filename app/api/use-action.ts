import { hashKey, useMutation } from '@tanstack/react-query';
import { RefusalError, type Refusal } from '@vanity/core/rules/refusal';
import type { Timestamp } from '@vanity/core/rules/time';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { getServerNow } from '../state/server-time.ts';
import { reportAppError } from '../state/session.ts';
import { isTransientFailure, toRefusal } from './client.ts';
import { queryClient } from './query-client.ts';

/** Stays the same when the user repeats a write whose outcome is unknown. */
export interface Attempt {
  idempotencyKey: string;
  startedAt: Timestamp;
}

export interface ActionState {
  isPending: boolean;
  refusal: Refusal | null;
  retry: () => void;
  reset: () => void;
}

export interface Action<Input> extends ActionState {
  run: (input: Input) => void;
}

/** A write. Afterwards every query is stale, so each screen shows the change. */
export function useAction<Result, Input = void>(
  send: (attempt: Attempt, input: Input) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): Action<Input> {
  const unresolved = useRef<{ inputHash: string; attempt: Attempt } | null>(null);
  const mutation = useMutation({
    mutationFn: (input: Input) => {
      const inputHash = hashKey([input]);
      if (unresolved.current?.inputHash !== inputHash) {
        unresolved.current = {
          inputHash,
          attempt: { idempotencyKey: randomUUID(), startedAt: getServerNow() },
        };
      }
      return send(unresolved.current.attempt, input);
    },
    onSuccess: (result) => onSuccess?.(result),
    onSettled: (_result, error) => {
      if (error && !(error instanceof RefusalError)) void reportAppError(error);
      if (isTransientFailure(error)) return;
      unresolved.current = null;
      void queryClient.invalidateQueries();
    },
  });
  return {
    run: (input) => mutation.mutate(input),
    retry: () => {
      if (!mutation.isIdle) mutation.mutate(mutation.variables);
    },
    reset: () => {
      if (mutation.isError) mutation.reset();
    },
    isPending: mutation.isPending,
    refusal: toRefusal(mutation.error),
  };
}
