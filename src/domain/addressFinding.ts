/**
 * Where an address starts and ends among words. Link-finding libraries add 28 KB of bytecode or
 * more, and still join an emoji to an address and cut one at a space without a word.
 */

export type FoundAddress = {
  /** As it was typed. */
  address: string;
  /** What follows may be more of the address. */
  mayGoOn: boolean;
};

const ADDRESS_START = /https?:\/\/|\bwww\./gi;
const BARE_HOST = /^(?![^/]+www\.)[^/:@.]+(?:\.[^/:@.]+)*\.[^/:@.\d]{2,}(?::\d+)?(?:[/?#].*)?$/;
// One address straight after another. One inside another follows a "/", "=" or "%3D".
const RUN_ON_ADDRESS = /(?<=[a-z\d,;])(?<!%..)(?=https?:\/\/)/gi;

// Chinese, Japanese and Arabic share texts put no space between an address and their punctuation.
const PUNCTUATION = /[，。．｡！？、､；：～…،؛؟۔।॥]/;
const EMOJI = /[©®‼⁉™\u2190-\u2bff\ud83c-\ud83e\ufe0f]/;
// Shops make a page's address from its product's name, with these signs in it.
const BRAND_SIGN = /[©®™]/;
// Arrows, sums, stars and hearts are as likely in such a name as around an address.
const SYMBOL_IN_A_NAME = /^[\u2190-\u22ff\u2460-\u25fc★☆\u2660-\u266f]+\w/;
// After any other mark, only words joined as in an address show that the name goes on.
const MORE_OF_A_NAME = /^[^\s\w\u00c0-\u1fff\u3000-\ud7ff\uff00-\uffef]+[a-z\d]*[-_+%]\w/i;
const SPACE_OR_QUOTE = /[\s<>"`“”„«»‹›•\u202c\u2069]/;
const OPENERS = "([{（［「『【《〈〔";
const CLOSERS = ")]}）］」』】》〉〕";
const SENTENCE_ENDING = /[.,!?;:'‘’*–—\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2068]/;
const LEAD_IN = /['‘*\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2068]/;

const WORD = /[a-z\d\u00c0-\u05ff\u0620-\u1fff\u3040-\ud7ff]/i;
const PAGE_OR_QUERY = /\.(?:html?|php|aspx?|jsp|pdf|jpe?g|png|webp)\b|[?&][\w-]+=/i;
const NEXT_WORD_HAS_PATH = /^\s*[^\s/]*(?:[a-z]\/\w|\/[a-z])/i;

const isAscii = (character: string) => character < "\u0080";
const isBoundary = (character: string) =>
  SPACE_OR_QUOTE.test(character) || PUNCTUATION.test(character) || EMOJI.test(character);

function addressAt(text: string, start: number) {
  const awaited: string[] = [];
  let end = start;
  let isPastHost = false;
  for (let at = start; at < text.length; at += 1) {
    const character = text.charAt(at);
    const closer = CLOSERS[OPENERS.indexOf(character)];
    // Wide brackets belong to an address only among wide letters, or at the start of a part.
    const opensWords = closer && !isAscii(character) && /[a-z\d]/i.test(text.charAt(at - 1));
    const sign = character === "\ufe0f" ? text.charAt(at - 1) : character;
    const isInName = isPastHost && BRAND_SIGN.test(sign);
    if ((isBoundary(character) && !isInName) || opensWords) break;
    isPastHost ||= "/?#".includes(character) && !":/".includes(text.charAt(at - 1));
    if (closer) awaited.push(closer);
    else if (character === awaited.at(-1)) awaited.pop();
    else if (CLOSERS.includes(character)) {
      if (OPENERS[CLOSERS.indexOf(character)] === text[start - 1] || !isAscii(character)) break;
      continue;
    }
    if (!closer && !SENTENCE_ENDING.test(character)) end = at + 1;
  }
  return text.slice(start, end);
}

function mayGoOn(address: string, before: string, after: string) {
  // The rest of its line, or the next line when it was wrapped, up to any other address.
  const rest = /^\n?.*/.exec(after)?.[0].split(ADDRESS_START, 1)[0] ?? "";
  if (PAGE_OR_QUERY.test(rest) || NEXT_WORD_HAS_PATH.test(rest)) return true;
  if (SYMBOL_IN_A_NAME.test(rest) || MORE_OF_A_NAME.test(rest)) return true;
  if (address.endsWith("=") && EMOJI.test(rest.charAt(0))) return true;
  // Among letters of its own script, punctuation is as likely part of a page's name.
  const last = address.slice(-1);
  if (!isAscii(last) && PUNCTUATION.test(rest.charAt(0))) return WORD.test(rest.charAt(1));

  // With nothing before it, "…/red bike" is as likely one address as an address and a remark.
  const endsInPlainWord = /^[A-Z]?[^A-Z\d.]+$/.test(address.split(/[/=]/).pop() ?? "");
  const words = /^[^\S\n]/.test(rest) ? rest.trim().split(/\s+/) : [];
  const readsOn = words.length === 1 || words.every((word) => /^[a-z\d]+$/.test(word));
  return !WORD.test(before) && endsInPlainWord && WORD.test(words[0]?.[0] ?? "") && readsOn;
}

function foundAt(text: string, start: number): FoundAddress {
  const address = addressAt(text, start);
  const after = text.slice(start + address.length);
  return { address, mayGoOn: mayGoOn(address, text.slice(0, start), after) };
}

/** One copy of what was pasted several times over, with nothing between. */
export function pastedOnce(text: string) {
  for (let length = 1; length <= text.length / 2; length += 1) {
    if (text.length % length === 0 && text.startsWith(text.slice(length)))
      return text.slice(0, length);
  }
  return text;
}

/** The addresses that announce themselves with http://, https:// or www. Stops at a second one. */
export function announcedAddresses(pasted: string) {
  const text = pasted.replace(RUN_ON_ADDRESS, " ");
  const found: FoundAddress[] = [];
  let readTo = 0;
  for (const { index } of text.matchAll(ADDRESS_START)) {
    if (index < readTo) continue;
    const address = addressAt(text, index);
    readTo = index + address.length;
    // `foundAt` reads the whole text, so a repeat must not call it.
    if (address !== found[0]?.address) found.push(foundAt(text, index));
    if (found.length > 1) break;
  }
  return found;
}

/** An address such as shop.example/bike, which counts only when it comes first. */
export function bareAddress(text: string) {
  const first = [...text].find(
    (mark) => !isBoundary(mark) && !OPENERS.includes(mark) && !LEAD_IN.test(mark),
  );
  if (first === undefined) return undefined;
  const start = text.indexOf(first);
  const found = foundAt(text, start);
  // "Mr.Potato Head" is words.
  const standsOut =
    found.address.includes("/") || !WORD.test(text.slice(start + found.address.length));
  return standsOut && BARE_HOST.test(found.address) ? found : undefined;
}
