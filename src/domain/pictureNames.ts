const FILE_NAME = /^[\w-]+\.webp$/;
const THUMBNAIL_ENDING = ".thumb.webp";

export const pictureFileName = (id: string) => `${id}.webp`;

/** False for a built-in toy, which has no file. */
export const isPictureFile = (path: string | null | undefined): path is string =>
  typeof path === "string" && FILE_NAME.test(path);

export const thumbnailOf = (picture: string) => picture.replace(/\.webp$/, THUMBNAIL_ENDING);

export const withThumbnails = (pictures: string[]) =>
  pictures.flatMap((picture) => [picture, thumbnailOf(picture)]);

/** The pictures that a folder listing holds, counting one whose thumbnail alone is left. */
export const picturesInFolder = (files: string[]) =>
  [...new Set(files.map((file) => file.replace(THUMBNAIL_ENDING, ".webp")))].filter(isPictureFile);

/** Searches stored text without parsing it, so a damaged record still protects its pictures. */
export function picturesMentionedIn(storedText: string) {
  // Each piece but the last ends in a name. A pattern is ten times slower without a JIT.
  const pieces = storedText.split(".webp").slice(0, -1);
  const ids = new Set(pieces.map((piece) => piece.slice(piece.lastIndexOf('"') + 1)));
  return Array.from(ids, pictureFileName).filter(isPictureFile);
}
