import { TEXT_LIMITS } from "./limits";
import { isBlank, isTooBigToStore, lengthProblem } from "./text";

type LinkReading = { address: string | null; problem?: string };

const PROBLEMS = {
  notALink: "That doesn't look like a website address. Try one like www.shop.example/bike.",
  scheme: "Only website links can be saved. They start with http:// or https://.",
  several: "There is more than one address here. Keep just the one you want.",
  userName: "This address has a user name or password in it, so it can't be saved.",
  control: "This address has hidden characters in it. Try copying it again.",
};

// Copying from a message often brings direction marks along at either end.
const STRAY_MARKS =
  /(^|\s)[\u200b-\u200f\u202a-\u202e]+|[\u200b-\u200f\u202a-\u202e]{1,9}(?=\s|$)/g;
const HIDDEN = /[\u0000-\u001f\u007f-\u009f\u200b-\u200f\u202a-\u202e\u2066-\u2069]/;
const OTHER_SCHEME =
  /^(?:(?:javascript|vbscript|data|file|blob|mailto|tel|sms|intent|view-source):\S|(?!https?:)[a-z][a-z\d+.-]{0,30}:\/\/)/i;
// Chinese and Japanese share texts put no space after an address, only their own punctuation.
const ADDRESSES = /(?:https?:\/\/|\bwww\.)[^\s<>"“”«»，。！？、「」【】（）]+/gi;
const BARE_HOST = /^[^\s/:@.]+(?:\.[^\s/:@.]+)*\.[^\s/:@.\d]{2,}(?::\d+)?(?:[/?#]\S*)?$/;
// One address straight after another. One inside another follows a "/", "=" or "%3D".
const RUN_ON_ADDRESS = /(?<=[a-z\d])(?<!%..)(?=https?:\/\/)/gi;
const SENTENCE_MARK = /[.,!?;:'’…]/;
const LONGEST_ENDING = 9;
const BRACKET_PAIRS: Record<string, string> = { ")": "(", "]": "[" };

const occurrences = (text: string, character: string) => text.split(character).length - 1;

/** Drops the punctuation that belongs to the sentence around an address. */
function withoutSentenceEnding(found: string) {
  let address = found;
  for (let dropped = 0; dropped < LONGEST_ENDING; dropped += 1) {
    const last = address.at(-1) ?? "";
    const opener = BRACKET_PAIRS[last];
    const isUnopened = opener && occurrences(address, last) > occurrences(address, opener);
    if (!isUnopened && !SENTENCE_MARK.test(last)) break;
    address = address.slice(0, -1);
  }
  return address;
}

function addressesIn(pasted: string) {
  const firstHalf = pasted.slice(0, pasted.length / 2);
  const isPastedTwice = pasted === firstHalf + firstHalf;
  const text = (isPastedTwice ? firstHalf : pasted).replace(RUN_ON_ADDRESS, " ");
  if (/^https?:\/\/\S+$/i.test(text) || BARE_HOST.test(text)) return [text];
  return [...new Set(text.match(ADDRESSES)?.map(withoutSentenceEnding))];
}

function parse(address: string) {
  try {
    return new URL(/^https?:\/\//i.test(address) ? address : `https://${address}`);
  } catch {
    return undefined;
  }
}

const refused = (problem: string): LinkReading => ({ address: null, problem });

/** Finds the one http(s) address in what was typed or pasted, and normalises it. */
export function readLink(typed: string): LinkReading {
  const tooLong = (text: string) => lengthProblem(text, TEXT_LIMITS.link, "A link");
  if (isTooBigToStore(typed, TEXT_LIMITS.link)) return { address: null, problem: tooLong(typed) };
  if (isBlank(typed)) return { address: null };

  const text = typed.replace(STRAY_MARKS, "$1").trim();
  if (OTHER_SCHEME.test(text)) return refused(PROBLEMS.scheme);
  const [address, ...others] = addressesIn(text);
  if (address === undefined) return refused(PROBLEMS.notALink);
  if (others.length > 0) return refused(PROBLEMS.several);
  if (HIDDEN.test(address)) return refused(PROBLEMS.control);

  const url = parse(address);
  if (url?.username || url?.password) return refused(PROBLEMS.userName);
  if (!url || !/[^.]\.[^.]/.test(url.hostname)) return refused(PROBLEMS.notALink);
  const problem = tooLong(url.href);
  return problem ? refused(problem) : { address: url.href };
}

export const hostOf = (address: string) => parse(address)?.host ?? address;
