// Each pattern is a whole sentence, with no room for a subject: 「財源についてお答えします」 is kept.
const ADDRESSEE = '(?:[^、をが]{0,10}(?:委員|議員|大臣|総理|長)|皆様|皆さん)';
const TODAY = '(?:(?:本日|今日|きょう)[はも]、?)?';
const HUMBLY = 'を?(?:いたし|申し上げ|し|させていただき)ます';
const THANKS = '(?:どうも|大変に?|誠に|本当に)?、?ありがとうございま(?:す|した)';

const COURTESIES = [
  `(?:${ADDRESSEE}、?)?(?:おはようございます|こんにちは)`,
  `(?:${ADDRESSEE}、?)?(?:御(?:質問|答弁|指摘|説明|回答)(?:を?いただき(?:まして)?)?、?)?${THANKS}`,
  `(?:${ADDRESSEE}[のに])?(?:御?質問に)?(?:お答え|御?答弁|御説明)${HUMBLY}`,
  `(?:${ADDRESSEE}、)?${TODAY}(?:どうぞ)?よろしくお願い${HUMBLY}`,
  `${TODAY}(?:このような|貴重な|御)?質問の機会を?(?:(?:与えて)?いただ(?:き|いて|きまして)|頂戴し(?:まして)?)?、?${THANKS}`,
];
const COURTESY = new RegExp(`^(?:${COURTESIES.join('|')})$`);
const INTRODUCTION = /^(?:[^をがには]{2,24}[の、])?(.{1,8})(?:です|でございます|と申します)$/;

function isGreeting(sentence: string, speaker: string): boolean {
  // 「…の問題です」 has the shape of 「…党の山田です」, so the name must be the speaker's own.
  const name = INTRODUCTION.exec(sentence)?.[1];
  return COURTESY.test(sentence) || (name !== undefined && speaker.startsWith(name));
}

/** The text after its opening thanks and self-introduction. The last sentence always stays. */
export function skipGreetings(text: string, speaker: string): string {
  let rest = text;
  for (;;) {
    const end = rest.indexOf('。');
    const after = rest.slice(end + 1).trimStart();
    if (end < 0 || after === '' || !isGreeting(rest.slice(0, end), speaker)) return rest;
    rest = after;
  }
}
