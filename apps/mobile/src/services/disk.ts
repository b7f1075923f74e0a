import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Disk {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Holds the reader's own data. */
export const disk: Disk = AsyncStorage;
