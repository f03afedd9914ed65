import * as fc from "fast-check";

import * as geometry from "@/src/domain/pictureFraming";
import { originalSideFor } from "@/src/domain/pictureSizes";
import { cropWithin, isSameTrim } from "@/src/domain/pictureTrim";

const SEEDED = { seed: 11, numRuns: 300 };

const side = fc.integer({ min: 1, max: 16_384 });
const picture = fc.record({ width: side, height: side });
const between = (min, max) => fc.double({ min, max, noNaN: true });
const framing = fc.record({
  quarterTurns: fc.nat(3),
  shape: fc.constantFrom("whole", "square", "wide", "tall"),
  zoom: between(1, geometry.MOST_ZOOM),
  centre: fc.record({ x: between(-1, 2), y: between(-1, 2) }),
});

const forEveryFraming = (check) => fc.assert(fc.property(framing, picture, check), SEEDED);

test("a turn keeps what was framed", () =>
  forEveryFraming((before, size) => {
    const after = geometry.trimOf(geometry.withTurn(before), size);
    const { frame, quarterTurns } = geometry.trimOf(before, size);
    expect(isSameTrim(after, { frame, quarterTurns: (quarterTurns + 1) % 4 })).toBe(true);
  }));

test("a framing comes back from the screen as it went", () =>
  forEveryFraming((shown, size) => {
    const read = geometry.withShift(shown, size, 300, geometry.shiftOf(shown, size, 300));
    expect(isSameTrim(geometry.trimOf(read, size), geometry.trimOf(shown, size))).toBe(true);
  }));

test("a crop is never empty and never overhangs", () =>
  forEveryFraming((shown, size) => {
    const { originX, originY, width, height } = cropWithin(
      geometry.trimOf(shown, size).frame,
      size,
    );
    const margins = [
      originX,
      originY,
      size.width - originX - width,
      size.height - originY - height,
    ];
    expect(Math.min(...margins, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
  }));

test("no original is decoded to more than 4096 by 4096 pixels' worth", () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 60_000 }), side, (width, height) => {
      const scale = Math.min(1, originalSideFor({ width, height }) / Math.max(width, height));
      expect(width * height * scale ** 2).toBeLessThanOrEqual(4096 ** 2 + 1);
    }),
    SEEDED,
  ));

test.each([
  [{ width: 4032, height: 3024 }, 4096],
  [{ width: 1170, height: 9000 }, 9000],
  [{ width: 8064, height: 6048 }, 4032],
  [{ width: 16_320, height: 12_240 }, 4080],
  [undefined, 4096],
])("an original of %j is decoded within %i", (stated, longest) => {
  expect(originalSideFor(stated)).toBe(longest);
});
