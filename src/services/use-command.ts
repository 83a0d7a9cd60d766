import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { showToast } from '@/stores/overlays';

import { describeError } from './problem';
import { queryClient } from './query-cache';

/** Spread this into a generated POST call. */
export interface CommandOptions {
  headers: { 'Idempotency-Key': string };
}

export type Send<Input, Result> = (input: Input, options: CommandOptions) => Promise<{ data: Result }>;

interface Callbacks<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the default, which shows the error in a toast. */
  onError?: (error: unknown, input: Input) => void;
}

export interface Command<Input> {
  /** Does nothing while the previous call is pending. */
  run: (input: Input) => void;
  isPending: boolean;
}

export const showErrorToast = (error: unknown): void => showToast({ message: describeError(error), isError: true });

/**
 * Runs a write, then refetches what is on screen. The idempotency key lasts until a call succeeds,
 * so repeating a call whose response was lost has no second effect.
 */
export function useCommand<Input = void, Result = unknown>(
  send: Send<Input, Result>,
  { onSuccess, onError = showErrorToast }: Callbacks<Input, Result> = {},
): Command<Input> {
  const [idempotencyKey, setIdempotencyKey] = useState(randomUUID);
  const isRunning = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: async (input: Input) => (await send(input, { headers: { 'Idempotency-Key': idempotencyKey } })).data,
    onSuccess: (result, input) => {
      setIdempotencyKey(randomUUID());
      onSuccess?.(result, input);
      return queryClient.invalidateQueries();
    },
    onError: (error, input) => onError(error, input),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  const run = (input: Input) => {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input);
  };
  return { run, isPending };
}
