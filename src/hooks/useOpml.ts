import { MAX_FEED_BYTES } from '@riffle/feeds/limits';
import { parseOpml, serializeOpml } from '@riffle/feeds/opml';
import { importOpml } from '@/db/opmlImport';
import type { Account } from '@/domain/accounts';
import { buildOpmlDocument } from '@/domain/opmlDocument';
import type { Tree } from '@/domain/tree';
import { i18n } from '@/locales';
import { showErrorToast } from '@/services/errorToast';
import { exportFile } from '@/services/files/exportFile';
import { pickFile } from '@/services/files/pickFile';
import { setImportState } from '@/stores/importStore';
import { refreshLibrary } from './libraryRefresh';
import { useRuntime, type Runtime } from './useRuntime';

async function importPickedFile({ db, engine, getTime }: Runtime, accountId: number): Promise<void> {
  const bytes = await pickFile(MAX_FEED_BYTES);
  if (!bytes) return;
  // A failed import keeps its earlier chunks, so the queries refresh in either case.
  const result = await importOpml(db, parseOpml(bytes), {
    accountId,
    now: getTime(),
    onProgress: (progress) => setImportState({ status: 'running', progress }),
  }).finally(() => refreshLibrary(['tree', 'articles', 'queue']));
  setImportState({ status: 'stored', result });
  void engine.syncAccount(accountId, 'edit');
}

/** Returns a function that asks for a file and imports it. `useImportStore` holds the progress and result. */
export function useImportOpml(): (accountId: number) => void {
  const runtime = useRuntime();
  return (accountId) => {
    importPickedFile(runtime, accountId).catch((error: unknown) =>
      setImportState({ status: 'failed', error }),
    );
  };
}

export function exportOpml(tree: Tree, accounts: readonly Account[]): void {
  const document = buildOpmlDocument(
    tree,
    accounts.map((account) => account.id),
  );
  const [first, second] = accounts;
  exportFile({
    name: `riffle-${first && !second ? first.service : 'feeds'}.opml`,
    text: serializeOpml(document, i18n.t('opml:export.documentTitle')),
    mimeType: 'text/x-opml',
  }).catch(showErrorToast);
}
