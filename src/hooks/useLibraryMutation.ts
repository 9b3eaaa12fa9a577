import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import type { Topic } from '@/sync/environment';
import { showErrorToast } from '@/services/errorToast';
import { refreshLibrary } from './libraryRefresh';
import { useRuntime, type Runtime } from './useRuntime';

interface LibraryMutationOptions<Result, Input> extends Pick<
  UseMutationOptions<Result, Error, Input>,
  'onSuccess' | 'onError'
> {
  /** What the write changes. With `queue`, a send follows. */
  topics: readonly Topic[];
  write: (runtime: Runtime, input: Input) => Promise<Result>;
}

/** Writes to SQLite and refreshes the screens. A failure shows a toast, unless `onError` is given. */
export function useLibraryMutation<Result, Input = void>({
  topics,
  write,
  onSuccess,
  onError = showErrorToast,
}: LibraryMutationOptions<Result, Input>): UseMutationResult<Result, Error, Input> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(input) {
      const result = await write(runtime, input);
      void refreshLibrary(topics).then(() =>
        topics.includes('queue') ? runtime.engine.syncAllAccounts('edit') : undefined,
      );
      return result;
    },
    onSuccess,
    onError,
  });
}
