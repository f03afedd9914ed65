import { useState } from "react";
import { shallow } from "zustand/shallow";

import { wishProblems } from "@/src/domain/inputRules";
import { MAX_WISHES } from "@/src/domain/limits";
import type { Framing } from "@/src/domain/pictureFraming";
import { isScrollingScreenshot } from "@/src/domain/pictureSizes";
import { BLANK_WISH, type Wish, type WishFields } from "@/src/domain/records";
import { withTypedTitle } from "@/src/domain/sharedTitle";
import { automaticTitle, typedTitleOf, withTitle } from "@/src/domain/wishTitles";
import { useOnOpening } from "@/src/hooks/useOnOpening";
import { usePictureForm, type PhotoTaker } from "@/src/hooks/usePictureForm";
import type { PhotoSource } from "@/src/services/pickerService";
import { addWish, editWish } from "@/src/store/actions/wishActions";
import { useFamily } from "@/src/store/familyStore";
import { rememberWishForm } from "@/src/store/pictures/interruptedForms";
import { waitingScreenshotOf } from "@/src/store/pictures/longScreenshots";
import { addPhotoWishes } from "@/src/store/pictures/photoBatchActions";
import { keepPhoto } from "@/src/store/pictures/pictureActions";

import type { PictureSource } from "../pictureSources";
import { useManyPhotos } from "./useManyPhotos";
import { useOriginal } from "./useOriginal";

export type WishTarget = {
  postboxId: string;
  wishId: string | null;
  startWith?: PictureSource | "interruptedPick" | "longScreenshot";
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

/** Blank, but for what differs from the saved wish. */
function changesIn(fields: WishFields, saved: WishFields): WishFields {
  const changes = Object.entries(fields).filter(
    ([name, it]) => it !== saved[name as keyof WishFields],
  );
  return { ...BLANK_WISH, ...Object.fromEntries(changes) };
}

export function useWishForm({ postboxId, startWith, ...target }: WishTarget, wishes: Wish[]) {
  const [wishId, setWishId] = useState(target.wishId);
  const own = wishes.find(({ id }) => id === wishId);
  const [interrupted] = useState(() => {
    const kept = startWith === "interruptedPick" && useFamily.getState().interruptedWish;
    return kept ? fieldsOf(kept.fields) : undefined;
  });
  const saved = own ? fieldsOf(own) : BLANK_WISH;
  const original = useOriginal();
  const { fields, setFields, work, change, ...form } = usePictureForm<WishFields>({
    saved,
    interrupted,
    remember: (typed) => {
      const marked = { ...typed, isTitleTyped: typed.title !== "" };
      return rememberWishForm({ postboxId, wishId, fields: marked });
    },
    pictureIn: ({ picturePath }) => picturePath,
    postboxId,
    // After Cut another the form behind the trim screen is blank, so Back goes to the list.
    stepCloser: ({ picturePath }) => (original.page && picturePath ? original.close : undefined),
  });
  const [wasRefused, setWasRefused] = useState(false);

  // A photo that is about to be added brings a title too.
  const findProblems = (comingPhoto: string | null = null) => {
    const picturePath = fields.picturePath ?? comingPhoto;
    return wishProblems(withTitle({ ...fields, picturePath }, wishes, own), own?.link);
  };
  const checkFields = (comingPhoto?: string) => {
    const areFine = Object.keys(findProblems(comingPhoto)).length === 0;
    if (!areFine) setWasRefused(true);
    return areFine;
  };
  const store = (wish: WishFields) => {
    if (wishId) editWish(postboxId, wishId, wish);
    else setWishId(addWish(postboxId, wish));
  };
  const save = (photos?: string[]) => {
    if (!checkFields(photos?.[0])) return;
    void form.saveAndLeave(() => {
      const isForFirstPhoto = photos && fields.picturePath === null;
      if (!isForFirstPhoto) store(fields);
      if (photos) void addPhotoWishes(postboxId, photos, isForFirstPhoto ? fields : BLANK_WISH);
    });
  };
  const manyPhotos = useManyPhotos(postboxId, save);

  const takePhotos: PhotoTaker = async (job, addresses) => {
    if (addresses.length > 1) return manyPhotos.take(addresses);
    const [address] = addresses;
    const picture = address && (await keepPhoto(job, address));
    if (!picture) return;
    change({ picturePath: picture.name });
    original.keep({ address });
    if (isScrollingScreenshot(picture.size)) await original.open(job, { address });
  };

  useOnOpening(() => {
    if (interrupted) void form.resume(takePhotos);
    if (startWith === "library") void form.pick(startWith, takePhotos, MAX_WISHES);
    if (startWith === "camera") void form.pick(startWith, takePhotos);
    const screenshot = waitingScreenshotOf(wishId);
    if (!screenshot) return;
    const { address } = screenshot;
    original.keep({ address });
    screenshot.forget();
    void work.run((job) => original.open(job, { address }));
  });

  return {
    fields,
    problems: wasRefused ? findProblems(manyPhotos.ready?.[0]) : {},
    work,
    original,
    roomQuestion: manyPhotos.roomQuestion,
    /** They wait only if something that was typed meanwhile has to be put right. */
    hasWaitingPhotos: wasRefused && manyPhotos.ready !== undefined,
    isNew: wishId === null,
    /** A long screenshot was saved only to keep its place until it is trimmed, so it does not count. */
    savedPicture: startWith === "longScreenshot" ? null : saved.picturePath,
    automaticTitle: automaticTitle(fields.picturePath, wishes, own),
    change,
    checkFields,
    typeTitle: (title: string) => setFields((current) => withTypedTitle(current, title)),
    pickPhoto: (source: PhotoSource) => form.pick(source, takePhotos),
    pickOriginal: (framing: Framing) =>
      form.pick(
        "library",
        async (job, [address]) => address && original.swap(job, address, framing),
      ),
    /** A toy, or no picture. */
    replacePicture: (picturePath: string | null) => {
      work.stop();
      original.drop();
      change({ picturePath });
    },
    save: () => save(manyPhotos.ready),
    /** `isBeside` leaves the saved wish as it is, and makes a new one of the changes. */
    saveAndStartAnother: (picturePath: string, isBeside = false) => {
      const wish = { ...fields, picturePath };
      if (isBeside) addWish(postboxId, changesIn(wish, saved));
      else if (!shallow(wish, saved)) store(wish);
      setWishId(null);
      setFields(BLANK_WISH);
      setWasRefused(false);
    },
    leave: () => void form.saveAndLeave(() => undefined),
  };
}
