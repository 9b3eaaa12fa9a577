import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice } from '@/components/primitives/Notice';
import { useAccounts } from '@/hooks/useAccounts';
import { useSyncIssueCount } from '@/hooks/useQueue';
import { useRuntime } from '@/hooks/useRuntime';
import { getAccountName } from '@/locales/accountName';
import { openSignInAgain } from '@/services/accountRoutes';
import { useNetworkStore } from '@/stores/networkStore';

function useTopNotice(): ComponentProps<typeof Notice> | null {
  const { t } = useTranslation(['accounts', 'common']);
  const { engine } = useRuntime();
  const accounts = useAccounts() ?? [];
  const isOnline = useNetworkStore((state) => state.isOnline);
  const issueCount = useSyncIssueCount();

  const signedOutAccount = accounts.find((account) => account.status === 'authFailed');
  if (signedOutAccount) {
    return {
      tone: 'danger',
      icon: 'lock-closed',
      message: t('banner.signedOut', { account: getAccountName(signedOutAccount, accounts) }),
      action: { label: t('signInAgain'), onPress: () => openSignInAgain(signedOutAccount) },
    };
  }
  if (!isOnline) {
    const hasSyncedAccount = accounts.some((account) => account.service !== 'local');
    return {
      tone: 'warning',
      icon: 'cloud-offline',
      message: t(hasSyncedAccount ? 'banner.offline' : 'banner.offlineLocal'),
    };
  }
  if (accounts.some((account) => account.lastFailure?.code === 'backend_unreachable')) {
    return {
      tone: 'warning',
      icon: 'cloud-offline',
      message: t('banner.backendDown'),
      action: { label: t('common:retry'), onPress: () => void engine.syncAllAccounts('manual') },
    };
  }
  if (issueCount === 0) return null;
  return {
    tone: 'warning',
    message: t('banner.issues', { count: issueCount }),
    action: { label: t('banner.review'), onPress: () => router.navigate('/sync-issues') },
  };
}

/** Shows the one most urgent sync problem, or nothing. */
export function SyncBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const notice = useTopNotice();
  return (
    notice && (
      <View style={style}>
        <Notice {...notice} testID="sync-banner" />
      </View>
    )
  );
}
