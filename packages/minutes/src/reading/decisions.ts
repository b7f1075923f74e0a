import { isChair, splitLabel } from '../records/label.ts';
import type { Remark } from '../records/remark.ts';
import { blocksOf, passageOf, type Block, type Passage } from './blocks.ts';
import { splitSentences, type Sentence } from './sentences.ts';

export interface Quotation extends Passage {
  speechOrder: number;
}

/** The chair's own words, from the count or 御異議なしと認めます to the outcome. */
export interface Decision extends Quotation {
  /** `vote` by standing, hands or ballot; `consent` when nobody objected or no count is recorded. */
  method: 'consent' | 'vote';
  /** The question as the chair put it, since the outcome is often only そのように決しました. */
  proposal: Quotation | null;
}

const CONSENT =
  /^(?:別に)?[御ご]?異議[はがも]?(?:な[しい]|ありませんから|ございませんから).{0,8}(?:認め|よう|さよう)/;
const COUNT =
  /^(?:(?:起立|[挙擧]手)者?(?:多[数數]|少[数數]|[総總]員|全員)|(?:[多少][数數]|過半[数數]|全[会會]一致|[総總]員(?:起立|[挙擧]手))(?:と認め|であります|でございます)|.{0,12}投票の結果を)/;
const OUTCOME =
  /(?:[決决](?:し|まり)ました|(?:[可否議][決决]|承認|採[択擇]|是認)(?:され|せられ|いたし|し)ました|(?:よ[っつ]て|結果)、.{0,60}[当當]選(?:され|せられ)ました)。/;
const CONSEQUENCE =
  /^(?:よ[っつ]て|さよう|そのよう|それでは|では)|(?:[決决]定を?|指名を?|許可)(?:いた|致)?しま(?:す|した)。|取り計らいます。/;
const SETTLED = /[決决]定|[決决]し|取り計ら|指名|許可/;
const QUESTION_PUT =
  /異議(?:は|が)?(?:あり|ござい)ませんか|(?:起立|[挙擧]手)を(?:求め|願い|お願い)|投票ボタンをお押し|白色?票を/;
const NEW_MATTER = /^(?:次に|まず|この際|これより)/;
const SELF_EXPLAINING_LENGTH = 40;

function quote(remark: Remark, first: Passage, last: Passage): Quotation {
  return {
    ...passageOf(remark.text, { start: first.start, end: last.end }),
    speechOrder: remark.speechOrder,
  };
}

/** Whoever presides until a chair is elected has no title to show it, but uses the chair's words. */
function presides(remark: Remark): boolean {
  if (isChair(remark)) return true;
  const opening = splitLabel(remark.text).body.slice(0, 40);
  return /^御異議な[しい]と認めます。|^投票の結果を御?報告いたします。/.test(opening);
}

function lastQuestionPut(remark: Remark, sentences: readonly Sentence[]): Quotation | null {
  const index = sentences.findLastIndex(({ text }) => QUESTION_PUT.test(text));
  const [before, question] = [sentences[index - 1], sentences[index]];
  if (!question) return null;
  const needsLead = question.text.length < SELF_EXPLAINING_LENGTH && !NEW_MATTER.test(question.text);
  const canLead = before?.text.endsWith('。') && !OUTCOME.test(before.text) && !CONSENT.test(before.text);
  return quote(remark, before && needsLead && canLead ? before : question, question);
}

/** Where the ruling that opens at `first` ends: after any tally, on the sentence that gives the outcome. */
function endOfRuling(sentences: readonly Sentence[], first: number): number {
  const opening = sentences[first]?.text ?? '';
  if (SETTLED.test(opening)) return first;
  const isBallot = opening.includes('投票の結果');
  for (let last = first; ; last++) {
    const [sentence, next] = [sentences[last], sentences[last + 1]];
    if (!sentence || !next || OUTCOME.test(sentence.text)) return last;
    const isRuleBetween = next.block - sentence.block > 1;
    if (isRuleBetween || QUESTION_PUT.test(next.text)) return last;
    // Names are set on lines of their own, in the middle of a sentence.
    const isUnfinished = !sentence.text.includes('。');
    const givesOutcome = last === first && (OUTCOME.test(next.text) || CONSEQUENCE.test(next.text));
    if (!isBallot && !isUnfinished && !givesOutcome) return last;
  }
}

/** The decisions announced in one remark. `before` is the remark just before it, which put the question. */
export function decisionsIn(remark: Remark, before?: Remark, blocks?: readonly Block[]): Decision[] {
  if (!presides(remark)) return [];
  const sentences = splitSentences(remark, blocks ?? blocksOf(remark));
  const decisions: Decision[] = [];
  let unread = 0;
  sentences.forEach((sentence, index) => {
    const isCounted = COUNT.test(sentence.text);
    if (index < unread || !(isCounted || CONSENT.test(sentence.text) || OUTCOME.test(sentence.text))) return;
    const last = endOfRuling(sentences, index);
    const proposal =
      index === 0 && before
        ? lastQuestionPut(before, splitSentences(before))
        : lastQuestionPut(remark, sentences.slice(unread, index));
    decisions.push({
      ...quote(remark, sentence, sentences[last] ?? sentence),
      method: isCounted ? 'vote' : 'consent',
      proposal,
    });
    unread = last + 1;
  });
  return decisions;
}

/** Every decision among remarks in the order spoken. A button vote's question is a few remarks back. */
export function decisionsOf(remarks: readonly Remark[]): Decision[] {
  let putIn: Remark | undefined;
  return remarks.flatMap((remark, index) => {
    if (remarks[index - 1]?.speechOrder !== remark.speechOrder - 1) putIn = undefined;
    const decisions = decisionsIn(remark, putIn);
    const rest = remark.text.slice(decisions.at(-1)?.end ?? 0);
    if (QUESTION_PUT.test(rest)) putIn = remark;
    else if (decisions.length > 0 || !isChair(remark)) putIn = undefined;
    return decisions;
  });
}
