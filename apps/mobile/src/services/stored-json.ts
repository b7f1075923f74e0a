import type { z } from 'zod';

/** Undefined when the text is absent, cut short or of another shape. */
export function parseStored<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
