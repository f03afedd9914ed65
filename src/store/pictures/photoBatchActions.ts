/** Several photos become wishes, one after another. Each is saved as soon as it is ready. */
import { isScrollingScreenshot } from "@/src/domain/pictureSizes";
import type { Extent } from "@/src/domain/pictureTrim";
import { BLANK_WISH, type WishFields } from "@/src/domain/records";
import { messageOf } from "@/src/domain/refusal";
import { countInWords, isBlank } from "@/src/domain/text";
import { numberedTitle } from "@/src/domain/wishTitles";
import { discardScratchFile } from "@/src/services/scratchFileService";

import { openedContents } from "../familyStore";
import { keepForTrimming } from "./longScreenshots";
import { closeBatch, usePhotoBatches, type PhotoBatch } from "./photoBatchStore";
import { explainFailure, keepPhoto } from "./pictureActions";
import { releasePictures } from "./pictureCleanup";
import { isWanted, startJob } from "./pictureJobs";
import { addWish } from "../actions/wishActions";
import { attempt, showToast } from "../ui/toastStore";

type Imported = { name: string; size: Extent; address: string };

function addPhotoWish(postboxId: string, typed: WishFields, { name, size, address }: Imported) {
  try {
    const wishId = addWish(postboxId, { ...typed, picturePath: name });
    if (isScrollingScreenshot(size))
      keepForTrimming({ postboxId, wishId, picturePath: name, address });
    else discardScratchFile(address);
  } finally {
    releasePictures([name], postboxId);
  }
}

/** What was typed is kept even if no photo came to go with it. */
function addWordsAlone(postboxId: string, typed: WishFields) {
  if ([typed.title, typed.note, typed.link].every(isBlank)) return;
  const title = isBlank(typed.title)
    ? numberedTitle(openedContents(postboxId).wishes)
    : typed.title;
  addWish(postboxId, { ...typed, title });
}

/** `typed` goes to the first wish. */
export async function addPhotoWishes(postboxId: string, addresses: string[], typed = BLANK_WISH) {
  const job = startJob(addresses);
  let unsaved = typed;
  let batch: PhotoBatch = { job, total: addresses.length, place: 0, failures: [] };
  const show = (change: Partial<PhotoBatch>) => {
    batch = { ...batch, ...change };
    if (isWanted(job)) usePhotoBatches.setState({ [postboxId]: batch });
  };

  try {
    for (const address of addresses) {
      show({ place: batch.place + 1 });
      const picture = await keepPhoto(job, address).catch((error: unknown) => {
        const { message } = explainFailure(error);
        show({ failures: [...batch.failures, { place: batch.place, message }] });
      });
      if (picture) {
        addPhotoWish(postboxId, unsaved, { ...picture, address });
        unsaved = BLANK_WISH;
      }
      if (!isWanted(job)) break;
    }
  } catch (error) {
    // The list was filled meanwhile.
    const left = countInWords(batch.total - batch.place + 1, "picture was", "pictures were");
    showToast(`${left} not added. ${messageOf(error)}`);
  }
  if (isWanted(job)) closeBatch(postboxId);
  await attempt(() => addWordsAlone(postboxId, unsaved));
}
