import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { cache } from '@/services/cache';
import { queryClient } from '@/services/query-client';

const MEASURE_EVERY_MS = 1000;

/** In bytes. It is kept current while on screen, since a refresh may be filling the cache. */
export function useCacheSize(): number | undefined {
  const enabled = useIsFocused();
  return useQuery(
    { queryKey: ['cache-size'], queryFn: cache.sizeInBytes, enabled, refetchInterval: MEASURE_EVERY_MS },
    queryClient,
  ).data;
}
