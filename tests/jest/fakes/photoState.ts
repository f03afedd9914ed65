/** The part of the pretend phone that picks and decodes photos. */
export const newPhotoState = () => ({
  /** The bytes that the picker returns, an Error to throw, a promise of either, or null. */
  photo: null,
  pendingPhoto: null,
  cameraPermission: "undetermined",
  allowsCamera: true,
  undecodableTypes: [],
  encodesEmptyFiles: false,
  liveImageRefs: new Set(),
  largestBitmap: 0,
  imageCacheClears: 0,
});
