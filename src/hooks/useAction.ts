import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/errorText';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

interface ActionOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Returning `undefined` selects the default message for `error`. */
  getErrorMessage?: (error: Error) => string | undefined;
  /** For an action where every tap counts. By default, a run during a pending one is ignored. */
  allowsConcurrentRuns?: boolean;
}

export interface Action<Input> {
  run: (input: Input) => void;
  isPending: boolean;
}

/** Wraps a task that the user starts. A failure is logged and shown in a toast. */
export function useAction<Input = void, Result = unknown>(
  task: (input: Input) => Promise<Result>,
  { onSuccess, getErrorMessage, allowsConcurrentRuns = false }: ActionOptions<Input, Result> = {},
): Action<Input> {
  const { t } = useTranslation();
  const { logger } = useRuntime().services;
  const showToast = useToast();
  // `isPending` changes only on the next render, which a double tap can precede.
  const isRunningRef = useRef(false);

  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => task(input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: (error) => {
      logger.logError('A user action failed', error);
      showToast(getErrorMessage?.(error) ?? describeError(error, t), 'error');
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  const run = useCallback(
    (input: Input) => {
      if (isRunningRef.current && !allowsConcurrentRuns) return;
      isRunningRef.current = true;
      mutate(input);
    },
    [mutate, allowsConcurrentRuns],
  );

  return { run, isPending };
}
