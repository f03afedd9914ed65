import { Refusal } from "./refusal";

export const MAX_PICTURE_BYTES = 100 * 1024 * 1024;
export const MAX_PICTURE_PIXELS = 250_000_000;

const MESSAGES = {
  cameraRefused: "The camera is switched off for this app. A grown-up can allow it in Settings.",
  libraryRefused: "Photos are switched off for this app. A grown-up can allow them in Settings.",
  noCamera: "The camera would not open on this device. Try choosing a picture.",
  notFetched:
    "That photo could not be fetched. If it is kept in the cloud, connect to the internet and try again.",
  empty: "That file is empty. Try another picture.",
  notAPicture: "That file is not a picture. Try another one.",
  cutOff: "Part of that picture is missing, as if it did not finish downloading. Try another one.",
  tooManyBytes: "That picture is over 100 MB, which is too big. Try a smaller one.",
  tooManyPixels: "That picture is over 250 megapixels, which is too big. Try a smaller one.",
  unreadable: "This device cannot read that kind of picture. A screenshot of it will work.",
  unreadableHeic: "This device cannot read that HEIC picture. A screenshot of it will work.",
  diskFull: "This device is full, so there is no room for the picture. A grown-up can make space.",
  notSaved: "That picture could not be saved. Try again, or try a screenshot of it.",
  missing: "This picture is no longer on this device. You can choose another.",
};

export type PictureProblemKind = keyof typeof MESSAGES;

export class PictureProblem extends Refusal {
  readonly kind: PictureProblemKind;

  constructor(kind: PictureProblemKind, cause?: unknown) {
    super(MESSAGES[kind], { cause });
    this.kind = kind;
  }

  get isPermissionRefusal() {
    return this.kind === "cameraRefused" || this.kind === "libraryRefused";
  }
}
