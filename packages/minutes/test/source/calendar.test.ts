import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { addDays, addMonths, sittingPeriod, todayInJapan } from '../../src/index.ts';

describe.each([
  ['America/Los_Angeles', -8],
  ['Asia/Tokyo', 9],
  ['Pacific/Kiritimati', 14],
])('on a device in %s', (zone, offsetHours) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2025-01-15').getTimezoneOffset()).toBe(-60 * offsetHours);
  });
  afterAll(() => vi.unstubAllEnvs());

  it.each([
    ['2025-12-31T14:59:59Z', '2025-12-31'],
    ['2025-12-31T15:00:00Z', '2026-01-01'],
    ['2024-02-28T15:00:00Z', '2024-02-29'],
    ['2024-02-29T14:59:59Z', '2024-02-29'],
    ['2024-02-29T15:00:00Z', '2024-03-01'],
  ])('at %s it is %s in Japan', (now, day) => expect(todayInJapan(Date.parse(now))).toBe(day));

  it('counts days and months across leap days, daylight saving and year ends', () => {
    expect(addDays('2024-03-30', -30)).toBe('2024-02-29');
    expect(addDays('2025-03-30', -30)).toBe('2025-02-28');
    expect(addDays('2025-11-02', 1)).toBe('2025-11-03');
    expect(addDays('1947-05-20', 0)).toBe('1947-05-20');
    expect(addMonths('2025-01', -11)).toBe('2024-02');
  });

  it.each([
    ['1947', '1947-05-20', '1947-12-31'],
    ['1947-05', '1947-05-20', '1947-05-31'],
    ['2024-02', '2024-02-01', '2024-02-29'],
    ['2025-04', '2025-04-01', '2025-04-01'],
    ['2025', '2025-01-01', '2025-04-01'],
  ])('%s runs from %s to %s', (period, from, until) => {
    expect(sittingPeriod(period, '2025-04-01')).toEqual({ from, until });
  });

  it.each(['1946', '1947-04', '2025-05', '2026', '2023-13', '2024-00', '0050', 'soon', ''])(
    'has no sitting days in "%s"',
    (period) => expect(sittingPeriod(period, '2025-04-01')).toBeNull(),
  );
});
