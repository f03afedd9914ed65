/** Turns stored text into records, keeping every good one. */
import type { SealedLetter } from "@/src/domain/records";
import * as shapes from "@/src/domain/recordShapes";

/** `value` is what could be saved; `isWhole` says that this is all there was. */
type Decoded<Value> = { value: Value | null; isWhole: boolean };
export type Decoder<Value> = (json: unknown) => Decoded<Value>;

export function decodeText<Value>(text: string, decoder: Decoder<Value>) {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    json = undefined;
  }
  return decoder(json);
}

const one = <Value>(isGood: shapes.Shape<Value>, json: unknown): Decoded<Value> =>
  isGood(json) ? { value: json, isWhole: true } : { value: null, isWhole: false };

function each<Value>(isGood: shapes.Shape<Value>, json: unknown) {
  if (!Array.isArray(json)) return { value: [], isWhole: false };
  const value = json.filter(isGood);
  return { value, isWhole: value.length === json.length };
}

function eachOnce<Value extends { id: string }>(isGood: shapes.Shape<Value>, json: unknown) {
  const { value, isWhole } = each(isGood, json);
  const distinct = [...new Map(value.map((record) => [record.id, record])).values()];
  return { value: distinct, isWhole: isWhole && distinct.length === value.length };
}

export const decodeSettings = (json: unknown) => one(shapes.isSettings, json);
export const decodePostboxes = (json: unknown) => eachOnce(shapes.isPostbox, json);
export const decodeWishes = (json: unknown) => eachOnce(shapes.isWish, json);
export const decodePostboxState = (json: unknown) => one(shapes.isPostboxState, json);
export const decodeDoors = (json: unknown) => one(shapes.isDoorProgress, json);
export const decodeJournal = (json: unknown) => one(shapes.isJournal, json);
export const decodeInterruptedWish = (json: unknown) => one(shapes.isInterruptedWish, json);
export const decodeInterruptedPostbox = (json: unknown) => one(shapes.isInterruptedPostbox, json);

/** If only its record of the app's sentences is damaged, every word becomes the child's. */
export function decodeDraft(json: unknown) {
  if (shapes.isDraft(json) || typeof json !== "object") return one(shapes.isDraft, json);
  return { ...one(shapes.isDraft, { ...json, appWords: undefined }), isWhole: false };
}

export function decodeLetter(json: unknown): Decoded<SealedLetter> {
  if (!shapes.isLetterHead(json)) return { value: null, isWhole: false };
  const wishes = each(shapes.isFrozenWish, "wishSnapshot" in json && json.wishSnapshot);
  const log = each(shapes.isMailLogEntry, "emailLog" in json && json.emailLog);
  return {
    value: { ...json, wishSnapshot: wishes.value, emailLog: log.value },
    isWhole: wishes.isWhole && log.isWhole,
  };
}

/** The records that can refer to a picture, by the first word of their keys. */
const DECODERS: Record<string, Decoder<unknown>> = {
  postboxes: decodePostboxes,
  wishes: decodeWishes,
  letter: decodeLetter,
  earlyStart: decodePostboxState,
};

/** False if damage may have taken a picture's name out of the text. */
export function isWholeText(key: string, text: string) {
  const decoder = DECODERS[key.split(":")[0] ?? key];
  return !decoder || decodeText(text, decoder).isWhole;
}
