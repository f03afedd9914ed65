/** What the backup, the sweep and deletions do when a picture's use is known, and when it is not. */
import { deleteAllData } from "@/src/store/actions/familyDeletion";
import { editPostbox, unlockList } from "@/src/store/actions/postboxActions";
import { deletePostbox } from "@/src/store/actions/postboxDeletion";
import { deleteWish } from "@/src/store/actions/wishActions";
import { startHousekeeping } from "@/src/store/lifecycle/housekeeping";
import { openPostbox } from "@/src/store/lifecycle/postboxContents";
import { unlockParentMode } from "@/src/store/parentGate";
import { releasePictures, sweepPictures } from "@/src/store/pictures/pictureCleanup";
import { backUpThumbnails } from "@/src/store/pictures/thumbnailBackup";

import { failAfter, isAndroid, phone, setAppState } from "../fakes/phone";
import {
  addPictureWish,
  everythingVisible,
  family,
  filesIn,
  filesReferredToBy,
  launch,
  postboxFields,
  relaunch,
  settle,
  snapshotDisk,
} from "../family";
import { settledFamily } from "./settledFamily";

const STILL_FULL = { step: 0, mode: "full" };

let pip, juno, whole, pictures;

beforeEach(async () => {
  ({ pip, juno } = await settledFamily());
  whole = await everythingVisible();
  pictures = pictureFiles();
});

const pictureFiles = () => filesIn("documents/pictures/");
const backedUp = () => filesIn("documents/thumbnail-backup/");
const backupOf = (files) => files.filter((name) => isAndroid && name.includes(".thumb."));
const filesOf = (place) => filesReferredToBy({ postboxes: [whole.postboxes[place]] });
const keysOf = (kind) => [...phone.storage.keys()].filter((key) => key.startsWith(`santa:${kind}`));
const rewrite = (change) => (key) => phone.storage.set(key, change(phone.storage.get(key)));

function addPicture(name) {
  const files = [`${name}.thumb.webp`, `${name}.webp`];
  for (const file of files) phone.files.set(`documents/pictures/${file}`, Buffer.from("photo"));
  return files;
}

const DAMAGE = {
  "cut short": rewrite((text) => text.slice(0, 40)),
  "overwritten in the middle": rewrite((text) => text.replace(/\w+\.webp/g, "\0\0")),
  "wrong in its pictures' names": rewrite((text) => text.replaceAll(".webp", ".wxbp")),
  gone: (key) => phone.storage.delete(key),
};
const loseFile = (key) => phone.missingValueFiles.add(key);
const failReads = (key) => phone.unreadableKeys.add(key);

describe.each(["wishes:", "letter:", "postboxes"])("the thumbnail backup, with %s", (kind) => {
  test.each(
    Object.entries({
      "failing to read once": (key) => phone.unreadableOnce.add(key),
      unreadable: failReads,
      "listed with no value": loseFile,
      ...DAMAGE,
    }),
  )("%s, loses no thumbnail", async (_how, spoil) => {
    await backUpThumbnails();
    await launch();
    keysOf(kind).forEach(spoil);
    await backUpThumbnails();
    expect([backedUp(), pictureFiles()]).toEqual([backupOf(pictures), pictures]);
  });

  test("unreadable, is completed the next time though nothing has changed", async () => {
    keysOf(kind).forEach(failReads);
    await backUpThumbnails();
    phone.unreadableKeys.clear();
    await backUpThumbnails();
    expect(backedUp()).toEqual(backupOf(pictures));
  });
});

test("one child's unreadable wishes do not keep another's thumbnails out of the backup", async () => {
  failReads(`santa:wishes:${juno}`);
  await backUpThumbnails();
  const photo = whole.postboxes[1].photoPath.replace(".webp", ".thumb.webp");
  expect(backedUp()).toEqual(backupOf([...filesOf(0), photo].sort()));
});

describe.each(Object.entries({ ...DAMAGE, "listed with no value": loseFile }))(
  "sealed letters that are %s",
  (_how, spoil) => {
    beforeEach(() => keysOf("letter:").forEach(spoil));

    test.each([
      ["opened", everythingVisible],
      ["never opened", settle],
    ])("and %s keep their pictures, and no later unused one", async (_opened, open) => {
      await relaunch();
      await open();
      await relaunch();
      addPicture("later");
      await relaunch();
      expect([family().postboxes[0].status, pictureFiles()]).toEqual(["sealed", pictures]);

      await unlockParentMode();
      expect([await deletePostbox(pip, "Pip"), pictureFiles()]).toEqual(["deleted", filesOf(1)]);
    });
  },
);

test.each(Object.entries(DAMAGE).filter(([how]) => how !== "gone"))(
  "letters just found %s keep a deleted wish's picture, unless it is newer",
  async (_how, spoil) => {
    keysOf("letter:").forEach(spoil);
    await launch();
    await unlockParentMode();
    await openPostbox(pip);
    unlockList(pip);
    await addPictureWish(pip, "Ball");
    for (const { id } of family().contents[pip].wishes) deleteWish(pip, id);
    await settle();
    expect(pictureFiles()).toEqual(pictures);
  },
);

