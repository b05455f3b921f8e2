import { useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useAction, type Action } from './useAction';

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
