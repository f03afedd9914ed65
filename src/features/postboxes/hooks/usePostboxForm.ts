import { useState } from "react";

import { DEFAULT_AVATAR, AVATAR_IDS, type AvatarId } from "@/src/domain/avatars";
import { nicknameProblem } from "@/src/domain/inputRules";
import type { Postbox, PostboxFields } from "@/src/domain/records";
import { useOnOpening } from "@/src/hooks/useOnOpening";
import { usePictureForm, type PhotoTaker } from "@/src/hooks/usePictureForm";
import { createPostbox, editPostbox, nicknamesBesides } from "@/src/store/actions/postboxActions";
import { useFamily } from "@/src/store/familyStore";
import { rememberPostboxForm } from "@/src/store/pictures/interruptedForms";
import { keepPhoto } from "@/src/store/pictures/pictureActions";

/** Each child starts with an avatar of their own. */
function unusedAvatar() {
  const taken = useFamily.getState().postboxes.map(({ avatarId }) => avatarId);
  return AVATAR_IDS.find((id) => !taken.includes(id)) ?? DEFAULT_AVATAR;
}

export function usePostboxForm(postbox: Postbox | undefined, wasInterrupted: boolean) {
  const [{ saved, interrupted }] = useState(() => ({
    saved: {
      nickname: postbox?.nickname ?? "",
      avatarId: postbox?.avatarId ?? unusedAvatar(),
      photoPath: postbox?.photoPath ?? null,
    },
    interrupted: wasInterrupted ? useFamily.getState().interruptedPostbox?.fields : undefined,
  }));
  const { fields, work, change, ...form } = usePictureForm<PostboxFields>({
    saved,
    interrupted,
    remember: (typed) => rememberPostboxForm({ postboxId: postbox?.id ?? null, fields: typed }),
    pictureIn: ({ photoPath }) => photoPath,
    postboxId: postbox?.id ?? null,
  });
  const [problem, setProblem] = useState<string>();

  const takePhoto: PhotoTaker = async (job, [address]) => {
    const picture = address && (await keepPhoto(job, address));
    if (picture) change({ photoPath: picture.name });
  };
  useOnOpening(() => void (interrupted && form.resume(takePhoto)));

  return {
    fields,
    problem,
    work,
    typeNickname: (nickname: string) => {
      change({ nickname });
      setProblem(undefined);
    },
    chooseAvatar: (avatarId: AvatarId) => {
      work.stop();
      change({ avatarId, photoPath: null });
    },
    chooseFromLibrary: () => form.pick("library", takePhoto),
    save: () => {
      const found = nicknameProblem(fields.nickname, nicknamesBesides(postbox?.id));
      setProblem(found);
      if (found !== undefined) return;
      void form.saveAndLeave(() =>
        postbox ? editPostbox(postbox.id, fields) : createPostbox(fields),
      );
    },
  };
}
