import { addDays, newestFirst, todayInJapan } from '@parliament/minutes';
import { timelineOf } from '@parliament/minutes/following';
import { buildArchive, buildMeeting } from '@parliament/minutes/testing';
import fc from 'fast-check';
import { createPhoneDisk } from '../support/phone-disk';
import { createFaultyLibrary, FAULTS } from './faulty-library';
import { launch } from '../support/launch';

const NAMES = ['林芳正', '小林芳正', '東徹', '階猛', '朝霧奈緒', '原千景'];
const WORDS = ['消費税', '年金', '夫婦別姓', 'ＡＩ', '物価', '防災'];
const ROOMY = 6e6;

const ignoringSourceErrors = (promise) =>
  promise.catch((error) => {
    if (error.name !== 'SourceError') throw error;
  });

afterEach(() => jest.useRealTimers());

it.each([1947, 2027])(
  'survives 1,000 random actions and faults (seed %i)',
  async (seed) => {
    jest.useFakeTimers({
      now: Date.parse('2025-06-30T00:00:00Z'),
      doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'],
    });
    const numbers = fc.sample(fc.noBias(fc.nat(1e6)), { seed, numRuns: 60_000 });
    const below = (limit) => numbers.pop() % limit;
    const oneOf = (items) => items[below(items.length)];

    let published = 0;
    const newMeeting = () =>
      buildMeeting(
        { date: addDays(todayInJapan(), -1 - below(150)), number: published++ },
        Array.from({ length: oneOf([3, 20, 130]) }, () => [
          oneOf(NAMES),
          `${oneOf(WORDS)}について伺います。`,
        ]),
      );
    const archive = buildArchive(Array.from({ length: 30 }, newMeeting).flat());
    const library = createFaultyLibrary(archive);
    globalThis.fetch = library.fetch;
    const disk = createPhoneDisk({ totalBytes: ROOMY });

    let isOnline = true;
    let app = await launch(disk);
    const background = [];
    const begin = (promise) => promise.catch((error) => background.push(error));
    const follows = () => app.feed.store.getState().follows;
    // Only what the app has shown as saved.
    const followed = new Set();
    const places = new Map();

    async function toggle(term, add) {
      const existing = follows().find(({ terms }) => terms[0] === term);
      await (existing ? app.unfollow(existing.id) : add());
      if (follows().some(({ terms }) => terms[0] === term)) followed.add(term);
      else followed.delete(term);
    }

    const actions = {
      toggleSpeaker: (name = oneOf(NAMES)) =>
        toggle(name, () =>
          app.followSpeaker({ name, nameReading: null, lastGroup: null, lastPosition: null, houses: [] }),
        ),
      toggleKeyword: (term = oneOf(WORDS)) => toggle(term, () => app.followKeyword(term)),
      refresh: () => void begin(app.feed.refresh()),
      scroll: () =>
        void begin(ignoringSourceErrors(app.feed.extend(oneOf([follows(), follows().slice(0, 1)]), {}))),
      markRead: () => app.feed.markRead([oneOf(archive.remarks).speechId]),
      async read(remark = oneOf(archive.remarks)) {
        void begin(ignoringSourceErrors(app.loadPageHolding(remark.issueId, remark.speechOrder)));
        const place = { speechOrder: remark.speechOrder, offset: below(10) };
        if ((await app.noteOpened(remark, 131)) && (await app.savePlace(remark.issueId, place, 0.5)))
          places.set(remark.issueId, place);
      },
      publish: () => below(3) === 0 && archive.publish(newMeeting()),
      fault: () => library.faults.push(...Array(oneOf([1, 1, 4])).fill(oneOf(Object.keys(FAULTS)))),
      toggleNetwork: () => app.useNetwork.setState({ isOnline: (isOnline = below(4) > 0) }),
      fillStorage: () => (disk.totalBytes = below(3) === 0 ? disk.used() : ROOMY),
      clearCache: () => below(4) === 0 && app.cache.clear(),
      wait: () => jest.advanceTimersByTimeAsync(120_000),
      async restart() {
        if (below(2) > 0) return;
        // Clearing the timers also winds the clock back.
        const now = Date.now();
        jest.clearAllTimers();
        jest.setSystemTime(now);
        library.hangUp();
        app = await launch(disk, { isOnline });
        expect(app.useStartup.getState().status).toBe('ready');
        expect(new Set(follows().map(({ terms }) => terms[0]))).toEqual(followed);
        for (const [issueId, place] of places) expect(app.readingOf(issueId).place).toEqual(place);
      },
    };
    for (let step = 0; step < 1000; step++) {
      await oneOf(Object.values(actions))();
      await jest.advanceTimersByTimeAsync(below(6000));
    }

    library.faults.length = 0;
    disk.totalBytes = ROOMY;
    app.useNetwork.setState({ isOnline: true });
    await jest.advanceTimersByTimeAsync(600_000);
    await app.followKeyword(WORDS[0]);
    const scrolled = app.feed.refresh().then(async () => {
      while (await app.feed.extend(follows(), {}));
    });
    await jest.advanceTimersByTimeAsync(3_600_000);
    await scrolled;

    const isFollowed = ({ speechOrder, speaker, text }) =>
      speechOrder > 0 &&
      follows().some(({ kind, terms: [term] }) =>
        kind === 'speaker' ? speaker === term : text.includes(term),
      );
    const idsOf = (remarks) => remarks.map(({ speechId }) => speechId);
    expect(idsOf(timelineOf(app.feed.store.getState().tracks, follows()).remarks)).toEqual(
      idsOf(archive.remarks.filter(isFollowed).sort(newestFirst)),
    );
    expect(background).toEqual([]);

    const { requests } = library;
    expect(new Set(requests.flatMap(({ fault }) => fault ?? []))).toEqual(new Set(Object.keys(FAULTS)));
    // The first retry comes 2 s after a fault; any other request waits 3 s.
    const tooSoon = requests
      .slice(1)
      .filter(({ startedAt }, i) => !(startedAt - requests[i].endedAt >= (requests[i].fault ? 2000 : 3000)));
    expect(tooSoon).toEqual([]);
  },
  240_000,
);
