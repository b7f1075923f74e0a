import { todayInJapan, type RequestOptions } from '@parliament/minutes';
import {
  censusSchema,
  finishCensus,
  startCensus,
  updateCensus,
  type Census,
} from '@parliament/minutes/following';
import type { Context } from '../context.ts';

/** Lists the recent meetings and stores them as the next edition. A failure stores nothing. */
export async function takeCensus({ db, source, now }: Context, options: RequestOptions): Promise<Census> {
  const stored = await db.selectFrom('checker').select(['census', 'edition']).executeTakeFirstOrThrow();
  const today = todayInJapan(now());
  const listed = stored.census
    ? await updateCensus(source, censusSchema.parse(JSON.parse(stored.census)), today, options)
    : await finishCensus(source, await startCensus(source, today, options), options);
  const census = { ...listed, edition: stored.edition + 1 };
  await db
    .updateTable('checker')
    .set({ census: JSON.stringify(census), edition: census.edition })
    .where('edition', '=', stored.edition)
    .returning('edition')
    .executeTakeFirstOrThrow();
  return census;
}
