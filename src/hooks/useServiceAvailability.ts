import type { ServiceAvailability, ServiceId } from '@riffle/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { indexById } from '@/domain/collections';
import { useNetworkStore } from '@/stores/networkStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { useRuntime } from './useRuntime';

/** Asks the backend which services it can sign in to; again when its URL or the network state changes. */
export function useServiceAvailability(): UseQueryResult<Map<ServiceId, ServiceAvailability>> {
  const { api } = useRuntime();
  const apiUrl = useSettingsStore((state) => state.apiUrl);
  const isOnline = useNetworkStore((state) => state.isOnline);
  return useQuery({
    queryKey: ['services', apiUrl, isOnline],
    queryFn: async () => indexById(await api.listServices()),
  });
}
