import type { LastChange } from "./records";

/** Whether a wish or a draft was made or changed after the last of its postbox's `seals`. */
export const isChangedSinceSeal = (
  { sealsBefore, updatedAt }: LastChange,
  seals: { sealedAt: string }[],
) =>
  sealsBefore === undefined
    ? seals.every(({ sealedAt }) => updatedAt > sealedAt)
    : sealsBefore >= seals.length;
