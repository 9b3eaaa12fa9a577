import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AccountChips } from '@/components/accounts/AccountChips';
import { FolderPicker } from '@/components/management/FolderPicker';
import { Button } from '@/components/primitives/Button';
import { RouteSheet } from '@/components/primitives/RouteSheet';
import { RowGroup } from '@/components/primitives/RowGroup';
import { SwitchRow } from '@/components/primitives/Rows';
import { TextField } from '@/components/primitives/TextField';
import { useDiscardGuard } from '@/components/primitives/useDiscardGuard';
import { RowsSkeleton } from '@/components/skeletons/RowsSkeleton';
import type { Account } from '@/domain/accounts';
import { indexById } from '@/domain/collections';
import type { FolderChoice } from '@/domain/sourceTree';
import { EditError, getFolderPath } from '@/domain/tree';
import { useGate } from '@/hooks/useGate';
import { useSubscribe } from '@/hooks/useSubscribe';
import { useTree } from '@/hooks/useTree';
import { describeError } from '@/locales/describeError';
import { showErrorToast } from '@/services/errorToast';
import { goBack } from '@/services/navigation';
import { removePendingLinks } from '@/stores/pendingLinksStore';
import { showToast } from '@/stores/toastStore';
import { FeedPreview } from './FeedPreview';
import { useFeedSearch, type FeedCandidate } from './useFeedSearch';

const ROOT_FOLDER: FolderChoice = { kind: 'existing', folderId: null };

interface AddFeedSheetProps {
  accounts: readonly Account[];
  defaultAccountId: number;
  /** The URL of the inbound link; empty when "+" opened the sheet. */
  linkUrl: string;
}

function isFolderNameError(error: unknown): boolean {
  return error instanceof EditError && (error.code === 'name_length' || error.code === 'name_taken');
}

function useIsMustReadFolder(choice: FolderChoice): boolean {
  const foldersById = indexById(useTree()?.folders ?? []);
  const path = getFolderPath(foldersById, choice.kind === 'existing' ? choice.folderId : null);
  return path.some((folderId) => foldersById.get(folderId)?.isMustRead);
}

export function AddFeedSheet({ accounts, defaultAccountId, linkUrl }: AddFeedSheetProps): ReactNode {
  const { t } = useTranslation(['subscribe', 'common']);
  const { canEdit: canEditAddress } = useGate('addFeed');
  const [{ accountId, folder }, setTarget] = useState({ accountId: defaultAccountId, folder: ROOT_FOLDER });
  const [mustReadOverride, setMustReadOverride] = useState<boolean | null>(null);
  const isMustReadFolder = useIsMustReadFolder(folder);
  const search = useFeedSearch(linkUrl, accountId);
  const subscription = useSubscribe();
  const { selectedCandidate, connectionFailure } = search;
  const hasTypedText = search.address !== linkUrl || (folder.kind === 'new' && folder.name !== '');
  const { discardSheet, disableGuard } = useDiscardGuard(hasTypedText);

  useEffect(() => removePendingLinks([linkUrl]), [linkUrl]);

  function findFeeds(): void {
    Keyboard.dismiss();
    search.submitAddress();
  }

  function subscribeToFeed({ feed, title }: FeedCandidate): void {
    subscription.mutate(
      { feed, accountId, folder, mustReadOverride },
      {
        onSuccess() {
          disableGuard();
          goBack();
          showToast({ message: t(connectionFailure ? 'doneUnchecked' : 'done', { title }) });
        },
        onError(error) {
          if (!isFolderNameError(error)) showErrorToast(error);
        },
      },
    );
  }

  function getPrimaryAction(): { label: string; onPress(): void; testID: string } {
    if (!selectedCandidate) return { label: t('find'), onPress: findFeeds, testID: 'button-find-feed' };
    if (selectedCandidate.isSubscribed) {
      const closeSheet = (): void => {
        disableGuard();
        goBack();
      };
      return { label: t('common:done'), onPress: closeSheet, testID: 'button-done' };
    }
    return {
      label: t(connectionFailure ? 'subscribeUnchecked' : 'subscribe'),
      onPress: () => subscribeToFeed(selectedCandidate),
      testID: 'button-subscribe',
    };
  }

  const primaryAction = getPrimaryAction();
  return (
    <RouteSheet
      title={t('title')}
      testID="add-feed-sheet"
      footer={<Button {...primaryAction} loading={search.isSearching || subscription.isPending} />}
    >
      <TextField
        autoFocus={!linkUrl}
        label={t('address')}
        placeholder={t('addressPlaceholder')}
        inputMode="url"
        enterKeyHint="search"
        readOnly={!canEditAddress}
        value={search.address}
        error={search.errorMessage}
        onChangeText={search.setAddress}
        onSubmitEditing={search.submitAddress}
        testID="field-feed-address"
      />
      {search.isSearching && !selectedCandidate && <RowsSkeleton rowCount={1} label={t('finding')} />}
      {selectedCandidate && (
        <FeedPreview search={search} candidate={selectedCandidate} accountId={accountId} />
      )}
      {selectedCandidate && accounts.length > 1 && (
        <AccountChips
          label={t('account')}
          accounts={accounts}
          selectedId={accountId}
          onSelect={(id) =>
            setTarget({ accountId: id, folder: folder.kind === 'new' ? folder : ROOT_FOLDER })
          }
        />
      )}
      {selectedCandidate && !selectedCandidate.isSubscribed && (
        <>
          <RowGroup>
            <SwitchRow
              icon="flash"
              label={t('mustRead')}
              hint={t('mustReadHint')}
              checked={mustReadOverride ?? isMustReadFolder}
              onChange={setMustReadOverride}
              testID="switch-must-read"
            />
          </RowGroup>
          <FolderPicker
            accountId={accountId}
            value={folder}
            error={isFolderNameError(subscription.error) ? describeError(subscription.error) : undefined}
            onChange={(choice) => {
              subscription.reset();
              setTarget({ accountId, folder: choice });
            }}
            onSubmit={primaryAction.onPress}
          />
        </>
      )}
      {discardSheet}
    </RouteSheet>
  );
}
