import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerOptions,
  type ImagePickerResult,
} from "expo-image-picker";
import { Platform } from "react-native";

import { PictureProblem } from "@/src/domain/pictureProblems";

import { behindOwnSheet, onLosingFocus } from "./appStateService";

export type PhotoSource = "library" | "camera";

// With these three the picker copies the file as it is, instead of decoding it at full size.
const UNTOUCHED: ImagePickerOptions = {
  mediaTypes: ["images"],
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
};

const ANDROID_10 = 29;

function problemFrom(error: unknown, source: PhotoSource) {
  const code = error instanceof Error && "code" in error ? String(error.code) : "";
  const wasRefused = code.includes("PERMISSION");
  if (wasRefused) return new PictureProblem(`${source}Refused`);
  return new PictureProblem(source === "camera" ? "noCamera" : "notFetched", error);
}

/** Whether opening the camera now would raise one of the system's permission questions. */
export async function wouldCameraAsk() {
  const needed = [await getCameraPermissionsAsync()];
  if (Platform.OS === "android" && Platform.Version < ANDROID_10) {
    needed.push(await getMediaLibraryPermissionsAsync(true));
  }
  return needed.some(({ granted, canAskAgain }) => !granted && canAskAgain);
}

const addressesIn = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

/**
 * After restarting the app behind the picker, Android's module still takes it for open, and
 * answers the next call with "cancelled" without showing anything. That call clears its mistake.
 */
async function openPicker(launch: () => Promise<ImagePickerResult>) {
  let hasShown = Platform.OS !== "android";
  const stopWatching = onLosingFocus(() => (hasShown = true));
  const result = await behindOwnSheet(launch).finally(stopWatching);
  return result.canceled && !hasShown ? behindOwnSheet(launch) : result;
}

/** The addresses of cache copies, in the order picked; none if the person backed out. */
export async function pickPhotos(source: PhotoSource, most: number) {
  // The system's library picker needs no permission.
  if (source === "camera" && !(await behindOwnSheet(requestCameraPermissionsAsync)).granted) {
    throw new PictureProblem("cameraRefused");
  }
  const several = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: most };
  const launch = () =>
    source === "camera"
      ? launchCameraAsync(UNTOUCHED)
      : launchImageLibraryAsync({ ...UNTOUCHED, ...(most > 1 && several) });
  try {
    return addressesIn(await openPicker(launch));
  } catch (error) {
    throw problemFrom(error, source);
  }
}

/** What was picked just before Android restarted the app, which it seldom still has. */
export async function takeInterruptedPhotos() {
  const result = await getPendingResultAsync().catch(() => null);
  const addresses = result && "assets" in result ? addressesIn(result) : [];
  if (addresses.length === 0) throw new PictureProblem("lost");
  return addresses;
}
