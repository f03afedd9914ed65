import { fullFamilyProblem, nicknameProblem, refuseIf } from "@/src/domain/inputRules";
import { earlierStampOf } from "@/src/domain/letters/stamps";
import type { Postbox, PostboxFields } from "@/src/domain/records";
import { tidyLine } from "@/src/domain/text";
import { now } from "@/src/services/clockService";
import { newPostboxId } from "@/src/services/idService";

import {
  EMPTY_CONTENTS,
  everySealOf,
  existingPostbox,
  postboxesWith,
  useFamily,
} from "../familyStore";
import { requireParent } from "../parentGate";
import { POSTBOXES_KEY, wishesKey } from "../persistence/storageKeys";
import { saveRecords } from "../persistence/storedRecords";
import { releasePictures } from "../pictures/pictureCleanup";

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
  const postbox = existingPostbox(postboxId);
  const earlierStamp = earlierStampOf(postbox, everySealOf(postboxId).length > 0);
  savePostboxes(postboxesWith(postboxId, { ...acceptPostbox(fields, postboxId), earlierStamp }));
  if (postbox.photoPath !== fields.photoPath) releasePictures([postbox.photoPath], postboxId);
}

export function unlockList(postboxId: string) {
  requireParent();
  savePostboxes(postboxesWith(existingPostbox(postboxId).id, { status: "writing" }));
}
