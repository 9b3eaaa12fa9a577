import { useMemo, type ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useSettingsStore } from '@/stores/settingsStore';
import { PullControl } from './PullControl';

/** Returns a list's `refreshControl`, or `undefined` if the reader has disabled pull to refresh. */
export function useRefreshControl(
  isRefreshing: boolean,
  onRefresh: () => void,
): ReactElement<RefreshControlProps> | undefined {
  const isDisabled = useSettingsStore((state) => state.disablePullRefresh);
  return useMemo(
    () => (isDisabled ? undefined : <PullControl refreshing={isRefreshing} onRefresh={onRefresh} />),
    [isDisabled, isRefreshing, onRefresh],
  );
}
