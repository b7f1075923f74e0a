import { splitLabel } from '../records/label.ts';
import { isFrontMatter, type Remark } from '../records/remark.ts';
import { createMatcher, type Matcher, type Span } from '../text/matching.ts';

/** Offsets are into the text of the remark with this `speechOrder`. */
export interface MeetingHit extends Span {
  speechOrder: number;
}

/** The hits after the label, as offsets into `remark.text`. */
export function hitsInRemark({ text }: Pick<Remark, 'text'>, findHits: Matcher): Span[] {
  const { body } = splitLabel(text);
  const labelLength = text.length - body.length;
  return findHits(body).map(({ start, end }) => ({ start: start + labelLength, end: end + labelLength }));
}

/** Every hit of any of the terms, in the order of the remarks. Record 0 is not searched. */
export function findInRemarks(
  remarks: readonly Remark[],
  terms: readonly string[],
  speaker?: string | null,
): MeetingHit[] {
  const findHits = createMatcher(terms);
  return remarks.flatMap((remark) =>
    isFrontMatter(remark) || (speaker && remark.speaker !== speaker)
      ? []
      : hitsInRemark(remark, findHits).map((hit) => ({ ...hit, speechOrder: remark.speechOrder })),
  );
}
