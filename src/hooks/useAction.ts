import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { t } from 'i18next';
import { useRef } from 'react';

import { showSnackbar } from '@/stores/snackbar';

import { DOUBLE_TAP_INTERVAL_MS } from './useDoubleTapGuard';

export type Action<Input = void, Result = void> = (input: Input, onSuccess?: (result: Result) => void) => void;

export function showFailure(text: string, retry: () => void): void {
  showSnackbar({ text, isError: true, action: { label: t('common.retry'), onPress: retry } });
}

type ActionOptions<Input, Result> = {
  run: (input: Input) => Promise<Result>;
  /** Defaults to the message for a failed write. */
  failureText?: string;
  /** Ignores a call while the previous one runs or within a double tap of it, so that one record is created. */
  ignoresRepeats?: boolean;
};

/** An asynchronous user action. A failure is reported in the snackbar, with Retry. */
export function useAction<Input = void, Result = void>({
  run,
  failureText,
  ignoresRepeats,
}: ActionOptions<Input, Result>): Action<Input, Result> {
  const lastCall = useRef({ isRunning: false, startedAtMs: -Infinity });
  const { mutateAsync } = useMutation({ mutationFn: (input: Input) => run(input) });

  function startAction(input: Input, onSuccess?: (result: Result) => void): void {
    const { isRunning, startedAtMs } = lastCall.current;
    if (ignoresRepeats && (isRunning || performance.now() - startedAtMs < DOUBLE_TAP_INTERVAL_MS)) return;

    lastCall.current = { isRunning: true, startedAtMs: performance.now() };
    mutateAsync(input).then(
      (result) => {
        lastCall.current.isRunning = false;
        onSuccess?.(result);
      },
      () => {
        lastCall.current = { isRunning: false, startedAtMs: -Infinity };
        showFailure(failureText ?? t('errors.writeFailed'), () => startAction(input, onSuccess));
      },
    );
  }

  return startAction;
}

type OptimisticOptions<Input, Data> = {
  queryKey: QueryKey;
  updateCache: (data: Data, input: Input) => Data;
  write: (input: Input) => Promise<void>;
};

/** Shows a change before its write finishes, and rolls it back if the write fails. */
export function useOptimisticAction<Input, Data>({
  queryKey,
  updateCache,
  write,
}: OptimisticOptions<Input, Data>): Action<Input> {
  const queryClient = useQueryClient();

  return useAction({
    async run(input: Input) {
      // A read that started before this write would overwrite the optimistic data, so it is repeated afterwards.
      const wasFetching = queryClient.isFetching({ queryKey }) > 0;
      if (wasFetching) await queryClient.cancelQueries({ queryKey });

      const previousData = queryClient.getQueryData<Data>(queryKey);
      if (previousData) queryClient.setQueryData(queryKey, updateCache(previousData, input));

      await write(input).catch((error: unknown) => {
        queryClient.setQueryData(queryKey, previousData);
        queryClient.invalidateQueries({ queryKey });
        throw error;
      });
      if (wasFetching) await queryClient.invalidateQueries({ queryKey });
    },
  });
}
