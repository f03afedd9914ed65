import type * as Phone from "./pickerService";

// Expo's browser picker judges a file by its name, and loads it once more to measure it.
export const pickPhoto: typeof Phone.pickPhoto = (source) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: "image/*",
      hidden: true,
    });
    if (source === "camera") input.setAttribute("capture", "environment");
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      // Without its type, which comes from the name, the file is decoded by its bytes alone.
      resolve(file ? URL.createObjectURL(file.slice()) : null);
    };
    document.body.append(input);
    input.click();
  });

export const takeInterruptedPhoto: typeof Phone.takeInterruptedPhoto = async () => null;
