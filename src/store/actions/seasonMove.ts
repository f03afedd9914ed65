/** The one write behind starting a Christmas and going back from one. */
import type { Postbox, PostboxContents, PostboxState } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";

import { openedContents, useFamily } from "../familyStore";
import { rescheduleReminders } from "./reminderActions";
import { openPostbox } from "../lifecycle/postboxContents";
import * as keys from "../persistence/storageKeys";
import { isUnreadable, refuseIfUnreadable, saveRecords } from "../persistence/storedRecords";

const family = () => useFamily.getState();

export const openEveryPostbox = () =>
  Promise.all(family().postboxes.map(({ id }) => openPostbox(id)));

/** A draft or a list that could not be read is left as it is. */
function recordsFor(postboxId: string, { draft, doors, wishes }: PostboxContents) {
  const hasNewList = JSON.stringify(wishes) !== JSON.stringify(openedContents(postboxId).wishes);
  const draftKey = keys.draftKey(postboxId);
  return {
    ...((draft || !isUnreadable(draftKey)) && { [draftKey]: draft }),
    ...(hasNewList && { [keys.wishesKey(postboxId)]: wishes }),
    [keys.doorsKey(postboxId)]: doors,
  };
}

/** Each goes ahead in a write of its own, since together they could overfill the journal. */
function keepForGoingBack({ id, season, status }: Postbox, next: PostboxContents) {
  const { draft, doors, wishes } = openedContents(id);
  // A draft that goes on into the new season also comes back from there.
  const state: PostboxState = { status, draft: next.draft ? null : draft, doors, wishes };
  void saveRecords({ [keys.earlyStartKey(id, season)]: state });
}

/** Resolves to whether the move is on disk. */
export async function moveFamily(
  season: number,
  stateOf: (postbox: Postbox, contents: PostboxContents) => Promise<PostboxState>,
  { isEarlyStart = false } = {},
) {
  // No read may be left running that would bring a cleared draft back.
  await openEveryPostbox();
  const before = family();
  const moves = await Promise.all(
    before.postboxes.map(async (postbox) => {
      const { status, draft, doors, wishes } = await stateOf(postbox, openedContents(postbox.id));
      return {
        postbox,
        status,
        contents: {
          draft: draft && { ...draft, season },
          doors: doors && { ...doors, season },
          wishes,
        },
      };
    }),
  );
  if (family().postboxes !== before.postboxes || family().contents !== before.contents) {
    throw new Refusal("Something changed just now. Please try again.");
  }

  const postboxes = moves.map(({ postbox, status }) => ({ ...postbox, status, season }));
  const settings = { ...family().settings, currentSeason: season };
  refuseIfUnreadable(keys.POSTBOXES_KEY, keys.SETTINGS_KEY);
  if (isEarlyStart) for (const it of moves) keepForGoingBack(it.postbox, it.contents);
  const saving = saveRecords({
    ...Object.fromEntries(
      moves.flatMap((it) => Object.entries(recordsFor(it.postbox.id, it.contents))),
    ),
    [keys.POSTBOXES_KEY]: postboxes,
    [keys.SETTINGS_KEY]: settings,
  });
  const contents = Object.fromEntries(moves.map((it) => [it.postbox.id, it.contents]));
  useFamily.setState({ settings, postboxes, contents });
  void rescheduleReminders();
  return saving;
}
