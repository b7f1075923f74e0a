import { splitLabel } from '../records/label.ts';
import type { Matcher } from './matching.ts';

export const EXCERPT_LENGTH = 200;

const GREETING =
  /^\s*(?:はい。|(?:どうも|皆様|皆さん)?、?(?:おはようございます|こんにちは|ありがとうございま(?:す|した))。|[^。]{0,12}(?:お答え(?:を)?(?:いたし|申し上げ|し|させていただき)|よろしくお願い(?:を)?(?:いたし|申し上げ|し))ます。|[^。]{2,20}の[^。、]{2,8}(?:です|でございます|と申します)。|[^。]{0,16}質問の機会[^。]{0,30}。)/;
const SELF_INTRODUCTION = /の[^。、]{2,8}(?:です|でございます|と申します)。$/;

function skipGreetings(body: string, speaker: string): string {
  const greeting = GREETING.exec(body)?.[0];
  if (!greeting) return body;
  const rest = body.slice(greeting.length);
  // 「…の問題です。」 has the shape of 「…党の山田です。」 but is already the subject.
  const isSubject = SELF_INTRODUCTION.test(greeting) && !greeting.includes(speaker.slice(0, 2));
  return isSubject || rest.trim() === '' ? body : skipGreetings(rest, speaker);
}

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
  return clip(skipGreetings(flat, speaker).trimStart(), 0);
}
