import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Most reads are of local files, which must never wait for a connection.
    queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 60_000, structuralSharing: false },
    mutations: { networkMode: 'always' },
  },
});
