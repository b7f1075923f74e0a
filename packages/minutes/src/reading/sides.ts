import { isChair } from '../records/label.ts';
import { isFrontMatter, type Remark } from '../records/remark.ts';
import { endsQuestions } from './cues.ts';
import { isAnswerer } from './standing.ts';

export type Side = 'left' | 'right';

/** By `speechOrder`. The chair and record 0 have no side. */
export type Sides = ReadonlyMap<number, Side>;

/** What one person says before anyone but the chair speaks. */
interface Stint {
  speaker: string;
  orders: number[];
  answers: boolean;
  followsQuestionsEnd: boolean;
  side?: Side;
}

const opposite = (side: Side): Side => (side === 'left' ? 'right' : 'left');

function stintsOf(run: readonly Remark[], given: Sides): Stint[] {
  const stints: Stint[] = [];
  let followsQuestionsEnd = false;
  for (const remark of run) {
    followsQuestionsEnd ||= endsQuestions(remark);
    if (isChair(remark) || isFrontMatter(remark)) continue;
    let stint = stints.at(-1);
    if (stint?.speaker !== remark.speaker) {
      stint = { speaker: remark.speaker, orders: [], answers: isAnswerer(remark), followsQuestionsEnd };
      stints.push(stint);
    }
    stint.orders.push(remark.speechOrder);
    stint.side ??= given.get(remark.speechOrder);
    followsQuestionsEnd = false;
  }
  return stints;
}

function sideByPart(stints: readonly Stint[], index: number): Side | undefined {
  const answersAt = (offset: number): boolean => stints[index + offset]?.answers ?? false;
  if (answersAt(0)) return 'right';
  // The last one loaded may be the next questioner, whose answer is on the next page.
  const mayBeAsking = index === stints.length - 1 && answersAt(-2);
  const opensQuestions =
    stints[index]?.followsQuestionsEnd && stints[index + 2]?.speaker === stints[index]?.speaker;
  return answersAt(1) || answersAt(-1) || mayBeAsking || opensQuestions ? 'left' : undefined;
}

/**
 * Sides for an unbroken run of remarks: the questioner on the left, those answering on the right, and
 * among members only, a change of side with each change of speaker. The result holds all of `given`
 * unchanged, so pass the last result back in whenever the run grows at either end.
 */
export function assignSides(run: readonly Remark[], given: Sides = new Map()): Sides {
  const stints = stintsOf(run, given);
  const firstGiven = stints.findIndex(({ side }) => side);
  stints.forEach((stint, index) => (stint.side ??= sideByPart(stints, index)));

  // Earlier remarks alternate backwards from what is already on screen, and later ones forwards.
  let side: Side = 'right';
  for (const stint of stints.slice(0, firstGiven + 1).reverse()) side = stint.side ??= opposite(side);
  side = 'right';
  const sides = new Map(given);
  for (const stint of stints) {
    side = stint.side ??= opposite(side);
    for (const order of stint.orders) if (!sides.has(order)) sides.set(order, side);
  }
  return sides;
}