describe("deleting a postbox whose wishes cannot be read", () => {
  async function relaunchAndDelete(id, nickname) {
    await relaunch();
    await everythingVisible();
    return deletePostbox(id, nickname);
  }

  test.each(["wishes:", "letter:"])(
    "while another's %s cannot either, says so and finishes on a return to the app",
    async (kind) => {
      [`santa:wishes:${juno}`, ...keysOf(kind)].forEach(failReads);
      expect(await relaunchAndDelete(juno, "Juno")).toBe("picturesMayBeLeft");
      startHousekeeping();
      phone.unreadableKeys.clear();
      setAppState("active");
      await settle();
      expect(pictureFiles()).toEqual(filesOf(0));
    },
  );

  test.each(Object.entries(DAMAGE))(
    "while both lists are %s, says so and spares the other's pictures",
    async (_how, spoil) => {
      keysOf("wishes:").forEach(spoil);
      expect(await relaunchAndDelete(pip, "Pip")).toBe("picturesMayBeLeft");
      expect(pictureFiles()).toEqual(expect.arrayContaining(filesOf(1)));
      expect([await deletePostbox(juno, "Juno"), pictureFiles()]).toEqual(["deleted", []]);
    },
  );

  test("deletes the pictures that the app had already seen in them", async () => {
    keysOf("wishes:").forEach(failReads);
    expect([await deletePostbox(juno, "Juno"), pictureFiles()]).toEqual(["deleted", filesOf(0)]);
  });

  test("needs no free space", async () => {
    failReads(`santa:wishes:${juno}`);
    await relaunch(STILL_FULL);
    await unlockParentMode();
    expect([await deletePostbox(juno, "Juno"), pictureFiles()]).toEqual([
      "nicknameLeft",
      filesOf(0),
    ]);
  });
});

describe("on a full disk", () => {
  beforeEach(() => failAfter(0, "full"));

  /** Leaves the disk as it was when the first file was about to go. */
  async function killBeforeFilesGo(remove) {
    let restoreDisk;
    const aboutToDelete = jest.spyOn(phone.undeletable, "has").mockImplementation((path) => {
      if (path) restoreDisk ??= snapshotDisk();
      return false;
    });
    await remove();
    await settle();
    aboutToDelete.mockRestore();
    restoreDisk();
  }

  describe.each([
    ["still full", STILL_FULL],
    ["with room", null],
  ])("killed before the files go, and relaunched %s", (_disk, fault) => {
    test.each([0, 1])(
      "Delete All Data after %i of Delete Postbox leaves nothing",
      async (count) => {
        if (count > 0) await deletePostbox(pip, "Pip");
        await killBeforeFilesGo(deleteAllData);
        await relaunch(fault);
        expect([phone.files.size, phone.storage.size, family().settings.setupComplete]).toEqual([
          0,
          0,
          false,
        ]);
      },
    );

    test("Delete Postbox leaves none of its pictures", async () => {
      await killBeforeFilesGo(() => deletePostbox(pip, "Pip"));
      await relaunch(fault);
      expect(pictureFiles()).toEqual(filesOf(1));
    });
  });

  test("a photo whose replacement is not saved outlasts another postbox's deletion", async () => {
    editPostbox(juno, postboxFields("Juno"));
    await deletePostbox(pip, "Pip");
    await sweepPictures();
    expect(pictureFiles()).toEqual(filesOf(1));
  });
});

const stamp = { avatarId: null, photoPath: "only.webp" };
const editJson = (key, change) => rewrite((text) => JSON.stringify(change(JSON.parse(text))))(key);

test.each([
  ["a letter's stamp", () => editJson(keysOf("letter:")[0], (letter) => ({ ...letter, stamp }))],
  [
    "a postbox's earlier stamp",
    () => editJson("santa:postboxes", ([one, other]) => [{ ...one, earlierStamp: stamp }, other]),
  ],
  [
    "a wish kept by an early start",
    () => {
      const wishes = [{ ...whole.postboxes[0].wishes[0], picturePath: "only.webp" }];
      phone.storage.set(
        `santa:earlyStart:${pip}:2027`,
        JSON.stringify({ status: "writing", draft: null, doors: null, wishes }),
      );
      editJson("santa:settings", (settings) => ({ ...settings, currentSeason: 2028 }));
    },
  ],
])(
  "a picture that only %s has is kept, backed up and deleted with its postbox",
  async (_what, refer) => {
    const all = [...pictures, ...addPicture("only")].sort();
    refer();
    addPicture("unused");
    await relaunch();
    releasePictures(["only.webp"], pip);
    await settle();
    await backUpThumbnails();
    expect([pictureFiles(), backedUp()]).toEqual([all, backupOf(all)]);

    await unlockParentMode();
    expect(await deletePostbox(pip, "Pip")).toBe("deleted");
    expect([pictureFiles(), backedUp()]).toEqual([filesOf(1), backupOf(filesOf(1))]);
  },
);
