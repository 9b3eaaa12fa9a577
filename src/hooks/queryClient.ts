import { QueryClient } from '@tanstack/react-query';

// Most queries and mutations use SQLite, so they must run while the device is offline.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: 30_000, retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});
