import { PAGE_SIZE, type Remark } from '@parliament/minutes';
import range from 'lodash/range.js';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js';
import { pageCountOf, totalOf, type MeetingPages } from '@/store/meetings';

/** The records from `speechOrder` to `lastOrder`, which are not loaded. */
export interface Absence {
  speechOrder: number;
  lastOrder: number;
}

export type Row = Remark | Absence;

export const isRemark = (row: Row): row is Remark => 'speechId' in row;

function joinAbsences(rows: readonly Row[]): Row[] {
  const joined: Row[] = [];
  for (const row of rows) {
    const last = joined.at(-1);
    if (last && !isRemark(last) && !isRemark(row))
      joined[joined.length - 1] = { ...last, lastOrder: row.lastOrder };
    else joined.push(row);
  }
  return joined;
}

/**
 * One row for every record, loaded or not, so that a page that arrives changes no row's index. Once loading
 * has stopped, each run of missing records is one row. `known` is a remark that came without its page.
 */
export function rowsOf(
  pages: MeetingPages | undefined,
  known: Remark | undefined,
  hasStopped: boolean,
): Row[] {
  const total = totalOf(pages) ?? (known ? known.speechOrder + 1 : 0);
  const standIn = (order: number): Row =>
    order === known?.speechOrder ? known : { speechOrder: order, lastOrder: order };
  const rows = range(pageCountOf(total)).flatMap(
    (page): Row[] =>
      pages?.[page]?.remarks ?? range(page * PAGE_SIZE, Math.min(total, (page + 1) * PAGE_SIZE)).map(standIn),
  );
  return hasStopped ? joinAbsences(rows) : rows;
}

/** The index of the row that holds a record, or of the nearest one before it. */
export function rowIndexOf(rows: readonly Row[], speechOrder: number): number {
  return Math.max(0, sortedLastIndexBy<Pick<Row, 'speechOrder'>>(rows, { speechOrder }, 'speechOrder') - 1);
}

export function unbrokenRuns(rows: readonly Row[]): Remark[][] {
  const runs: Remark[][] = [[]];
  for (const row of rows) {
    if (isRemark(row)) runs.at(-1)?.push(row);
    else if (runs.at(-1)?.length) runs.push([]);
  }
  return runs;
}

const endOf = (row: Row | undefined): number => (!row ? 0 : isRemark(row) ? row.speechOrder : row.lastOrder);

export const lastOrderOf = (rows: readonly Row[]): number => endOf(rows.at(-1));

/** Whether the meeting has this record, loaded or not. */
export function holds(rows: readonly Row[], speechOrder: number): boolean {
  const row = rows[rowIndexOf(rows, speechOrder)];
  return !!row && row.speechOrder <= speechOrder && speechOrder <= endOf(row);
}
