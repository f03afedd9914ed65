import { saveDraft } from "@/src/store/actions/letterActions";
import { createPostbox } from "@/src/store/actions/postboxActions";
import { addWish, toggleFavourite } from "@/src/store/actions/wishActions";
import { useWaitingChanges } from "@/src/store/persistence/waitingChanges";

import { manyWishes, storedFamily } from "../../support/storedFamily";
import { introspectedConfig } from "../config/introspect";
import { storedBytes } from "../fakes/asyncStorage";
import { phone } from "../fakes/phone";
import {
  everythingVisible,
  family,
  launch,
  postboxFields,
  relaunch,
  settle,
  setUpFamily,
  toasts,
  wishFields,
  writeAndSeal,
  startChristmas,
} from "../family";

const LONGEST_LINK = "https://shop.example/".padEnd(2_048, "x");

function fillList(postboxId, character) {
  const longest = wishFields(character.repeat(60), {
    note: character.repeat(200),
    link: LONGEST_LINK,
  });
  for (let count = 0; count < 100; count += 1) addWish(postboxId, longest);
}

test("8 postboxes of 100 longest wishes in a 3-byte script last 10 seasons", async () => {
  phone.databaseCapBytes = introspectedConfig().databaseCapMB * 2 ** 20;
  const ids = await setUpFamily(...[..."一二三四五六七八"].map((name) => name.repeat(20)));
  for (const id of ids) fillList(id, "雪");
  expect(() => createPostbox(postboxFields("Ninth"))).toThrow("up to 8 postboxes");
  expect(() => addWish(ids[0], wishFields("One more"))).toThrow("holds 100 wishes");

  for (let season = 2027; season < 2037; season += 1) {
    for (const id of ids) await writeAndSeal(id, "冬".repeat(10_000));
    await startChristmas();
  }
  await settle();
  expect(useWaitingChanges.getState().waiting).toEqual([]);
  expect(storedBytes()).toBeGreaterThan(25 * 2 ** 20);

  await relaunch();
  const letters = (await everythingVisible()).postboxes.flatMap((postbox) => postbox.letters);
  expect(letters.map(({ body, wishSnapshot }) => [body.length, wishSnapshot.length])).toEqual(
    Array(80).fill([10_000, 100]),
  );
  expect(toasts).toEqual([]);
});

test("the heaviest text that the limits allow still fits in one Android value", async () => {
  phone.databaseCapBytes = Infinity;
  const heaviest = `雪${"\u20d0".repeat(14)}`;
  const [pip] = await setUpFamily("Pip");
  fillList(pip, heaviest);
  await writeAndSeal(pip, heaviest.repeat(10_000));
  const largest = Math.max(...phone.storageLog.map(({ bytes = 0 }) => bytes));
  expect(largest).toBeGreaterThan(1_800_000);
  expect(largest).toBeLessThan(2_000_000);
});

test("launch and an edit cost the same whatever else the family has stored", async () => {
  const child = (nickname, pastLetters) => ({
    nickname,
    wishes: manyWishes(20),
    draft: "Dear Santa",
    pastLetters,
  });
  const costs = [];
  for (const children of [[child("A", 0)], [..."ABCDEFGH"].map((nickname) => child(nickname, 9))]) {
    phone.storage = new Map(Object.entries(storedFamily(children)));
    phone.storageLog = [];
    await launch();
    const atLaunch = phone.storageLog;
    phone.storageLog = [];
    const [{ id, wishes }] = (await everythingVisible()).postboxes;
    phone.storageLog = [];
    toggleFavourite(id, wishes[0].id);
    saveDraft(id, "Dear Santa, hello");
    await settle();
    costs.push({
      atLaunch: atLaunch.map(({ read }) => read),
      edit: phone.storageLog,
      size: family().letterIndex.length,
    });
  }
  expect(costs[1]).toEqual({ ...costs[0], size: 72 });
  expect(costs[0].edit).toHaveLength(2);
});
