import type * as Real from "expo-image-picker";

import { writeToCache } from "./fileSystem";
import { codedError, isAndroid, phone, systemSheet } from "./phone";

export const UIImagePickerPreferredAssetRepresentationMode = { Current: "current" };

const CANCELLED = { canceled: true, assets: null } as const;

function resultFor(picked, most = Infinity): Real.ImagePickerResult {
  if (picked === null) return CANCELLED;
  // One photo that cannot be fetched fails the whole pick, and the copies before it stay.
  const assets = [picked]
    .flat()
    .slice(0, most)
    .map((photo) => {
      if (photo instanceof Error) throw photo;
      // The size can be 0, and Android names a HEIC file .jpeg.
      return { uri: writeToCache("ImagePicker", "jpeg", photo), width: 0, height: 0 };
    });
  return { canceled: false, assets };
}

export const launchImageLibraryAsync: typeof Real.launchImageLibraryAsync = async (options) => {
  if (
    options.quality !== 1 ||
    options.allowsEditing ||
    options.preferredAssetRepresentationMode !== "current"
  ) {
    throw new Error("These options make the picker decode the photo at full size.");
  }
  if (options.allowsMultipleSelection && !options.orderedSelection) {
    throw new Error("Without orderedSelection the photos come in no promised order.");
  }
  const most = options.allowsMultipleSelection ? options.selectionLimit || Infinity : 1;
  try {
    if (isAndroid && phone.isPickerOpen) return CANCELLED;
    phone.isPickerOpen = true;
    phone.pickersShown += 1;
    // iOS shows the picker inside the app, with no change of state.
    return await systemSheet(async () => resultFor(await phone.photo, most), null);
  } finally {
    phone.isPickerOpen = false;
  }
};

const permission = (status): Real.PermissionResponse => ({
  status,
  granted: status === "granted",
  canAskAgain: status !== "denied",
  expires: "never",
});

async function askFor(name) {
  if (phone[name] === "undetermined") {
    await systemSheet(() => (phone[name] = phone.allowsCamera ? "granted" : "denied"));
  }
  return permission(phone[name]);
}

export const getCameraPermissionsAsync: typeof Real.getCameraPermissionsAsync = async () =>
  permission(phone.cameraPermission);

export const getMediaLibraryPermissionsAsync: typeof Real.getMediaLibraryPermissionsAsync =
  async () => permission(phone.storagePermission);

export const requestCameraPermissionsAsync: typeof Real.requestCameraPermissionsAsync = () =>
  askFor("cameraPermission");

export const launchCameraAsync: typeof Real.launchCameraAsync = async (options) => {
  if (phone.cameraPermission !== "granted" || !(await askFor("storagePermission")).granted) {
    throw codedError(isAndroid ? "ERR_USER_REJECTED_PERMISSIONS" : "ERR_MISSING_CAMERA_PERMISSION");
  }
  return launchImageLibraryAsync(options);
};

export const getPendingResultAsync: typeof Real.getPendingResultAsync = async () => {
  const photo = isAndroid ? phone.pendingPhoto : null;
  phone.pendingPhoto = null;
  return photo && resultFor(photo);
};
