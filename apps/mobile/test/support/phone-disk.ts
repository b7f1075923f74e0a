/** Storage with Android's limits, that can also fail its reads or be killed after some writes. */
export function createPhoneDisk({ totalBytes = 6e6, rowBytes = 2e6, rows = new Map() } = {}) {
  const bytes = (text = '') => Buffer.byteLength(text);
  const disk = {
    rows,
    totalBytes,
    writesLeft: Infinity,
    failsReads: false,
    used: () => [...rows.values()].reduce((sum, text) => sum + bytes(text), 0),
    async getItem(key) {
      if (disk.failsReads || bytes(rows.get(key)) > rowBytes) throw new Error('Cannot read');
      return rows.get(key) ?? null;
    },
    async setItem(key, value) {
      if (disk.writesLeft-- <= 0) throw new Error('Killed');
      if (disk.used() - bytes(rows.get(key)) + bytes(value) > disk.totalBytes)
        throw new Error('Disk is full');
      // As the phone's database does, this spoils half of a surrogate pair.
      rows.set(key, Buffer.from(value).toString());
    },
    async multiRemove(keys) {
      if (disk.writesLeft-- <= 0) throw new Error('Killed');
      keys.forEach((key) => rows.delete(key));
    },
    getAllKeys: async () => [...rows.keys()],
  };
  return disk;
}
