import { writeToCache } from "./fileSystem";
import { codedError, isAndroid, phone, systemSheet } from "./phone";

export const UIImagePickerPreferredAssetRepresentationMode = { Current: "current" };

function resultFor(photo) {
  if (photo instanceof Error) throw photo;
  if (photo === null) return { canceled: true, assets: null };
  // The size can be 0, and Android names a HEIC file .jpeg.
  return {
    canceled: false,
    assets: [{ uri: writeToCache("ImagePicker", "jpeg", photo), width: 0, height: 0 }],
  };
}

export async function launchImageLibraryAsync(options) {
  if (
    options.quality !== 1 ||
    options.allowsEditing ||
    options.preferredAssetRepresentationMode !== "current"
  ) {
    throw new Error("These options make the picker decode the photo at full size.");
  }
  // iOS shows the picker inside the app, with no change of state.
  return systemSheet(async () => resultFor(await phone.photo), null);
}

export async function requestCameraPermissionsAsync() {
  if (phone.cameraPermission === "undetermined") {
    await systemSheet(() => (phone.cameraPermission = phone.allowsCamera ? "granted" : "denied"));
  }
  return { granted: phone.cameraPermission === "granted", status: phone.cameraPermission };
}

export async function launchCameraAsync(options) {
  if (phone.cameraPermission !== "granted") {
    throw codedError(isAndroid ? "ERR_USER_REJECTED_PERMISSIONS" : "ERR_MISSING_CAMERA_PERMISSION");
  }
  return launchImageLibraryAsync(options);
}

export async function getPendingResultAsync() {
  const photo = isAndroid ? phone.pendingPhoto : null;
  phone.pendingPhoto = null;
  return photo && resultFor(photo);
}
