import { QueryClient } from '@tanstack/react-query';
import { cache } from './cache';

export const queryClient = new QueryClient({
  // The source retries by itself and knows when it is offline, and a focused window is no reason to ask again.
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false, structuralSharing: false },
  },
});

cache.onClear(() => void queryClient.resetQueries());
