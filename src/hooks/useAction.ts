import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useId, useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/stores/doubleTaps';
import { dismissFailure, showFailure } from '@/stores/snackbar';

export type Action<Input = void, Result = void> = (input: Input, onSuccess?: (result: Result) => void) => void;

type ActionOptions<Input, Result> = {
  run: (input: Input) => Promise<Result>;
  /** Defaults to the message for a failed write. */
  failureText?: string;
  /** Ignores a call while the previous one runs or within a double tap of it, so that one record is created. */
  ignoresRepeats?: boolean;
  mutationKey?: string[];
};

function runWithRetry(attempt: () => Promise<void>, failure: { text: string; sourceId: string }): void {
  attempt().catch(() => showFailure(failure, () => runWithRetry(attempt, failure)));
}

/** An asynchronous user action. A failure is reported in the snackbar, with Retry. */
export function useAction<Input = void, Result = void>({
  run,
  failureText,
  ignoresRepeats,
  mutationKey,
}: ActionOptions<Input, Result>): Action<Input, Result> {
  const sourceId = useId();
  useEffect(() => () => dismissFailure(sourceId), [sourceId]);
  const repeatWindowEndMs = useRef(-Infinity);
  const { mutateAsync } = useMutation({
    mutationKey,
    mutationFn: (input: Input) => run(input),
    onError() {
      repeatWindowEndMs.current = -Infinity;
    },
  });

  async function attemptAction(input: Input, onSuccess?: (result: Result) => void): Promise<void> {
    const startMs = performance.now();
    if (ignoresRepeats && startMs < repeatWindowEndMs.current) return;

    // The Retry of an earlier failure would run the action a second time.
    dismissFailure(sourceId);
    repeatWindowEndMs.current = Infinity;
    const result = await mutateAsync(input);
    repeatWindowEndMs.current = startMs + DOUBLE_TAP_INTERVAL_MS;
    onSuccess?.(result);
  }

  return (input, onSuccess) =>
    runWithRetry(() => attemptAction(input, onSuccess), { text: failureText ?? t('errors.writeFailed'), sourceId });
}
