import { splitLabel } from '../records/label.ts';
import { skipGreetings } from './greeting.ts';
import type { Matcher } from './matching.ts';

export const EXCERPT_LENGTH = 200;

function flatten(text: string): string {
  return text
    .replace(/[―─━—]{3,}[◇・]?[―─━—]*/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function clip(text: string, centre: number): string {
  // Only the neighbourhood is split into characters, so a very long remark costs no more.
  const before = [...text.slice(Math.max(0, centre - EXCERPT_LENGTH * 2), centre)];
  const after = [...text.slice(centre, centre + EXCERPT_LENGTH * 2 + 1)];
  if (before.length + after.length <= EXCERPT_LENGTH) return text;
  const lead = Math.min(before.length, Math.max(EXCERPT_LENGTH / 2, EXCERPT_LENGTH - after.length));
  const shown = [...before.slice(before.length - lead), ...after.slice(0, EXCERPT_LENGTH - lead)];
  if (lead < before.length) shown[0] = '…';
  if (EXCERPT_LENGTH - lead < after.length) shown[shown.length - 1] = '…';
  return shown.join('');
}

/** At most 200 characters around the first hit or, with none, from after the label and greeting. */
export function excerptOf({ text, speaker }: { text: string; speaker: string }, findHits: Matcher): string {
  const { label, body } = splitLabel(text);
  const flat = flatten(body);
  const hit = findHits(flat)[0];
  if (hit) return clip(flat, hit.start);
  // The library also searches the label, and the card should show why it is there.
  if (findHits(label).length > 0) return clip(`${label} ${flat}`, 0);
  return clip(skipGreetings(flat, speaker), 0);
}
