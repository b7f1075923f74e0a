export const MAX_KEYWORD_LENGTH = 30;
export const MAX_OTHER_WORDINGS = 4;
export const MAX_KEYWORDS = 50;
export const MAX_SPEAKERS = 200;

const WIDTH_OFFSET = 0xfee0;
const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
// A keyboard adds one to pick a glyph of 辻 or 葛. The minutes have none.
const VARIATION_SELECTOR = /[\ufe00-\ufe0f]|\udb40[\udd00-\uddef]/g;
const DASH_IN_LATIN = /([a-z\d])[-‐−―](?=[a-z\d])/gi;
// Set upright in one square of the vertical text, these stay narrow: Ｇ20 and Ｆ35, but Ｇ７ and Ｃ１３０.
const LETTER_AND_TWO_DIGITS = /([Ａ-Ｚａ-ｚ])([０-９]{2})(?![０-９])/g;

// The library is not known to fold case, so these are sent as the minutes write them.
const MIXED_CASE_SPELLINGS = [
  'SDGs',
  'iPS',
  'IoT',
  'iDeCo',
  'MaaS',
  'ChatGPT',
  'mRNA',
  'PayPay',
  'TikTok',
  'e―Tax',
  'eLTAX',
  'SaaS',
  'DDoS',
  'iPhone',
  'WiFi',
  'Web',
  'Japan',
];

export function toFullWidth(text: string): string {
  return text.replace(/[!-~]/g, (char) => String.fromCharCode(char.charCodeAt(0) + WIDTH_OFFSET));
}

export function toHalfWidth(text: string): string {
  return text.replace(/[！-～]/g, (char) => String.fromCharCode(char.charCodeAt(0) - WIDTH_OFFSET));
}

/** What was typed, with single ASCII spaces between words and full-width kana. */
export function tidyTerm(typed: string): string {
  return typed
    .replace(INVISIBLE, '')
    .replace(VARIATION_SELECTOR, '')
    .replaceAll('〜', '～')
    .replace(/[\uff61-\uff9f]+/g, (kana) => kana.normalize('NFKC'))
    .replace(/[ぁ-ヺ][\u3099\u309a]/g, (kana) => kana.normalize('NFC'))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Equal for two terms that differ only in case, width or the spaces around their words. */
export function termKey(typed: string): string {
  return tidyTerm(typed).normalize('NFKC').replace(DASH_IN_LATIN, '$1-').toLowerCase();
}

/** Counts 𠮷 as one. */
export function characterCount(text: string): number {
  return [...text].length;
}

function spellLatin(word: string): string {
  const known = MIXED_CASE_SPELLINGS.find((spelling) => spelling.toLowerCase() === word.toLowerCase());
  // A keyboard capitalises a first letter by itself; in a short word that is not a spelling.
  const isAcronym = /^([a-z―]+|[A-Z][a-z―]{1,4})$/.test(word);
  return known ?? (isAcronym ? word.toUpperCase() : word);
}

/** The form to search for: the minutes write Latin letters, digits and signs full-width, and a hyphen as ―. */
export function toMinutesForm(typed: string): string {
  const narrow = toHalfWidth(tidyTerm(typed)).replace(DASH_IN_LATIN, '$1―');
  const wide = toFullWidth(narrow.replace(/[a-z]+(―[a-z]+)*/gi, spellLatin));
  return wide.replace(LETTER_AND_TWO_DIGITS, (_, letter, digits) => letter + toHalfWidth(digits));
}

/** The library stores names without spaces, and reads a space as OR. */
export function tidyName(typed: string): string {
  return tidyTerm(typed).replaceAll(' ', '');
}
