import { pictureAddress } from "@/src/services/pictureFileService";
import { deleteAllData } from "@/src/store/actions/familyDeletion";
import { deleteWish } from "@/src/store/actions/wishActions";
import { backUpThumbnails } from "@/src/store/pictures/thumbnailBackup";

import { manyWishes, storedFamily } from "../../support/storedFamily";
import { failAfter, isAndroid, phone } from "../fakes/phone";
import { everythingVisible, filesIn, relaunch, settle, snapshotDisk } from "../family";

const BACKUP = "documents/thumbnail-backup/";
const MB = 2 ** 20;

const pictured = (name, count) => manyWishes(count, (at) => ({ picturePath: `${name}${at}.webp` }));
const thumbnailsOf = (wishes) =>
  wishes.map(({ picturePath }) => picturePath.replace(".webp", ".thumb.webp")).sort();

async function openWith(children, thumbnailBytes = 20_000) {
  phone.storage = new Map(Object.entries(storedFamily(children)));
  phone.folders.add("documents/pictures");
  const wishes = children.flatMap((child) => child.wishes);
  for (const { picturePath } of wishes)
    phone.files.set(`documents/pictures/${picturePath}`, Buffer.alloc(9));
  for (const name of thumbnailsOf(wishes))
    phone.files.set(`documents/pictures/${name}`, Buffer.alloc(thumbnailBytes));
  await relaunch();
}

function cloudBytes() {
  const files = [...phone.files].filter(([path]) => path.startsWith(BACKUP));
  const contents = [...files, ...phone.storage].map(([, content]) => Buffer.byteLength(content));
  return contents.reduce((sum, bytes) => sum + bytes, 0);
}

async function restoreFromCloud() {
  phone.files = new Map([...phone.files].filter(([path]) => path.startsWith(BACKUP)));
  phone.folders.delete("documents/pictures");
  await relaunch();
}

test("only Android keeps copies of thumbnails, and no file moves", async () => {
  const wishes = pictured("p", 2);
  await openWith([{ nickname: "Pip", wishes }]);
  const before = filesIn("documents/pictures/");
  await backUpThumbnails();
  expect(filesIn(BACKUP)).toEqual(isAndroid ? thumbnailsOf(wishes) : []);
  expect(filesIn("documents/pictures/")).toEqual(before);
});

if (isAndroid) {
  test("the backup stays under 25 MB, and sealed letters' thumbnails come first", async () => {
    const [writing, sealed] = [pictured("w", 100), pictured("s", 100)];
    const long = { nickname: "Juno", wishes: sealed, sealed: true, draft: "雪".repeat(10_000) };
    await openWith(
      [
        { nickname: "Pip", wishes: writing },
        { ...long, pastLetters: 30 },
      ],
      130_000,
    );
    await backUpThumbnails();
    expect(cloudBytes()).toBeLessThan(20 * MB);
    expect(filesIn(`${BACKUP}s`)).toEqual(thumbnailsOf(sealed));
    expect(filesIn(`${BACKUP}w`).length).toBeGreaterThan(10);
  });

  test("after a cloud restore a thumbnail is found, and outlasts the sweep and later backups", async () => {
    await openWith([{ nickname: "Pip", wishes: pictured("p", 1) }]);
    await backUpThumbnails();
    await restoreFromCloud();
    await backUpThumbnails();
    expect(await pictureAddress("p0.webp")).toBeNull();
    expect(await pictureAddress("p0.thumb.webp")).toContain(BACKUP);
  });

  test("a restored thumbnail that no longer fits the backup is not lost", async () => {
    await openWith([{ nickname: "Pip", wishes: pictured("p", 2) }]);
    await backUpThumbnails();
    await restoreFromCloud();
    phone.files.set(`${BACKUP}p0.thumb.webp`, Buffer.alloc(20 * MB - 20_000));
    await backUpThumbnails();
    expect([filesIn(BACKUP), filesIn("documents/pictures/")]).toEqual([
      ["p0.thumb.webp"],
      ["p1.thumb.webp"],
    ]);
  });

  test("a deleted picture leaves no copy", async () => {
    await openWith([{ nickname: "Pip", wishes: pictured("p", 2) }]);
    await backUpThumbnails();
    const [{ id, wishes }] = (await everythingVisible()).postboxes;
    deleteWish(id, wishes[0].id);
    await settle();
    expect(filesIn("")).toEqual(["p1.thumb.webp", "p1.thumb.webp", "p1.webp"]);
    await deleteAllData();
    await settle();
    expect(filesIn("")).toEqual([]);
  });

  test("a refresh that is cut off is finished by the next", async () => {
    const wishes = pictured("p", 3);
    await openWith([{ nickname: "Pip", wishes }]);
    const restore = snapshotDisk();
    for (let step = 0; step < 3; step += 1) {
      restore();
      await relaunch();
      failAfter(step, "once");
      await backUpThumbnails();
      expect(filesIn(BACKUP)).toHaveLength(step);
      await backUpThumbnails();
      expect(filesIn(BACKUP)).toEqual(thumbnailsOf(wishes));
    }
  });
}
