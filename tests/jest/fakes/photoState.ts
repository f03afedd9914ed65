/** The part of the pretend phone that picks and decodes photos. */
export const newPhotoState = () => ({
  /** What the picker returns: bytes, a list of them, an Error, a promise of these, or null. */
  photo: null,
  /** What Android still has after restarting the app behind the picker. Nearly always nothing. */
  pendingPhoto: null,
  /** Android's module sets this for a pick, and a restart behind the picker leaves it set. */
  isPickerOpen: false,
  pickersShown: 0,
  /** "denied" is for good: the system does not ask again. */
  cameraPermission: "undetermined",
  /** The camera needs this too before Android 10. */
  storagePermission: "granted",
  allowsCamera: true,
  undecodableTypes: [],
  encodesEmptyFiles: false,
  encodesShortFiles: false,
  liveImageRefs: new Set(),
  /** The longest side, and the most pixels, of any decode. */
  largestBitmap: 0,
  mostBitmapPixels: 0,
  /** Decoded pictures alive at once: now, and at the most. */
  livePixels: 0,
  peakPixels: 0,
  imageCacheClears: 0,
});
