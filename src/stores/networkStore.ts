import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';

export const useNetworkStore = create(() => ({ isOnline: true }));

export function isOnline(): boolean {
  return useNetworkStore.getState().isOnline;
}

/** Ignores `isInternetReachable`: a self-hosted server can be reachable on a network without internet. */
function storeNetworkState({ isConnected }: NetworkState): void {
  useNetworkStore.setState({ isOnline: isConnected !== false });
}

/** Call it when the app resumes: a suspended app receives no network events. */
export async function refreshNetworkState(): Promise<void> {
  storeNetworkState(await getNetworkStateAsync());
}

/** Resolves once the current state is known. */
export async function watchNetwork(): Promise<void> {
  addNetworkStateListener(storeNetworkState);
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshNetworkState();
  });
  await refreshNetworkState();
}
