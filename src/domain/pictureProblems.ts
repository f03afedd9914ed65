import { Refusal } from "./refusal";
import { joinWithAnd } from "./text";

export const MAX_PICTURE_BYTES = 100 * 1024 * 1024;
export const MAX_PICTURE_PIXELS = 250_000_000;

const MESSAGES = {
  cameraRefused: "The camera is switched off for this app. A grown-up can allow it in Settings.",
  libraryRefused: "Photos are switched off for this app. A grown-up can allow them in Settings.",
  noCamera: "The camera would not open on this device. Try choosing a picture.",
  notFetched:
    "That photo could not be fetched. If it is kept in the cloud, connect to the internet and try again.",
  empty: "That file is empty. Try another picture.",
  lost: "The app closed before your picture arrived, so it was lost. Please get it again.",
  notAPicture: "That file is not a picture that this device can read. Try another one.",
  tooManyBytes: "That picture is over 100 MB, which is too big. Try a smaller one.",
  tooManyPixels: "That picture is over 250 megapixels, which is too big. Try a smaller one.",
  unreadable: "This device could not read that picture. Try a screenshot of it.",
  unreadableHeic: "This device could not read that HEIC picture. Try a screenshot of it.",
  diskFull: "This device is full, so there is no room for the picture. A grown-up can make space.",
  notSaved: "That picture could not be saved. Try again, or try a screenshot of it.",
  missing: "This picture is no longer on this device. You can choose another.",
};

type PictureProblemKind = keyof typeof MESSAGES;

export class PictureProblem extends Refusal {
  readonly kind: PictureProblemKind;

  constructor(kind: PictureProblemKind, cause?: unknown) {
    super(MESSAGES[kind], { cause });
    this.kind = kind;
  }
}

export const isPermissionRefusal = (problem: Refusal | undefined) =>
  problem instanceof PictureProblem && ["cameraRefused", "libraryRefused"].includes(problem.kind);

const MOST_PLACES_LISTED = 5;

/** One line for each cause, with the places of the photos that it struck. */
export function failureReport(failures: { place: number; message: string }[]) {
  const lineFor = (cause: string) => {
    const places = failures.flatMap(({ place, message }) => (message === cause ? `${place}` : []));
    if (places.length > MOST_PLACES_LISTED) return `${places.length} pictures: ${cause}`;
    return `${places.length > 1 ? "Pictures" : "Picture"} ${joinWithAnd(places)}: ${cause}`;
  };
  return [...new Set(failures.map(({ message }) => message))].map(lineFor).join("\n");
}
