import { useState } from "react";

import { wishProblems } from "@/src/domain/inputRules";
import { MAX_WISHES } from "@/src/domain/limits";
import { isScrollingScreenshot } from "@/src/domain/pictureSizes";
import { BLANK_WISH, type Wish, type WishFields } from "@/src/domain/records";
import { withTypedTitle } from "@/src/domain/sharedTitle";
import { isBlank } from "@/src/domain/text";
import { automaticTitle, typedTitleOf } from "@/src/domain/wishTitles";
import { useOnOpening } from "@/src/hooks/useOnOpening";
import { usePictureForm, type PhotoTaker } from "@/src/hooks/usePictureForm";
import type { PhotoSource } from "@/src/services/pickerService";
import { addWish, editWish } from "@/src/store/actions/wishActions";
import { openedContents, useFamily } from "@/src/store/familyStore";
import { rememberWishForm } from "@/src/store/pictures/interruptedForms";
import { keepPhoto } from "@/src/store/pictures/pictureActions";

import type { PictureSource } from "../pictureSources";
import { useManyPhotos } from "./useManyPhotos";
import { useOriginal } from "./useOriginal";

export type WishTarget = {
  postboxId: string;
  wishId: string | null;
  startWith?: PictureSource | "interruptedPick";
};

export type WishForm = ReturnType<typeof useWishForm>;

/** The title field holds only what was typed, so an automatic title can follow the picture. */
const fieldsOf = (wish: Wish | WishFields): WishFields => ({
  title: typedTitleOf(wish),
  note: wish.note,
  favourite: wish.favourite,
  link: wish.link ?? "",
  picturePath: wish.picturePath,
});

export function useWishForm({ postboxId, startWith, ...target }: WishTarget, wishes: Wish[]) {
  const [wishId, setWishId] = useState(target.wishId);
  const own = wishes.find(({ id }) => id === wishId);
  const [interrupted] = useState(() => {
    const kept = startWith === "interruptedPick" && useFamily.getState().interruptedWish;
    return kept ? fieldsOf(kept.fields) : undefined;
  });
  const original = useOriginal();
  const { fields, setFields, work, change, ...form } = usePictureForm<WishFields>({
    saved: own ? fieldsOf(own) : BLANK_WISH,
    interrupted,
    remember: (typed) => rememberWishForm({ postboxId, wishId, fields: typed }),
    pictureIn: ({ picturePath }) => picturePath,
    postboxId,
    // After Cut another the form behind the trim screen is blank, so Back goes to the list.
    stepCloser: ({ picturePath }) => (original.page && picturePath ? original.close : undefined),
  });
  const manyPhotos = useManyPhotos(postboxId, form.saveAndLeave);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  const titleFor = (picturePath: string | null, list: Wish[]) =>
    automaticTitle(
      picturePath,
      list,
      list.find(({ id }) => id === wishId),
    );
  const completed = (picturePath: string | null, list = wishes) => ({
    ...fields,
    picturePath,
    title: isBlank(fields.title) ? titleFor(picturePath, list) : fields.title,
  });
  const findProblems = () => wishProblems(completed(fields.picturePath), own?.link);
  const problems = hasTriedSaving ? findProblems() : {};

  const checkFields = () => {
    setHasTriedSaving(true);
    return Object.keys(findProblems()).length === 0;
  };
  const saveWith = (picturePath: string | null) => {
    // Photos being added meanwhile may have taken the number that was shown.
    const wish = completed(picturePath, openedContents(postboxId).wishes);
    if (wishId) editWish(postboxId, wishId, wish);
    else setWishId(addWish(postboxId, wish));
  };

  const takePhotos: PhotoTaker = async (job, addresses) => {
    if (addresses.length > 1) return manyPhotos.take(addresses);
    const [address] = addresses;
    const picture = address && (await keepPhoto(job, address));
    if (!picture) return;
    change({ picturePath: picture.name });
    original.keep(address);
    if (isScrollingScreenshot(picture.size)) await original.open(job, address);
  };

  useOnOpening(() => {
    if (interrupted) void form.resume(takePhotos);
    if (startWith === "library") void form.pick(startWith, takePhotos, MAX_WISHES);
    if (startWith === "camera") void form.pick(startWith, takePhotos);
  });

  return {
    fields,
    problems,
    work,
    original,
    roomQuestion: manyPhotos.roomQuestion,
    isNew: wishId === null,
    automaticTitle: titleFor(fields.picturePath, wishes),
    change,
    checkFields,
    typeTitle: (title: string) => setFields((current) => withTypedTitle(current, title)),
    pickPhoto: (source: PhotoSource) => form.pick(source, takePhotos),
    /** A toy, or no picture. */
    replacePicture: (picturePath: string | null) => {
      work.stop();
      original.drop();
      change({ picturePath });
    },
    save: () => void (checkFields() && form.saveAndLeave(() => saveWith(fields.picturePath))),
    saveAndStartAnother: (picturePath: string) => {
      saveWith(picturePath);
      setWishId(null);
      setFields(BLANK_WISH);
      setHasTriedSaving(false);
    },
    leave: () => void form.saveAndLeave(() => undefined),
  };
}
