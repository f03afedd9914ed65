/** A form is stored while the picker is open, since Android may restart the app behind it. */
import type { InterruptedPostbox, InterruptedWish } from "@/src/domain/records";

import { useFamily } from "../familyStore";
import { tidyScratchFiles } from "./pictureJobs";
import { INTERRUPTED_POSTBOX_KEY, INTERRUPTED_WISH_KEY } from "../persistence/storageKeys";
import { saveRecords } from "../persistence/storedRecords";

export function rememberWishForm(interruptedWish: InterruptedWish) {
  useFamily.setState({ interruptedWish });
  return saveRecords({ [INTERRUPTED_WISH_KEY]: interruptedWish });
}

export function rememberPostboxForm(interruptedPostbox: InterruptedPostbox) {
  useFamily.setState({ interruptedPostbox });
  return saveRecords({ [INTERRUPTED_POSTBOX_KEY]: interruptedPostbox });
}

export function forgetForms() {
  const { interruptedWish, interruptedPostbox } = useFamily.getState();
  if (interruptedWish) void saveRecords({ [INTERRUPTED_WISH_KEY]: null });
  if (interruptedPostbox) void saveRecords({ [INTERRUPTED_POSTBOX_KEY]: null });
  useFamily.setState({ interruptedWish: null, interruptedPostbox: null });
  tidyScratchFiles();
}
