import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { cache } from '@/services/cache';
import { useMeetings } from '@/store/meetings';

/** The cache's keys, read again as pages arrive and whenever the screen comes back. */
export function useStoredKeys(): readonly string[] | undefined {
  const [keys, setKeys] = useState<string[]>();
  const isFocused = useIsFocused();
  const meetings = useMeetings();
  useEffect(() => {
    if (isFocused) void cache.keys().then(setKeys);
  }, [isFocused, meetings]);
  return keys;
}
