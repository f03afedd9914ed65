import { useWaitingChanges } from "@/src/store/persistence/waitingChanges";
import { flushWrites } from "@/src/store/persistence/writeQueue";
import { showToast } from "@/src/store/ui/toastStore";

/** True from a failed write until a retry works. */
export const useHasUnsavedChanges = () => useWaitingChanges((queue) => queue.isStuck);

export async function retrySaving() {
  if (!(await flushWrites())) showToast("Still not saved. This device may be full.");
}
