import { describe, expect, it, vi } from 'vitest';
import { answer, EMPTY, fakeLibrary, finished, withFakeTimers } from './fake-library.ts';

withFakeTimers();

const down = answer(503, '<h1>Service Unavailable</h1>');
const limited = (retryAfter) => answer(429, '', { 'retry-after': retryAfter });
const askMany = (library, count, priority) =>
  Promise.all(Array.from({ length: count }, (_, i) => library.ask(`語${i}`, { priority })));

describe('pace', () => {
  it('sends 250 searches one at a time, each 3 s after the last answer', async () => {
    const library = fakeLibrary({ latencyMs: 1000 });
    expect(await finished(askMany(library, 250, 'refresh'))).toEqual(Array(250).fill(EMPTY));
    const gaps = library.requests.slice(1).map(({ sentAt }, i) => sentAt - library.requests[i].answeredAt);
    expect(gaps).toHaveLength(249);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(3000);
    expect(Math.max(...gaps)).toBeLessThan(3010);
  });

  it('keeps the gap before a search that is asked for later', async () => {
    const library = fakeLibrary();
    library.ask('一');
    await vi.advanceTimersByTimeAsync(1000);
    await finished(library.ask('二'));
    expect(library.sentAtSeconds()).toEqual([0, 3]);
  });

  it.each([
    ['http://127.0.0.1:8790/api', 1],
    ['http://localhost/api', 1],
    ['http://[::1]:8790/api', 1],
    ['https://minutes.example/api', 3],
    ['http://127.0.0.1.example/api', 3],
    ['http://localhost.example/api', 3],
    ['http://localhost:80@minutes.example/api', 3],
  ])('asked for a 1 s gap with %s, waits %i s', async (url, seconds) => {
    const library = fakeLibrary({ url, loopbackGapMs: 1000 });
    await finished(askMany(library, 2, 'visible'));
    expect(library.sentAtSeconds()).toEqual([0, seconds]);
  });

  it.each([
    ['a second ago', async () => 1000, 2],
    ['long ago', async () => Infinity, 0],
    ['in the future', async () => -86_400_000, 3],
    ['not a time', async () => NaN, 3],
    ['unreadable', () => Promise.reject(new Error('storage')), 3],
  ])('keeps the gap after a restart when the last answer was %s', async (_, idleForMs, seconds) => {
    const library = fakeLibrary({ idleForMs });
    await finished(library.ask('一'));
    expect(library.sentAtSeconds()).toEqual([seconds]);
  });
});

describe('order', () => {
  it.each([500, 3900])('sends a tap made %i ms into a long refresh next', async (tappedAt) => {
    const library = fakeLibrary({ latencyMs: 1000 });
    askMany(library, 240, 'refresh');
    await vi.advanceTimersByTimeAsync(tappedAt);
    await finished(library.ask('tap'));
    expect(library.asked().slice(0, 3)).toEqual(['語0', 'tap', '語1']);
  });

  it('leaves background work until last', async () => {
    const library = fakeLibrary();
    for (const priority of ['visible', 'background', 'refresh', 'visible'])
      library.ask(priority, { priority });
    await vi.runAllTimersAsync();
    expect(library.asked()).toEqual(['visible', 'visible', 'refresh', 'background']);
  });

  it('sends only the last of ten searches that replaced each other, with no gap for the rest', async () => {
    const library = fakeLibrary();
    library.ask('first');
    const typed = Array.from({ length: 10 }, () => new AbortController());
    const outcomes = typed.map(({ signal }, i) => library.ask(`語${i}`, { signal }));
    typed.slice(0, 9).forEach((search) => search.abort());
    expect(await Promise.all(outcomes.slice(0, 9))).toEqual(Array(9).fill('abandoned'));
    expect(await finished(outcomes[9])).toEqual(EMPTY);
    expect(library.asked()).toEqual(['first', '語9']);
    expect(library.sentAtSeconds()).toEqual([0, 3]);
  });

  it('rejects a search that is already abandoned without waiting for its turn', async () => {
    const library = fakeLibrary();
    library.ask('first');
    expect(await library.ask('late', { signal: AbortSignal.abort() })).toBe('abandoned');
  });

  it('lets an abandoned request end before the gap starts', async () => {
    const library = fakeLibrary({ latencyMs: 2000 });
    const screen = new AbortController();
    const outcome = library.ask('left', { signal: screen.signal });
    await vi.advanceTimersByTimeAsync(100);
    screen.abort();
    expect(await outcome).toBe('abandoned');
    await finished(library.ask('next'));
    expect(library.sentAtSeconds()).toEqual([0, 5]);
  });

  it('does not retry an abandoned search', async () => {
    const library = fakeLibrary({ otherwise: down });
    const screen = new AbortController();
    library.ask('left', { signal: screen.signal });
    await vi.advanceTimersByTimeAsync(100);
    screen.abort();
    await vi.runAllTimersAsync();
    expect(library.asked()).toEqual(['left']);
    expect(library.count('gave-up')).toBe(0);
  });
});

