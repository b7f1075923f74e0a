import once from 'lodash/once.js';
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import PQueue from 'p-queue';
import { z } from 'zod';
import type { Disk } from './disk';
import { parseStored } from './stored-json';

// Android reads at most about 2 MB a row, and a Japanese character takes 3 bytes.
const BYTES_PER_CHARACTER = 3;
const ROW_CHARACTERS = 500_000;

const entrySchema = z.object({ id: z.string(), rows: z.number(), bytes: z.number(), usedAt: z.number() });
type Entry = z.infer<typeof entrySchema>;
const indexSchema = z.array(z.tuple([z.string(), entrySchema]));

export interface CacheOptions {
  disk: Disk;
  prefix: string;
  budgetBytes: number;
  /** Called when a value could not be kept even after making room. */
  onFull?: () => void;
}

/** What can be fetched again. Any failure in here is a miss, never an error. */
export interface Cache {
  get<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  /** Resolves to whether the value was kept. */
  set(key: string, value: unknown): Promise<boolean>;
  remove(keys: readonly string[]): Promise<void>;
  keys(): Promise<string[]>;
  /** An upper estimate. */
  sizeInBytes(): Promise<number>;
  /** Evicts about half of what may be evicted. */
  makeRoom(): Promise<void>;
  /** Keys that pass the test are never evicted, only cleared. */
  protect(isKept: (key: string) => boolean): void;
  /** Listeners are called first, to drop what they hold and any answer on its way. */
  clear(): Promise<void>;
  onClear(listener: () => void): void;
}

export function createCache({ disk, prefix, budgetBytes, onFull }: CacheOptions): Cache {
  const indexKey = `${prefix}index`;
  const writes = new PQueue({ concurrency: 1 });
  const keepers: ((key: string) => boolean)[] = [];
  const clearListeners: (() => void)[] = [];
  // Values on their way to disk, so that a read never has to wait for the writes.
  const pending = new Map<string, string>();
  let written = 0;

  const rowKeys = ({ id, rows }: Entry): string[] => range(rows).map((row) => `${prefix}${id}/${row}`);

  const openIndex = once(async (): Promise<Map<string, Entry>> => {
    const stored = await disk.getItem(indexKey).catch(() => null);
    return new Map(parseStored(stored, indexSchema));
  });

  /** Rows are written before the index, so a kill in between leaves rows that nothing names. */
  const sweepOrphans = once(async (index: Map<string, Entry>): Promise<void> => {
    const named = new Set([indexKey, ...[...index.values()].flatMap(rowKeys)]);
    await disk.multiRemove(
      (await disk.getAllKeys()).filter((key) => key.startsWith(prefix) && !named.has(key)),
    );
  });

  /** Runs one change at a time. The index is saved once, after the last of a burst. */
  function change(apply: (index: Map<string, Entry>) => Promise<unknown>): Promise<boolean> {
    return writes.add(async () => {
      const index = await openIndex();
      const isDone = await sweepOrphans(index)
        .catch(() => {})
        .then(() => apply(index))
        .then(
          () => true,
          () => false,
        );
      if (writes.size === 0) await disk.setItem(indexKey, JSON.stringify([...index])).catch(() => {});
      return isDone;
    });
  }

  function drop(index: Map<string, Entry>, keys: readonly string[]): Promise<void> {
    const rows = keys.flatMap((key) => index.get(key) ?? []).flatMap(rowKeys);
    keys.forEach((key) => index.delete(key));
    return rows.length > 0 ? disk.multiRemove(rows) : Promise.resolve();
  }

  const sizeOf = (index: Map<string, Entry>): number => sumBy([...index.values()], 'bytes');

  async function shrinkTo(index: Map<string, Entry>, bytes: number): Promise<void> {
    let excess = sizeOf(index) - bytes;
    if (excess <= 0) return;
    const evictable = [...index].filter(([key]) => !keepers.some((isKept) => isKept(key)));
    const victims: string[] = [];
    for (const [key, entry] of sortBy(evictable, ([, { usedAt }]) => usedAt)) {
      if (excess <= 0) break;
      victims.push(key);
      excess -= entry.bytes;
    }
    await drop(index, victims);
  }

  async function write(index: Map<string, Entry>, key: string, text: string): Promise<void> {
    const rows = splitRows(text);
    const bytes = text.length * BYTES_PER_CHARACTER;
    // New rows never replace old ones, so a kill leaves the old value or the new.
    const entry = {
      id: `${Date.now().toString(36)}-${written++}`,
      rows: rows.length,
      bytes,
      usedAt: Date.now(),
    };
    const writeRows = async (): Promise<void> => {
      for (const [row, rowKey] of rowKeys(entry).entries()) await disk.setItem(rowKey, rows[row] ?? '');
    };
    if (bytes <= budgetBytes) await shrinkTo(index, budgetBytes - bytes);
    if (sizeOf(index) + bytes > budgetBytes) throw new Error('The cache is full.');
    await writeRows().catch(() => shrinkTo(index, sizeOf(index) / 2).then(writeRows));
    const old = index.get(key);
    index.set(key, entry);
    if (old) await disk.multiRemove(rowKeys(old));
  }

  return {
    async get(key, schema) {
      if (pending.has(key)) return parseStored(pending.get(key), schema);
      const entry = (await openIndex()).get(key);
      if (!entry) return undefined;
      entry.usedAt = Date.now();
      const rows = await Promise.all(rowKeys(entry).map((row) => disk.getItem(row).catch(() => null)));
      return rows.includes(null) ? undefined : parseStored(rows.join(''), schema);
    },
    async set(key, value) {
      const text = JSON.stringify(value);
      pending.set(key, text);
      const isKept = await change(async (index) => pending.get(key) === text && write(index, key, text));
      if (pending.get(key) === text) pending.delete(key);
      if (!isKept) onFull?.();
      return isKept;
    },
    async remove(keys) {
      keys.forEach((key) => pending.delete(key));
      await change((index) => drop(index, keys));
    },
    keys: () => writes.onIdle().then(async () => [...(await openIndex()).keys()]),
    sizeInBytes: () => writes.onIdle().then(openIndex).then(sizeOf),
    async makeRoom() {
      await change((index) => shrinkTo(index, sizeOf(index) / 2));
    },
    protect: (isKept) => void keepers.push(isKept),
    async clear() {
      pending.clear();
      clearListeners.forEach((listener) => listener());
      await change((index) => drop(index, [...index.keys()]));
    },
    onClear: (listener) => void clearListeners.push(listener),
  };
}

/** A row never ends between the halves of a character such as 𠮷. */
function splitRows(text: string): string[] {
  const rows: string[] = [];
  for (let start = 0; start < text.length;) {
    const end =
      start + ROW_CHARACTERS + ((text.codePointAt(start + ROW_CHARACTERS - 1) ?? 0) > 0xffff ? 1 : 0);
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}
