/** A family stored in each format that has shipped. These fixtures are never edited. */
import { readdirSync, readFileSync } from "node:fs";

import { phone } from "../fakes/phone";
import { everythingVisible, filesIn, filesReferredToBy, relaunch, toasts } from "../family";

const FOLDER = "tests/fixtures/format-1";

test("a family stored in format 1 opens whole", async () => {
  const records = Object.entries(JSON.parse(readFileSync(`${FOLDER}/records.json`, "utf8")));
  const pictures = readdirSync(`${FOLDER}/pictures`).sort();
  phone.storage = new Map(records);
  phone.folders.add("documents/pictures");
  for (const name of pictures)
    phone.files.set(`documents/pictures/${name}`, readFileSync(`${FOLDER}/pictures/${name}`));

  await relaunch();
  const visible = await everythingVisible();
  const stored = (kind) =>
    records.filter(([key]) => key.startsWith(`santa:${kind}`)).map(([, text]) => JSON.parse(text));

  expect(toasts).toEqual([]);
  expect(visible.settings).toMatchObject({
    setupComplete: true,
    reminderMode: "daily",
    currentSeason: 2028,
  });
  expect(visible.postboxes).toMatchObject(stored("postboxes")[0]);
  expect(visible.postboxes).toMatchObject([
    {
      nickname: "Pip 🎅",
      status: "sealed",
      draft: "Dear Santa,\n\nThird letter.",
      openedDoors: [2, 1],
      wishes: { length: 4 },
      letters: stored("letter:").reverse(),
    },
    {
      nickname: "Juno",
      status: "writing",
      draft: "Not sealed yet ",
      avatarKind: "photo",
      letters: [],
    },
  ]);
  expect(visible.postboxes[0].letters.map(({ body }) => body)).toEqual([
    "Dear Santa,\n\nThird letter.",
    "Second letter",
    "First letter",
  ]);
  expect(visible.postboxes.map(({ wishes }) => wishes)).toEqual(
    expect.arrayContaining(stored("wishes:")),
  );
  expect([filesIn("documents/"), filesReferredToBy(visible)]).toEqual([pictures, pictures]);
});
