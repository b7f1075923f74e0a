import { compareText, FRONT_MATTER_SPEAKER, HOUSES, type Remark } from '../records/remark.ts';
import { PAGE_SIZE, SourceError, type MinutesSource, type RemarkQuery } from './source.ts';

const houseRank = ({ house }: Remark): number => HOUSES.findIndex((name) => name === house);

function libraryOrder(a: Remark, b: Remark): number {
  return (
    compareText(b.date, a.date) ||
    houseRank(a) - houseRank(b) ||
    compareText(a.issueId, b.issueId) ||
    a.speechOrder - b.speechOrder
  );
}

function filterFor(query: RemarkQuery): (remark: Remark) => boolean {
  const split = (text = ''): string[] => text.split(' ').filter(Boolean);
  const anyIn = (parts: readonly string[], ...fields: (string | null)[]): boolean =>
    parts.length === 0 || parts.some((part) => fields.some((field) => field?.includes(part)));
  const words = split(query.words);
  const meetingNames = split(query.meetingName);
  const speakers = query.frontMatter ? [FRONT_MATTER_SPEAKER] : (query.speakers ?? []);
  const exact = (['house', 'session', 'issueId', 'role'] as const).filter((field) => query[field]);
  return (remark) =>
    remark.date >= (query.from ?? '') &&
    remark.date <= (query.until ?? '9999') &&
    exact.every((field) => remark[field] === query[field]) &&
    anyIn(speakers, remark.speaker, remark.speakerReading) &&
    anyIn(meetingNames, remark.meetingName) &&
    (!query.group || anyIn([query.group], remark.group)) &&
    (!query.position || anyIn([query.position], remark.position)) &&
    words.every((word) => remark.speechOrder > 0 && remark.text.includes(word));
}

/** Searches the given remarks by the library's rules. They are read anew at each search. */
export function createMemorySource(readRemarks: () => readonly Remark[]): MinutesSource {
  return {
    async search({ skip = 0, size = PAGE_SIZE, ...query }, options) {
      if (options?.signal?.aborted) throw new SourceError('abandoned');
      const hits = readRemarks().filter(filterFor(query)).sort(libraryOrder);
      if (skip >= Math.max(hits.length, 1)) throw new SourceError('out-of-range');
      return { total: hits.length, remarks: hits.slice(skip, skip + size) };
    },
  };
}
