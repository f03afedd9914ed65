import type { AvatarId } from "@/src/domain/avatars";
import { fullFamilyProblem, nicknameProblem, refuseIf } from "@/src/domain/inputRules";
import type { Postbox } from "@/src/domain/records";
import { Refusal } from "@/src/domain/refusal";
import { isSameNickname, tidyLine } from "@/src/domain/text";
import { now } from "@/src/services/clockService";
import { newPostboxId } from "@/src/services/idService";

import { EMPTY_CONTENTS, existingPostbox, postboxesWith, useFamily } from "./familyStore";
import { askParentAgain, requireParent } from "./parentGate";
import { ownerOf, POSTBOXES_KEY, wishesKey } from "./persistence/storageKeys";
import { saveRecords, storedKeys } from "./persistence/storedRecords";
import { picturesOwnedBy, releasePictures } from "./pictureCleanup";

/** A photo, when there is one, is used in place of the avatar. */
type PostboxFields = { nickname: string; avatarId: AvatarId; photoPath: string | null };

export const nicknamesBesides = (postboxId: string | undefined) =>
  useFamily.getState().postboxes.flatMap(({ id, nickname }) => (id === postboxId ? [] : nickname));

function acceptPostbox({ nickname, avatarId, photoPath }: PostboxFields, postboxId?: string) {
  refuseIf(nicknameProblem(nickname, nicknamesBesides(postboxId)));
  return {
    nickname: tidyLine(nickname),
    avatarKind: photoPath ? "photo" : "builtin",
    avatarId: photoPath ? null : avatarId,
    photoPath,
  } satisfies Partial<Postbox>;
}

function savePostboxes(postboxes: Postbox[], alongside: Record<string, unknown> = {}) {
  void saveRecords({ ...alongside, [POSTBOXES_KEY]: postboxes });
  useFamily.setState({ postboxes });
}

export function createPostbox(fields: PostboxFields) {
  requireParent();
  const { postboxes, settings, contents } = useFamily.getState();
  refuseIf(fullFamilyProblem(postboxes.length));
  const postbox: Postbox = {
    id: newPostboxId(),
    ...acceptPostbox(fields),
    createdAt: now().toISOString(),
    status: "writing",
    season: settings.currentSeason,
  };
  savePostboxes([...postboxes, postbox], { [wishesKey(postbox.id)]: [] });
  useFamily.setState({ contents: { ...contents, [postbox.id]: EMPTY_CONTENTS } });
  return postbox.id;
}

export function editPostbox(postboxId: string, fields: PostboxFields) {
  requireParent();
  const { photoPath } = existingPostbox(postboxId);
  savePostboxes(postboxesWith(postboxId, acceptPostbox(fields, postboxId)));
  if (photoPath !== fields.photoPath) releasePictures([photoPath], postboxId);
}

export function unlockList(postboxId: string) {
  requireParent();
  savePostboxes(postboxesWith(existingPostbox(postboxId).id, { status: "writing" }));
}

const without = <Value>(record: Record<string, Value>, isGone: (key: string) => boolean) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !isGone(key)));

export async function deletePostbox(postboxId: string, typedNickname: string) {
  const { nickname } = existingPostbox(postboxId);
  if (!isSameNickname(nickname, typedNickname)) {
    throw new Refusal(`Type ${nickname} to delete this postbox.`);
  }
  if (!(await askParentAgain("Delete this postbox"))) return false;

  const pictures = await picturesOwnedBy(existingPostbox(postboxId));
  const family = useFamily.getState();
  const isOwn = (key: string) => ownerOf(key) === postboxId;
  const postboxes = family.postboxes.filter(({ id }) => id !== postboxId);
  const removals = storedKeys().flatMap((key) => (isOwn(key) ? [[key, null] as const] : []));
  void saveRecords({ ...Object.fromEntries(removals), [POSTBOXES_KEY]: postboxes }, pictures);
  useFamily.setState({
    postboxes,
    contents: without(family.contents, (id) => id === postboxId),
    letters: without(family.letters, isOwn),
    letterIndex: family.letterIndex.filter(({ key }) => !isOwn(key)),
  });
  return true;
}
