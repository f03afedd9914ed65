import { useState } from "react";

import { trimOf, type Framing } from "@/src/domain/pictureFraming";
import { isSameTrim, UNTRIMMED, type Frame } from "@/src/domain/pictureTrim";
import { requireRoomForWish } from "@/src/store/actions/wishActions";
import { copyStoredPicture, keepCut } from "@/src/store/pictures/pictureActions";
import { releasePictures } from "@/src/store/pictures/pictureCleanup";
import { attempt, showToast } from "@/src/store/ui/toastStore";

import type { Page } from "./useOriginal";
import type { WishForm } from "./useWishForm";

/** A wish that Cut another has saved, and where in which file it was. */
export type Cut = { picturePath: string; frame: Frame; address: string | undefined };

/** Turn and trim, Done and Cut another, for the wish in `form`. */
export function useCutting(postboxId: string, form: WishForm) {
  const { original, work, fields } = form;
  const [allCuts, setCuts] = useState<Cut[]>([]);
  // Cut another leaves the form without a picture, until Done gives it one.
  const isBetweenCuts = fields.picturePath === null;

  const isAlreadyCut = (page: Page, framing: Framing) =>
    isSameTrim(
      trimOf(framing, page.size),
      original.framing ? trimOf(original.framing, page.size) : UNTRIMMED,
    );

  const cut = (page: Page, framing: Framing, use: (picturePath: string) => void) =>
    attempt(() => {
      if (form.isNew) requireRoomForWish(postboxId);
      return work.run(async (job) => {
        const picture = await keepCut(job, page.bitmap, trimOf(framing, page.size));
        if (!picture) return;
        use(picture.name);
        original.noteCut(framing);
      });
    });

  return {
    cuts: allCuts.filter(({ address }) => address === original.address),

    start: () =>
      work.run(async (job) => {
        if (original.address) return original.open(job, original.address, original.framing);
        const copy = fields.picturePath && (await copyStoredPicture(job, fields.picturePath));
        if (!copy) return;
        original.keep(copy);
        await original.open(job, copy);
      }),

    finish: (page: Page, framing: Framing) => {
      if (isAlreadyCut(page, framing)) return isBetweenCuts ? form.leave() : original.close();
      void cut(page, framing, (picturePath) => {
        form.change({ picturePath });
        original.close();
      });
    },

    cutAnother: (page: Page, framing: Framing) => {
      if (isBetweenCuts && isAlreadyCut(page, framing)) {
        return showToast("That one is on your list. Move to your next wish.");
      }
      // The editor shows what is wrong with them.
      if (!isBetweenCuts && !form.checkFields()) return original.close();
      void cut(page, framing, (picturePath) => {
        try {
          form.saveAndStartAnother(picturePath);
        } finally {
          releasePictures([picturePath], postboxId);
        }
        const { frame } = trimOf(framing, page.size);
        setCuts((earlier) => [...earlier, { picturePath, frame, address: original.address }]);
      });
    },
  };
}
