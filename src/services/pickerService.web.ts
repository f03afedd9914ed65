import { PictureProblem } from "@/src/domain/pictureProblems";

import type * as Phone from "./pickerService";

export const wouldCameraAsk: typeof Phone.wouldCameraAsk = async () => false;

// Expo's browser picker judges a file by its name, and loads it once more to measure it.
export const pickPhotos: typeof Phone.pickPhotos = (source, most) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      multiple: source === "library" && most > 1,
      hidden: true,
    });
    if (source === "camera") input.setAttribute("capture", "environment");
    input.onchange = input.oncancel = () => {
      input.remove();
      // Without its type, which comes from the name, a file is decoded by its bytes alone.
      resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file.slice())));
    };
    document.body.append(input);
    input.click();
  });

export const takeInterruptedPhotos: typeof Phone.takeInterruptedPhotos = () =>
  Promise.reject(new PictureProblem("lost"));
