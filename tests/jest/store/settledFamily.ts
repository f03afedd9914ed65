import { openDoor } from "@/src/store/actions/doorActions";
import { saveDraft } from "@/src/store/actions/letterActions";
import { editPostbox, unlockList } from "@/src/store/actions/postboxActions";
import { chooseReminders } from "@/src/store/actions/reminderActions";

import {
  addPictureWish,
  family,
  postboxFields,
  replacePicture,
  settle,
  setUpFamily,
  withPhoto,
  writeAndSeal,
} from "../family";

/** Pip has sealed twice and opened a door. Juno has a photo, a wish and an unsealed letter. */
export async function settledFamily() {
  jest.setSystemTime(new Date(2027, 11, 5, 12));
  const [pip, juno] = await setUpFamily("Pip", "Juno");
  await withPhoto(null, (photo) => editPostbox(juno, postboxFields("Juno", photo)));
  await addPictureWish(pip, "Bike");
  await addPictureWish(pip, "Kite");
  await writeAndSeal(pip, "First letter");
  unlockList(pip);
  jest.advanceTimersByTime(60_000);
  await replacePicture(pip, family().contents[pip].wishes[1]);
  await writeAndSeal(pip, "Second letter");
  openDoor(pip, 3);
  await addPictureWish(juno, "Drum");
  saveDraft(juno, "Dear Santa");
  await chooseReminders("daily");
  await settle();
  return { pip, juno };
}
