import { decodeText } from '@riffle/feeds/text';
import { normalizeInputUrl } from '@riffle/feeds/urls';
import { useMutation } from '@tanstack/react-query';
import { downloadFile } from '@/api/downloadFile';
import {
  MAX_ACTION_FILE_BYTES,
  MAX_ACTIONS_PER_FILE,
  parseActionFile,
  type ImportEntry,
} from '@/domain/actionSchema';
import { toFailure } from '@/domain/failures';
import { i18n } from '@/locales';
import { describeError } from '@/locales/describeError';
import { pickFile } from '@/services/files/pickFile';
import { actionSchema } from './translatedSchema';

type ImportSource = { kind: 'link'; typedUrl: string } | { kind: 'file' };

interface ActionImport {
  loadEntries(source: ImportSource): void;
  /** Where the latest load came from. */
  sourceKind: ImportSource['kind'] | undefined;
  isLoading: boolean;
  entries: ImportEntry[] | undefined;
  errorMessage: string | undefined;
}

async function loadActionFile(source: ImportSource): Promise<ReturnType<typeof parseActionFile> | null> {
  const bytes = await (source.kind === 'link'
    ? downloadFile(normalizeInputUrl(source.typedUrl), MAX_ACTION_FILE_BYTES)
    : pickFile(MAX_ACTION_FILE_BYTES));
  return bytes && parseActionFile(decodeText(bytes, 'application/json; charset=utf-8'), actionSchema);
}

/** In a browser, a site that does not allow cross-origin reads looks like a failed connection. */
function describeLoadError(error: Error): string {
  return toFailure(error).code === 'connection_failed'
    ? i18n.t('actions:import.error.unreachable')
    : describeError(error);
}

export function useActionImport(): ActionImport {
  const { mutate, variables, isPending, data, error } = useMutation({ mutationFn: loadActionFile });
  const formatError =
    typeof data === 'string'
      ? i18n.t(`actions:import.error.${data}`, { max: MAX_ACTIONS_PER_FILE })
      : undefined;
  return {
    loadEntries: mutate,
    sourceKind: variables?.kind,
    isLoading: isPending,
    entries: Array.isArray(data) ? data : undefined,
    errorMessage: error ? describeLoadError(error) : formatError,
  };
}
