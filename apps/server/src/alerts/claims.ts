import { addDays, todayInJapan } from '@parliament/minutes';
import type { Alert } from '@parliament/minutes/backend';
import { sql, type Selectable } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import type { Database, Tables } from '../db/tables.ts';
import { alertText, type News } from './wording.ts';

/** Per install at a time. With more to tell, the last one is a digest. */
const MOST_ALERTS = 4;

type Install = Selectable<Tables['installs']>;
type FollowNews = Tables['follows'] & News & { latest_edition: number };

/** An alert, and the follows whose day it has used up. */
export interface Claim {
  install: Install;
  alert: Alert;
  news: FollowNews[];
}

/** A write that changes nothing: the row lock that both databases understand. */
function lockInstalls(tx: Database, ids: string[]): Promise<Install[]> {
  return tx
    .updateTable('installs')
    .set('revision', sql.ref<number>('revision'))
    .where('id', 'in', ids)
    .returningAll()
    .execute();
}

async function untoldNews(tx: Database, installIds: string[]): Promise<Record<string, FollowNews[]>> {
  const rows = await tx
    .selectFrom('follows')
    .innerJoin('tallies', 'tallies.watch_id', 'follows.watch_id')
    .whereRef('tallies.edition', '>', 'follows.told_edition')
    .where('follows.install_id', 'in', installIds)
    .groupBy(['follows.install_id', 'follows.id'])
    .selectAll('follows')
    .select(({ fn }) => [fn.sum<number>('hits').as('hits'), fn.max('tallies.edition').as('latest_edition')])
    .execute();
  return groupBy(rows, 'install_id');
}

function claimedOn({ claimed_day: day, claimed_follows: ids }: Install, today: string): string[] {
  // Tomorrow counts too, for a clock that was set back over midnight.
  return day === today || day === addDays(today, 1) ? (JSON.parse(ids) as string[]) : [];
}

function claimsFor(install: Install, due: FollowNews[], day: string, now: number): Claim[] {
  const ranked = orderBy(due, ['hits', 'id'], ['desc', 'asc']);
  const groups = [...ranked.slice(0, MOST_ALERTS - 1).map((one) => [one]), ranked.slice(MOST_ALERTS - 1)];
  // Ids start from the time, so they still rise for an app whose server has lost its data.
  const firstId = Math.max(install.last_alert_id + 1, Math.floor(now));
  return groups
    .filter((news) => news.length > 0)
    .map((news, index) => {
      const followId = news.length === 1 ? (news[0]?.id ?? null) : null;
      return {
        install,
        news,
        alert: { id: firstId + index, day, followId, ...alertText(install.language, news) },
      };
    });
}

/**
 * Turns the untold hits of each follow that has had no alert today into one, and marks both the hits
 * and the day as used. It is done at the moment of delivery, so hits that had to wait add up.
 */
export async function claimAlerts(tx: Database, installIds: string[], now: number): Promise<Claim[]> {
  const today = todayInJapan(now);
  const installs = await lockInstalls(tx, installIds);
  const untold = await untoldNews(tx, installIds);
  const claims: Claim[] = [];
  for (const install of installs) {
    const claimed = claimedOn(install, today);
    const due = (untold[install.id] ?? []).filter(({ id }) => !claimed.includes(id));
    if (due.length === 0) continue;
    const own = claimsFor(install, due, today, now);
    claims.push(...own);
    await tx
      .updateTable('installs')
      .set({
        claimed_day: claimed.length > 0 ? install.claimed_day : today,
        claimed_follows: JSON.stringify([...claimed, ...due.map(({ id }) => id)]),
        last_alert_id: own.at(-1)?.alert.id,
      })
      .where('id', '=', install.id)
      .execute();
    for (const [edition, news] of Object.entries(groupBy(due, 'latest_edition'))) {
      await tx
        .updateTable('follows')
        .set({ told_edition: Number(edition) })
        .where('install_id', '=', install.id)
        .where(
          'id',
          'in',
          news.map(({ id }) => id),
        )
        .execute();
    }
  }
  return claims;
}

/** Gives back the hits and the day of an alert that certainly reached nobody. */
export function releaseClaim(db: Database, { install: { id: installId }, news }: Claim): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const [install] = await lockInstalls(tx, [installId]);
    if (!install) return;
    const claimed = JSON.parse(install.claimed_follows) as string[];
    const kept = claimed.filter((id) => !news.some((follow) => follow.id === id));
    await tx
      .updateTable('installs')
      .set({ claimed_follows: JSON.stringify(kept) })
      .where('id', '=', installId)
      .execute();
    for (const { id, watch_id, told_edition, latest_edition } of news) {
      await tx
        .updateTable('follows')
        .set({ told_edition })
        .where((eb) => eb.and({ install_id: installId, id, watch_id, told_edition: latest_edition }))
        .execute();
    }
  });
}
