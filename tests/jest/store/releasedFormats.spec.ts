import { sheetOfDraft } from "@/src/domain/letters/sheet";
import { stampOf } from "@/src/domain/letters/stamps";
import { editPostbox, unlockList } from "@/src/store/actions/postboxActions";
import { planNextChristmas, startNextChristmas } from "@/src/store/actions/seasonActions";

import { restoreFamilyOf } from "../../support/releasedFamilies";
import { phone } from "../fakes/phone";
import {
  everythingVisible,
  filesIn,
  filesReferredToBy,
  postboxFields,
  relaunch,
  storedRecords,
  toasts,
  writeAndSeal,
} from "../family";

test("a family stored by 1.0.0 opens whole", async () => {
  const { records, pictures } = restoreFamilyOf("1.0.0");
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

describe("a family stored by 1.1.0", () => {
  let records, pictures, pip, juno;

  beforeEach(async () => {
    jest.setSystemTime(new Date(2027, 11, 6, 12));
    ({ records, pictures } = restoreFamilyOf("1.1.0"));
    await relaunch();
    [pip, juno] = (await everythingVisible()).postboxes;
  });

  test("opens whole, and nothing is rewritten", () => {
    expect([toasts, [...phone.storage], filesIn("documents/")]).toEqual([[], records, pictures]);
    expect([pip, juno]).toMatchObject(storedRecords("postboxes")[0]);
    expect(pip).toMatchObject({
      avatarKind: "photo",
      openedDoors: [1, 3],
      letters: storedRecords("letter:"),
    });
    expect(pip.letters[0].body).toMatch(/^Deer Santer/);
    expect([juno.wishes, pip.wishes]).toEqual(storedRecords("wishes:"));
    expect([juno.draft, pip.draft]).toEqual(storedRecords("draft:").map(({ body }) => body));
  });

  test("has a composed draft that is the child's own now", () => {
    const { body } = sheetOfDraft(juno, storedRecords("draft:")[0], []);
    expect(`${body}\n\nMy happiest memory this year is `).toBe(juno.draft);
  });

  test.each([false, true])(
    "keeps its letters' stamp after new avatars (sealed first: %s)",
    async (sealsFirst) => {
      unlockList(pip.id);
      if (sealsFirst) await writeAndSeal(pip.id, "Third");
      editPostbox(pip.id, postboxFields("Pip"));
      editPostbox(pip.id, { ...postboxFields("Pip"), avatarId: "bell" });
      await relaunch();
      const [after] = (await everythingVisible()).postboxes;
      expect(after.letters.map((letter) => stampOf(letter, after).photoPath)).toEqual(
        Array(sealsFirst ? 3 : 2).fill(pip.photoPath),
      );
      expect(filesIn("documents/")).toEqual(pictures);
    },
  );

  test("starts fresh lists, and only what was sealed goes", async () => {
    const plan = await planNextChristmas();
    expect(plan.losingWords).toMatchObject([{ nickname: "Juno" }]);
    await startNextChristmas(plan, { freshensLists: true });
    expect(storedRecords("wishes:")).toEqual([juno.wishes, []]);
  });
});
