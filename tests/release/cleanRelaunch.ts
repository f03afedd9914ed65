import assert from "node:assert/strict";

import { nameOf, roleOf, shownNodes } from "./screenReader";
import { phone } from "../jest/fakes/phone";

/** What has ended well leaves nothing for the next launch to finish, explain or tidy. */
export async function assertCleanRelaunch(app) {
  app.launch();
  await app.find(phone.storage.has("santa:settings") ? "Parent" : "Check Parent Mode");
  // Before the tidying that follows launch, which would hide a leftover.
  await app.wait(1_000);
  const notices = shownNodes(app.tree).filter((node) => roleOf(node) === "alert");
  const scratchFiles = [...phone.files.keys()].filter((path) => path.startsWith("cache/"));
  assert.deepEqual([...notices.map(nameOf), ...scratchFiles], []);
}
