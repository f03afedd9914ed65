import { useState } from "react";

import { framedExtent, trimOf, type Framing } from "@/src/domain/pictureFraming";
import { isBlurryCut } from "@/src/domain/pictureSizes";
import { isSameTrim, UNTRIMMED, type Frame } from "@/src/domain/pictureTrim";
import { BLANK_WISH } from "@/src/domain/records";
import { addWish, requireRoomForWish } from "@/src/store/actions/wishActions";
import { copyStoredPicture, keepCut } from "@/src/store/pictures/pictureActions";
import { releasePictures } from "@/src/store/pictures/pictureCleanup";
import { attempt, showToast } from "@/src/store/ui/toastStore";

import type { Page } from "./useOriginal";
import type { WishForm } from "./useWishForm";

/** A picture that was cut out, and where in which file it was. */
export type Cut = { picturePath: string; frame: Frame; address: string };

/** Turn and trim, Done and Cut another, for the wish in `form`. */
export function useCutting(postboxId: string, form: WishForm) {
  const { original, work, fields, savedPicture } = form;
  const [allCuts, setCuts] = useState<Cut[]>([]);
  const [lastDone, setLastDone] = useState<Cut>();
  const doneCut = lastDone?.picturePath === fields.picturePath ? lastDone : undefined;
  // Cut another leaves the form without a picture, until Done gives it one.
  const isBetweenCuts = fields.picturePath === null;

  const isAlreadyCut = (page: Page, framing: Framing) =>
    isSameTrim(
      trimOf(framing, page.size),
      original.framing ? trimOf(original.framing, page.size) : UNTRIMMED,
    );

  const cut = (page: Page, framing: Framing, take: (made: Cut) => void) =>
    work.run(async (job) => {
      const trim = trimOf(framing, page.size);
      const picture = await keepCut(job, page.bitmap, trim);
      if (!picture) return;
      take({ picturePath: picture.name, frame: trim.frame, address: page.address });
      original.noteCut(framing);
    });

  const count = (made: Cut) => setCuts((earlier) => [...earlier, made]);

  const cutAndSave = (page: Page, framing: Framing, save: (picturePath: string) => void) =>
    cut(page, framing, (made) => {
      try {
        save(made.picturePath);
      } finally {
        releasePictures([made.picturePath], postboxId);
      }
      count(made);
    });

  /** A saved picture stays, and so does a cut taken with Done. Only a page just picked gives way. */
  function cutAnother(page: Page, framing: Framing) {
    const isOnList = isBetweenCuts || fields.picturePath === savedPicture;
    if (isOnList && isAlreadyCut(page, framing)) {
      return showToast("That one is on your list. Move to your next wish.");
    }
    // The editor shows what is wrong with them.
    if (!isBetweenCuts && !form.checkFields()) return original.close();
    if (form.isNew || savedPicture) requireRoomForWish(postboxId);
    const staying = doneCut?.picturePath ?? savedPicture;
    if (!staying) return cutAndSave(page, framing, form.saveAndStartAnother);

    form.saveAndStartAnother(staying, doneCut !== undefined && savedPicture !== null);
    if (doneCut) count(doneCut);
    if (doneCut && isAlreadyCut(page, framing)) return;
    return cutAndSave(page, framing, (picturePath) =>
      addWish(postboxId, { ...BLANK_WISH, picturePath }),
    );
  }

  return {
    cuts: allCuts.filter(({ address }) => address === original.page?.address),

    wouldBlur: (page: Page, framing: Framing) =>
      page.isStoredCopy === true &&
      !isAlreadyCut(page, framing) &&
      isBlurryCut(framedExtent(framing, page.size), page.size),

    start: () =>
      work.run(async (job) => {
        if (original.reopen) return original.reopen(job);
        const address = fields.picturePath && (await copyStoredPicture(job, fields.picturePath));
        if (!address) return;
        const copy = { address, isStoredCopy: true };
        original.keep(copy);
        await original.open(job, copy);
      }),

    finish: (page: Page, framing: Framing) =>
      void attempt(() => {
        if (isAlreadyCut(page, framing)) return isBetweenCuts ? form.leave() : original.close();
        if (form.isNew) requireRoomForWish(postboxId);
        return cut(page, framing, (made) => {
          form.change({ picturePath: made.picturePath });
          setLastDone(made);
          original.close();
        });
      }),

    cutAnother: (page: Page, framing: Framing) => void attempt(() => cutAnother(page, framing)),
  };
}
