import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
} from "expo-image-picker";

import { PictureProblem } from "@/src/domain/pictureProblems";

import { behindOwnSheet } from "./appStateService";

export type PhotoSource = "library" | "camera";

// With these three the picker copies the file as it is, instead of decoding it at full size.
const UNTOUCHED: ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

function problemFrom(error: unknown, source: PhotoSource) {
  const code = error instanceof Error && "code" in error ? String(error.code) : "";
  const wasRefused = code.includes("PERMISSION");
  if (wasRefused) return new PictureProblem(`${source}Refused`);
  return new PictureProblem(source === "camera" ? "noCamera" : "notFetched", error);
}

/** The address of a cache copy of the photo, or null if the person backed out. */
export async function pickPhoto(source: PhotoSource) {
  // The system's library picker needs no permission.
  if (source === "camera" && !(await behindOwnSheet(requestCameraPermissionsAsync)).granted) {
    throw new PictureProblem("cameraRefused");
  }
  const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const { assets } = await behindOwnSheet(() => launch(UNTOUCHED));
    return assets?.[0]?.uri ?? null;
  } catch (error) {
    throw problemFrom(error, source);
  }
}

/** The photo picked just before Android restarted the app. It is handed over once. */
export async function takeInterruptedPhoto() {
  const result = await getPendingResultAsync().catch((error: unknown) => {
    throw problemFrom(error, "library");
  });
  return result && "assets" in result ? (result.assets?.[0]?.uri ?? null) : null;
}
