import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// Sitting dates stay `YYYY-MM-DD` strings, so no device time zone can move them.
const DAY = 'YYYY-MM-DD';
const JAPAN_OFFSET_HOURS = 9;
const YEAR_OR_MONTH = /^[1-9]\d{3}(-(0[1-9]|1[0-2]))?$/;

export const FIRST_SITTING_DAY = '1947-05-20';

export interface Period {
  from: string;
  until: string;
}

export function todayInJapan(now: number = Date.now()): string {
  return dayjs.utc(now).add(JAPAN_OFFSET_HOURS, 'hour').format(DAY);
}

export function addDays(day: string, days: number): string {
  return dayjs.utc(day).add(days, 'day').format(DAY);
}

/** Months are `YYYY-MM`. */
export function addMonths(month: string, months: number): string {
  return dayjs.utc(`${month}-01`).add(months, 'month').format('YYYY-MM');
}

/** The days of a year (`2025`) or month (`2025-04`) on which the Diet can have sat, or null if none. */
export function sittingPeriod(yearOrMonth: string, today: string): Period | null {
  // dayjs would read month 13 as next January, and year 0050 as 1950.
  if (!YEAR_OR_MONTH.test(yearOrMonth)) return null;
  const unit = yearOrMonth.length === 4 ? 'year' : 'month';
  const start = dayjs.utc(`${yearOrMonth}-01-01`.slice(0, 10));
  const [first, last] = [start.format(DAY), start.endOf(unit).format(DAY)];
  const from = first < FIRST_SITTING_DAY ? FIRST_SITTING_DAY : first;
  const until = last > today ? today : last;
  return from <= until ? { from, until } : null;
}
