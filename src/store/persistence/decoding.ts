/** Turns stored text into records, keeping every good one. */
import type { Schema } from "yup";

import type { SealedLetter } from "@/src/domain/records";
import * as schemas from "@/src/domain/recordSchemas";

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

const matches = <Value>(schema: Schema<Value>, json: unknown): json is Value =>
  json !== undefined && schema.isValidSync(json, { strict: true });

const one = <Value>(schema: Schema<Value>, json: unknown): Decoded<Value> =>
  matches(schema, json) ? { value: json, isWhole: true } : { value: null, isWhole: false };

function each<Value>(schema: Schema<Value>, json: unknown) {
  if (!Array.isArray(json)) return { value: [], isWhole: false };
  const value = json.filter((item: unknown): item is Value => matches(schema, item));
  return { value, isWhole: value.length === json.length };
}

function eachOnce<Value extends { id: string }>(schema: Schema<Value>, json: unknown) {
  const { value, isWhole } = each(schema, json);
  const distinct = [...new Map(value.map((record) => [record.id, record])).values()];
  return { value: distinct, isWhole: isWhole && distinct.length === value.length };
}

export const decodeSettings = (json: unknown) => one(schemas.settingsSchema, json);
export const decodePostboxes = (json: unknown) => eachOnce(schemas.postboxSchema, json);
export const decodeWishes = (json: unknown) => eachOnce(schemas.wishSchema, json);
export const decodeDraft = (json: unknown) => one(schemas.draftSchema, json);
export const decodeDoors = (json: unknown) => one(schemas.doorsSchema, json);
export const decodeJournal = (json: unknown) => one(schemas.journalSchema, json);
export const decodeInterruptedWish = (json: unknown) => one(schemas.interruptedWishSchema, json);
export const decodeInterruptedPostbox = (json: unknown) =>
  one(schemas.interruptedPostboxSchema, json);

export function decodeLetter(json: unknown): Decoded<SealedLetter> {
  if (!matches(schemas.letterHeadSchema, json)) return { value: null, isWhole: false };
  const wishes = each(schemas.frozenWishSchema, "wishSnapshot" in json && json.wishSnapshot);
  const log = each(schemas.mailLogEntrySchema, "emailLog" in json && json.emailLog);
  return {
    value: { ...json, wishSnapshot: wishes.value, emailLog: log.value },
    isWhole: wishes.isWhole && log.isWhole,
  };
}
