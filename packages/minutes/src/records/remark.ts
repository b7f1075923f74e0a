import { z } from 'zod';

export const HOUSES = ['衆議院', '参議院', '両院'] as const;
export type House = (typeof HOUSES)[number];

/** The library files each meeting's agenda and attendance under this name, as record 0. */
export const FRONT_MATTER_SPEAKER = '会議録情報';

export const daySchema = z.iso.date();
export const issueIdSchema = z.string().regex(/^[0-9A-Za-z]{21}$/);

export const meetingSchema = z.object({
  issueId: z.string(),
  session: z.number(),
  house: z.string(),
  meetingName: z.string(),
  issue: z.string(),
  date: z.string(),
});
export type Meeting = z.infer<typeof meetingSchema>;

/** A remark carries its meeting's fields, so it can stand wherever a `Meeting` is asked for. */
export const remarkSchema = meetingSchema.extend({
  speechId: z.string(),
  speechOrder: z.number(),
  speaker: z.string(),
  speakerReading: z.string().nullable(),
  group: z.string().nullable(),
  position: z.string().nullable(),
  /** 証人, 参考人 or 公述人 from the library, or the title of whoever is chairing. */
  role: z.string().nullable(),
  /** As published, `○` label included. */
  text: z.string(),
});
export type Remark = z.infer<typeof remarkSchema>;

export function isFrontMatter({ speechOrder, speaker }: Remark): boolean {
  return speechOrder === 0 || speaker === FRONT_MATTER_SPEAKER;
}

export function speechIdOf(issueId: string, speechOrder: number): string {
  return `${issueId}_${String(speechOrder).padStart(3, '0')}`;
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function newestFirst(a: Remark, b: Remark): number {
  return compareText(b.date, a.date) || b.speechOrder - a.speechOrder || compareText(a.speechId, b.speechId);
}

export function oldestFirst(a: Remark, b: Remark): number {
  return newestFirst(b, a);
}
