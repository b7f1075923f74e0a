import { randomUUID } from 'node:crypto';
import type { Context } from '../context.ts';

const RENEWALS_PER_LEASE = 4;
// A lease that ends further off than this was taken before the clock was set back.
const LONGEST_LEASE_MS = 30 * 60_000;

/** Does the work unless another instance is at it. The signal aborts if the lease is lost. */
export async function underLease(
  { db, now, limits }: Context,
  work: (lost: AbortSignal) => Promise<void>,
): Promise<void> {
  const holder = randomUUID();
  const taken = await db
    .updateTable('checker')
    .set({ lease_holder: holder, lease_until: now() + limits.leaseMs })
    .where((eb) => eb('lease_until', '<=', now()).or('lease_until', '>', now() + LONGEST_LEASE_MS))
    .executeTakeFirst();
  if (!taken.numUpdatedRows) return;

  const own = db.updateTable('checker').where('lease_holder', '=', holder);
  const lost = new AbortController();
  const renewal = setInterval(() => {
    own
      .set({ lease_until: now() + limits.leaseMs })
      .executeTakeFirst()
      .then(
        ({ numUpdatedRows }) => numUpdatedRows || lost.abort(),
        () => lost.abort(),
      );
  }, limits.leaseMs / RENEWALS_PER_LEASE);
  try {
    await work(lost.signal);
  } finally {
    clearInterval(renewal);
    await own.set({ lease_holder: null, lease_until: 0 }).execute();
  }
}
