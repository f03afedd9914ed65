/** Several photos become wishes, one after another. Each is saved as soon as it is ready. */
import { BLANK_WISH } from "@/src/domain/records";
import { messageOf } from "@/src/domain/refusal";
import { countInWords } from "@/src/domain/text";
import { automaticTitle } from "@/src/domain/wishTitles";
import { discardScratchFile } from "@/src/services/scratchFileService";

import { openedContents } from "../familyStore";
import { closeBatch, usePhotoBatches, type PhotoBatch } from "./photoBatchStore";
import { explainFailure, keepPhoto } from "./pictureActions";
import { releasePictures } from "./pictureCleanup";
import { isWanted, startJob } from "./pictureJobs";
import { addWish } from "../actions/wishActions";
import { showToast } from "../ui/toastStore";

function addPhotoWish(postboxId: string, picturePath: string) {
  try {
    const title = automaticTitle(picturePath, openedContents(postboxId).wishes);
    addWish(postboxId, { ...BLANK_WISH, title, picturePath });
  } finally {
    releasePictures([picturePath], postboxId);
  }
}

export async function addPhotoWishes(postboxId: string, addresses: string[]) {
  const job = startJob(addresses);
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
      if (picture) addPhotoWish(postboxId, picture.name);
      if (!isWanted(job)) return;
      discardScratchFile(address);
    }
  } catch (error) {
    // The list was filled meanwhile.
    const left = countInWords(batch.total - batch.place + 1, "picture was", "pictures were");
    showToast(`${left} not added. ${messageOf(error)}`);
  }
  closeBatch(postboxId);
}
