import { useState } from "react";

import { DEFAULT_AVATAR, AVATAR_IDS, type AvatarId } from "@/src/domain/avatars";
import { nicknameProblem } from "@/src/domain/inputRules";
import type { Postbox } from "@/src/domain/records";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { usePictureWork } from "@/src/hooks/usePictureWork";
import { useFamily } from "@/src/store/familyStore";
import { choosePhoto } from "@/src/store/pictureActions";
import { createPostbox, editPostbox, nicknamesBesides } from "@/src/store/postboxActions";

/** Each child starts with an avatar of their own. */
function unusedAvatar() {
  const taken = useFamily.getState().postboxes.map(({ avatarId }) => avatarId);
  return AVATAR_IDS.find((id) => !taken.includes(id)) ?? DEFAULT_AVATAR;
}

export function usePostboxForm(postbox: Postbox | undefined) {
  const [initial] = useState(() => ({
    nickname: postbox?.nickname ?? "",
    avatarId: postbox?.avatarId ?? unusedAvatar(),
    photoPath: postbox?.photoPath ?? null,
  }));
  const [nickname, setNickname] = useState(initial.nickname);
  const [avatarId, setAvatarId] = useState(initial.avatarId);
  const [photoPath, setPhotoPath] = useState(initial.photoPath);
  const [problem, setProblem] = useState<string>();
  const work = usePictureWork(photoPath, setPhotoPath, null);

  const fields = { nickname, avatarId, photoPath };
  const hasChanges = work.isBusy || JSON.stringify(fields) !== JSON.stringify(initial);
  const saveAndLeave = useLeaveGuard({ hasChanges });

  return {
    fields,
    problem,
    work,
    typeNickname: (typed: string) => {
      setNickname(typed);
      setProblem(undefined);
    },
    chooseAvatar: (id: AvatarId) => {
      setAvatarId(id);
      work.replace(null);
    },
    chooseFromLibrary: () => work.run(() => choosePhoto("library")),
    save: () => {
      const found = nicknameProblem(nickname, nicknamesBesides(postbox?.id));
      setProblem(found);
      if (found !== undefined || work.isBusy) return;
      void saveAndLeave(() => (postbox ? editPostbox(postbox.id, fields) : createPostbox(fields)));
    },
  };
}
