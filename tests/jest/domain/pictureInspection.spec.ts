import { inspectPicture } from "@/src/domain/pictureInspection";

import { cameraPhoto, quarters } from "../../support/drawnPictures";

const verdictOn = (file) =>
  inspectPicture({
    size: file.length,
    read: async (offset, length) => Uint8Array.from(file.subarray(offset, offset + length)),
  }).then(
    (ifUndecodable) => (ifUndecodable === "notAPicture" ? ifUndecodable : "whole"),
    (problem) => problem.kind,
  );

test.each(["jpeg", "png", "webp", "gif", "avif"])(
  "a %s file is whole, and cut off at every shorter length",
  async (format) => {
    const file = await quarters(60, 40).toFormat(format).toBuffer();
    expect(await verdictOn(file)).toBe("whole");
    expect(await verdictOn(Buffer.concat([file, Buffer.alloc(3_000, 7)]))).toBe("whole");
    const verdicts = new Set();
    for (let length = 12; length < file.length; length += 1)
      verdicts.add(await verdictOn(file.subarray(0, length)));
    expect(verdicts).toEqual(new Set(["cutOff"]));
  },
);

test("the end of a JPEG's embedded preview is not taken for its own", async () => {
  const photo = await cameraPhoto(600, 400);
  const preview = Buffer.from([0xff, 0xe2, 0, 6, 0xff, 0xd8, 0xff, 0xd9]);
  const withPreview = Buffer.concat([photo.subarray(0, 2), preview, photo.subarray(2)]);
  expect(await verdictOn(withPreview)).toBe("whole");
  expect(await verdictOn(withPreview.subarray(0, -100))).toBe("cutOff");
});
