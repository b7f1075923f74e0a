import { addDays, todayInJapan } from '@parliament/minutes';
import type { DeviceBody } from '@parliament/minutes/backend';
import type { Context } from '../context.ts';
import { digestOf, type Database } from '../db/tables.ts';
import { Refusal } from '../http/problems.ts';

export async function isKnownInstall(db: Database, id: string): Promise<boolean> {
  return !!(await db.selectFrom('installs').select('id').where('id', '=', id).executeTakeFirst());
}

/** Notes that the install was heard from, and gives its revision. In a transaction it locks the install. */
export async function touchInstall(db: Database, id: string, now: number): Promise<number> {
  const { revision } = await db
    .updateTable('installs')
    .set({ seen_day: todayInJapan(now) })
    .where('id', '=', id)
    .returning('revision')
    .executeTakeFirstOrThrow(() => new Refusal('unknown-install', 'Register with PUT /device first.'));
  return revision;
}

/** Gives the install's revision. A token belongs to the install that sent it last. */
export function saveDevice(
  { db, now }: Context,
  id: string,
  { pushToken, ...device }: DeviceBody,
): Promise<number> {
  const fields = { ...device, seen_day: todayInJapan(now()) };
  return db.transaction().execute(async (tx) => {
    const { revision } = await tx
      .insertInto('installs')
      .values({ id, ...fields })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
      .returning('revision')
      .executeTakeFirstOrThrow();
    await tx.deleteFrom('push_tokens').where('install_id', '=', id).execute();
    if (pushToken) {
      await tx
        .insertInto('push_tokens')
        .values({ digest: digestOf(pushToken), token: pushToken, install_id: id })
        .onConflict((conflict) => conflict.column('digest').doUpdateSet({ install_id: id }))
        .execute();
    }
    return revision;
  });
}

export async function forgetToken(db: Database, token: string): Promise<void> {
  await db.deleteFrom('push_tokens').where('digest', '=', digestOf(token)).execute();
}

/** Their follows, tokens and alerts go with them. */
export async function expireSilentInstalls({ db, now, limits }: Context): Promise<void> {
  const oldestDay = addDays(todayInJapan(now()), -limits.silentInstallDays);
  await db.deleteFrom('installs').where('seen_day', '<', oldestDay).execute();
}
