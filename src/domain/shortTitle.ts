import { collectGraphemes } from "unicode-segmenter/grapheme";

import { TEXT_LIMITS } from "./limits";

const WORD_BREAK = /[\s，、。|｜]/;
const OPEN_BRACKET = /\s?[([（【][^)\]）】]*$/;
const LOOSE_END = /(?:[\s,;:|/&+·–—，、：｜-]|\s(?:a|an|and|for|in|of|or|the|to|with)\b)+$/i;

/** As much of a shop's long name for a product as a title holds, ending at a word. */
export function shortTitleOf(name: string) {
  const characters = collectGraphemes(name).slice(0, TEXT_LIMITS.title + 1);
  const lastBreak = characters.map((character) => WORD_BREAK.test(character)).lastIndexOf(true);
  // Chinese, Japanese and Thai put no space between words.
  const end = lastBreak >= TEXT_LIMITS.title / 2 ? lastBreak : TEXT_LIMITS.title;
  const words = characters.slice(0, end).join("");
  return words.replace(OPEN_BRACKET, "").replace(LOOSE_END, "") || words;
}
