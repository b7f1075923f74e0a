import { compareText, type Remark } from '@parliament/minutes';
import chunk from 'lodash/chunk.js';
import countBy from 'lodash/countBy.js';
import type { Database, Tables } from '../db/tables.ts';

export interface SeenMarker {
  lastSpeechDate: string;
  lastSpeechId: string;
}

/** One distinct search, whoever follows it. */
export interface Watch {
  id: string;
  kind: Tables['follows']['kind'];
  wordings: string[];
  /** Meetings up to this census edition need no search. */
  edition: number;
  /** Every follower has been told of the hits up to this edition. */
  toldEdition: number;
  marker: SeenMarker | null;
}

export interface Hit extends Pick<Remark, 'speechId' | 'date'> {
  /** The census edition that found its meeting. */
  edition: number;
}

/** The searches that someone follows. What is stored of any other is dropped. */
export async function currentWatches(db: Database): Promise<Watch[]> {
  const followed = await db
    .selectFrom('follows')
    .select(({ fn }) => ['watch_id', 'kind', 'wordings', fn.min('told_edition').as('told')])
    .groupBy(['watch_id', 'kind', 'wordings'])
    .execute();
  const stored = new Map((await db.selectFrom('watches').selectAll().execute()).map((row) => [row.id, row]));
  const watches = followed.map(({ watch_id: id, kind, wordings, told }): Watch => {
    const {
      edition = 0,
      last_speech_date: lastSpeechDate,
      last_speech_id: lastSpeechId,
    } = stored.get(id) ?? {};
    return {
      id,
      kind,
      wordings: JSON.parse(wordings) as string[],
      edition: Math.max(edition, told),
      toldEdition: told,
      marker: lastSpeechDate && lastSpeechId ? { lastSpeechDate, lastSpeechId } : null,
    };
  });
  watches.forEach(({ id }) => stored.delete(id));
  for (const ids of chunk([...stored.keys()], 1000))
    await db.deleteFrom('watches').where('id', 'in', ids).execute();
  return watches;
}

/** Late minutes are counted but never move the marker back. */
function laterMarker(marker: SeenMarker | null, { date, speechId }: Hit): SeenMarker {
  const isBehind =
    marker && (compareText(date, marker.lastSpeechDate) || compareText(speechId, marker.lastSpeechId)) < 0;
  return isBehind ? marker : { lastSpeechDate: date, lastSpeechId: speechId };
}

/** Saves a watch's hits with its progress. Saving the same edition twice counts it once. */
export function recordHits(db: Database, watch: Watch, hits: Hit[], edition: number): Promise<void> {
  const marker = hits.reduce(laterMarker, watch.marker);
  const progress = {
    edition,
    last_speech_date: marker?.lastSpeechDate ?? null,
    last_speech_id: marker?.lastSpeechId ?? null,
  };
  const tallies = Object.entries(countBy(hits, 'edition')).map(([found, count]) => ({
    watch_id: watch.id,
    edition: Number(found),
    hits: count,
  }));
  return db.transaction().execute(async (tx) => {
    await tx
      .insertInto('watches')
      .values({ id: watch.id, ...progress })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(progress))
      .execute();
    await tx
      .deleteFrom('tallies')
      .where('watch_id', '=', watch.id)
      .where('edition', '<=', watch.toldEdition)
      .execute();
    if (tallies.length === 0) return;
    await tx
      .insertInto('tallies')
      .values(tallies)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