describe('a library that is down or limiting', () => {
  it.each(['visible', 'refresh', 'background'])(
    'gets four requests for 250 %s searches',
    async (priority) => {
      const library = fakeLibrary({ otherwise: down });
      expect(await finished(askMany(library, 250, priority))).toEqual(Array(250).fill('unavailable'));
      expect(library.sentAtSeconds()).toEqual([0, 2, 6, 14]);
      expect(['retrying', 'gave-up', 'sending', 'settled'].map(library.count)).toEqual([1, 1, 4, 4]);
    },
  );

  it('gets no background work for a minute afterwards', async () => {
    const library = fakeLibrary({ answers: Array(4).fill(down) });
    await finished(library.ask('一'));
    expect(await finished(library.ask('二', { priority: 'background' }))).toBe('unavailable');
    await vi.advanceTimersByTimeAsync(60_000);
    expect(await finished(library.ask('三', { priority: 'background' }))).toEqual(EMPTY);
    expect(library.asked().slice(4)).toEqual(['三']);
  });

  it('is tried again when the reader asks, and a good answer ends the pause', async () => {
    const library = fakeLibrary({ answers: Array(4).fill(down) });
    await finished(library.ask('一'));
    expect(await finished(library.ask('二'))).toEqual(EMPTY);
    expect(await finished(library.ask('三', { priority: 'background' }))).toEqual(EMPTY);
  });

  it.each([
    ['1', 2],
    ['10', 10],
    ['Wed, 01 Jan 2025 00:00:20 GMT', 20],
    ['soon', 2],
  ])('with Retry-After: %s is asked again after %i s', async (retryAfter, seconds) => {
    vi.setSystemTime('2025-01-01T00:00:00Z');
    const library = fakeLibrary({ answers: [limited(retryAfter)] });
    expect(await finished(library.ask('一'))).toEqual(EMPTY);
    expect(library.sentAtSeconds()).toEqual([0, seconds]);
  });

  it('with a Retry-After of ten minutes is left alone for that long, even by the reader', async () => {
    const library = fakeLibrary({ answers: [limited('600')] });
    expect(await finished(library.ask('一'))).toBe('unavailable');
    await vi.advanceTimersByTimeAsync(590_000);
    expect(await finished(library.ask('二'))).toBe('unavailable');
    await vi.advanceTimersByTimeAsync(10_000);
    expect(await finished(library.ask('三'))).toEqual(EMPTY);
    expect(library.asked()).toEqual(['一', '三']);
  });

  it.each([
    ['an error code', '{"message":"(19011)誤り","details":["(0) (19020)長い"]}'],
    ['HTML', '<h1>Bad Request</h1>'],
    ['nothing', ''],
  ])('fails one search alone on a 400 with %s', async (_, body) => {
    const library = fakeLibrary({ answers: [answer(400, body)] });
    expect(await finished(askMany(library, 3, 'refresh'))).toEqual(['refused', EMPTY, EMPTY]);
    expect(library.sentAtSeconds()).toEqual([0, 3, 6]);
    expect(library.count('retrying')).toBe(0);
  });
});
