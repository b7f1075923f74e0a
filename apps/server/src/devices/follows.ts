import { termKey, tidyName, tidyTerm, todayInJapan, toMinutesForm } from '@parliament/minutes';
import type { FollowsBody, WatchedFollow } from '@parliament/minutes/backend';
import { sql } from 'kysely';
import uniqBy from 'lodash/uniqBy.js';
import type { Context } from '../context.ts';
import { digestOf, type Database, type Tables } from '../db/tables.ts';
import { touchInstall } from './installs.ts';

function wordingsOf(follow: WatchedFollow): string[] {
  if (follow.kind === 'speaker') return [tidyName(follow.term)];
  return uniqBy([follow.term, ...follow.otherWordings], termKey)
    .map(toMinutesForm)
    .sort();
}

export function followRow(installId: string, follow: WatchedFollow, baseline: number): Tables['follows'] {
  const wordings = JSON.stringify(wordingsOf(follow));
  return {
    install_id: installId,
    id: follow.id,
    kind: follow.kind,
    term: tidyTerm(follow.term),
    wordings,
    watch_id: digestOf(follow.kind + wordings),
    told_edition: baseline,
  };
}

/** Applies a change unless the server holds this revision or a later one. Gives the revision held. */
function revise(
  { db, now }: Context,
  installId: string,
  revision: number,
  change: (tx: Database, edition: number) => Promise<void>,
): Promise<number> {
  return db.transaction().execute(async (tx) => {
    const accepted = await tx
      .updateTable('installs')
      .set({ revision, seen_day: todayInJapan(now()) })
      .where('id', '=', installId)
      .where('revision', '<', revision)
      .returning([
        sql<number>`(select edition from checker)`.as('edition'),
        sql<number | null>`(select max(id) from outbox where install_id = ${installId})`.as('uncollected'),
      ])
      .executeTakeFirst();
    if (!accepted) return touchInstall(tx, installId, now());
    await change(tx, accepted.edition);
    if (accepted.uncollected !== null) await dropOrphanedAlerts(tx, installId);
    return revision;
  });
}

/** An alert quotes its follow's term, so it goes when the follow does. */
async function dropOrphanedAlerts(tx: Database, installId: string): Promise<void> {
  await tx
    .deleteFrom('outbox')
    .where('install_id', '=', installId)
    .where('follow_id', 'is not', null)
    .where('follow_id', 'not in', tx.selectFrom('follows').select('id').where('install_id', '=', installId))
    .execute();
}

/** A follow whose search is unchanged keeps its place. Any other is silent through the next census. */
export function replaceFollows(
  context: Context,
  installId: string,
  { revision, follows }: FollowsBody,
): Promise<number> {
  return revise(context, installId, revision, async (tx, edition) => {
    const before = await tx
      .deleteFrom('follows')
      .where('install_id', '=', installId)
      .returning(['id', 'watch_id', 'told_edition'])
      .execute();
    const places = new Map(before.map((row) => [row.id + row.watch_id, row.told_edition]));
    const rows = follows
      .map((follow) => followRow(installId, follow, edition + 1))
      .map((row) => ({ ...row, told_edition: places.get(row.id + row.watch_id) ?? row.told_edition }));
    if (rows.length > 0) await tx.insertInto('follows').values(rows).execute();
  });
}

export function deleteFollow(
  context: Context,
  installId: string,
  id: string,
  revision: number,
): Promise<number> {
  return revise(context, installId, revision, async (tx) => {
    await tx.deleteFrom('follows').where('install_id', '=', installId).where('id', '=', id).execute();
  });
}
