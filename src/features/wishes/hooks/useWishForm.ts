import { useEffect, useEffectEvent, useState } from "react";

import { wishProblems } from "@/src/domain/inputRules";
import type { Trim } from "@/src/domain/pictureTrim";
import type { Wish, WishFields } from "@/src/domain/records";
import { withPicture } from "@/src/domain/wishTitles";
import { useLeaveGuard } from "@/src/hooks/useLeaveGuard";
import { usePictureWork } from "@/src/hooks/usePictureWork";
import type { PhotoSource } from "@/src/services/pickerService";
import { useFamily } from "@/src/store/familyStore";
import { choosePhoto, resumeInterruptedPhoto, trimPicture } from "@/src/store/pictureActions";
import { holdPicture } from "@/src/store/pictureCleanup";
import { addWish, editWish, rememberInterruptedWish } from "@/src/store/wishActions";

import type { PictureSource } from "../pictureSources";

export type WishTarget = {
  postboxId: string;
  wishId: string | null;
  startWith?: PictureSource | "interruptedPick";
};

const fieldsOf = (wish: Wish | undefined): WishFields => ({
  title: wish?.title ?? "",
  note: wish?.note ?? "",
  favourite: wish?.favourite ?? false,
  link: wish?.link ?? "",
  picturePath: wish?.picturePath ?? null,
});

const forgetInterruptedWish = () => void rememberInterruptedWish(null);

export function useWishForm({ postboxId, wishId, startWith }: WishTarget, wishes: Wish[]) {
  const [{ saved, position }] = useState(() => {
    const wish = wishes.find(({ id }) => id === wishId);
    return { saved: fieldsOf(wish), position: (wish?.order ?? wishes.length) + 1 };
  });
  const [fields, setFields] = useState(
    () =>
      (startWith === "interruptedPick" && useFamily.getState().interruptedWish?.fields) || saved,
  );
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const [isTrimming, setIsTrimming] = useState(false);

  const setPicture = (picture: string | null) =>
    setFields((current) => withPicture(current, picture, position));
  const pictureWork = usePictureWork(fields.picturePath, setPicture, postboxId);
  const stopPicking = () => {
    forgetInterruptedWish();
    pictureWork.stop();
  };
  const work = { ...pictureWork, stop: stopPicking };

  const pickWith = (pick: () => Promise<string | null>) =>
    work.run(pick).then((hasEnded) => hasEnded && forgetInterruptedWish());
  const pickPhoto = (source: PhotoSource) =>
    pickWith(() => choosePhoto(source, rememberInterruptedWish({ postboxId, wishId, fields })));

  const start = useEffectEvent(() => {
    if (startWith === "library" || startWith === "camera") void pickPhoto(startWith);
    if (startWith !== "interruptedPick") return;
    if (fields.picturePath) holdPicture(fields.picturePath);
    void pickWith(resumeInterruptedPhoto);
  });
  useEffect(() => start(), []);

  const saveAndLeave = useLeaveGuard({
    hasChanges: work.isBusy || JSON.stringify(fields) !== JSON.stringify(saved),
    onDiscard: stopPicking,
    closeStep: isTrimming ? () => setIsTrimming(false) : undefined,
  });

  // With a picture, a wish never needs typing.
  const toSave = withPicture(fields, fields.picturePath, position);
  const problems = hasTriedSaving ? wishProblems(toSave) : {};

  return {
    fields,
    problems,
    work,
    isTrimming,
    pickPhoto,
    change: (change: Partial<WishFields>) => setFields((current) => ({ ...current, ...change })),
    startTrim: () => setIsTrimming(true),
    finishTrim: (original: string, trim: Trim | null) => {
      setIsTrimming(false);
      if (trim) void work.run(() => trimPicture(original, trim));
    },
    save: () => {
      setHasTriedSaving(true);
      if (Object.keys(wishProblems(toSave)).length > 0) return;
      void saveAndLeave(() => {
        if (wishId) editWish(postboxId, wishId, toSave);
        else addWish(postboxId, toSave);
        if (useFamily.getState().interruptedWish) forgetInterruptedWish();
      });
    },
  };
}
