import { z } from 'zod';
import { splitLabel } from '../records/label.ts';
import { isFrontMatter, type Remark } from '../records/remark.ts';
import { SUMMARY_INPUT_LIMIT } from './protocol.ts';

/** The part that a model writes. */
export const summaryContentSchema = z.object({
  flow: z.string().min(1),
  decisions: z.array(z.string()),
  speakerTraits: z.array(z.object({ speaker: z.string(), trait: z.string() })),
});
export type SummaryContent = z.infer<typeof summaryContentSchema>;

/** The answer to `POST /summaries`. */
export const summarySchema = summaryContentSchema.extend({
  issueId: z.string(),
  truncated: z.boolean(),
  model: z.string(),
  createdAt: z.iso.datetime(),
  status: z.literal('ready'),
});
export type Summary = z.infer<typeof summarySchema>;

export interface SummaryInput {
  input: string;
  truncated: boolean;
}

/** One "speaker: text" line per remark, from the meeting's start, cut on a whole character. */
export function summaryInputOf(remarks: readonly Remark[]): SummaryInput {
  const lines = remarks
    .filter((remark) => !isFrontMatter(remark))
    .map(({ speaker, text }) => `${speaker}: ${splitLabel(text).body.replace(/\s+/g, ' ').trim()}`);
  const characters = [...lines.join('\n')];
  return {
    input: characters.slice(0, SUMMARY_INPUT_LIMIT).join(''),
    truncated: characters.length > SUMMARY_INPUT_LIMIT,
  };
}

export function speakersInInput(input: string): Set<string> {
  return new Set(Array.from(input.matchAll(/^(.+?): /gm), ([, speaker = '']) => speaker));
}
