import { announcedAddresses, bareAddress, pastedOnce } from "./addressFinding";
import { TEXT_LIMITS } from "./limits";
import { Refusal } from "./refusal";
import {
  isBlank,
  isTooBigToStore,
  lengthProblem,
  withoutExcessAccents,
  withoutPlaceholders,
  withPlainLineBreaks,
} from "./text";

type LinkReading = { address: string | null; problem?: string };

const PROBLEMS = {
  notALink: "That doesn't look like a website address. Try one like www.shop.example/bike.",
  scheme: "Only website links can be saved. They start with http:// or https://.",
  several: "There is more than one address here. Keep just the one you want.",
  unclear:
    "It isn't clear where this address ends. Copy it again from the browser, with nothing after it.",
  userName: "This address has a user name or password in it, so it can't be saved.",
  control: "This address has hidden characters in it. Try copying it again.",
};

// Persian and Indic words are spelt with joiners, so those count as hidden only after ASCII.
const HIDDEN =
  /[\u0000-\u001f\u007f-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]|[!-~][\u200c\u200d]/;
const OTHER_SCHEME =
  /^\W{0,9}(?:(?:javascript|vbscript|data|file|blob|mailto|tel|sms|intent|view-source):\S|(?!https?:)[a-z][a-z\d+.-]{0,30}:\/\/)/i;
// "www.shop" is what is left when a keyboard puts a space after the next dot.
const WHOLE_HOST = /^(?!www\.[^.]*\.?$).*[^.]\.[^.]/;
// Keyboards and messengers add it to ® and ™. The shop's own address has none.
const EMOJI_STYLE = /\ufe0f/g;

function addressesIn(pasted: string) {
  const text = pastedOnce(pasted);
  const announced = announcedAddresses(text);
  const bare = bareAddress(text);
  // "shop.example/go?to=https://…" is one address, and "Shop.example/Toys: https://…" the second.
  return bare && announced.every(({ address }) => bare.address.includes(address))
    ? [bare]
    : announced;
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

  const text = withoutPlaceholders(withPlainLineBreaks(typed)).trim();
  if (OTHER_SCHEME.test(text)) return refused(PROBLEMS.scheme);
  const [found, ...others] = addressesIn(text);
  if (found === undefined) return refused(PROBLEMS.notALink);
  if (others.length > 0) return refused(PROBLEMS.several);
  const { address, mayGoOn } = found;
  // Parsing normalises the host, which takes seconds over thousands of accents.
  if (withoutExcessAccents(address) !== address) return refused(PROBLEMS.notALink);
  if (HIDDEN.test(address)) return refused(PROBLEMS.control);

  const url = parse(address.replace(EMOJI_STYLE, ""));
  if (url?.username || url?.password) return refused(PROBLEMS.userName);
  if (!url || !WHOLE_HOST.test(url.hostname)) return refused(PROBLEMS.notALink);
  if (mayGoOn) return refused(PROBLEMS.unclear);
  const problem = tooLong(url.href);
  return problem ? refused(problem) : { address: url.href };
}

/** Checks a link from storage. It has no sentence around it, so its last mark is its own. */
export function acceptStoredLink(link: string) {
  const url = /^https?:\/\//i.test(link) ? parse(link) : undefined;
  if (!url) throw new Refusal(PROBLEMS.scheme);
  if (url.username || url.password) throw new Refusal(PROBLEMS.userName);
  return url.href;
}

export const hostOf = (address: string) => parse(address)?.host ?? address;
