import type { Tone } from "@/constants/theme";
import type { GlyphName } from "@/src/components/ui/Glyph";
import type { PhotoSource } from "@/src/services/pickerService";

export type PictureSource = PhotoSource | "toys";

type SourceLook = {
  source: PictureSource;
  icon: GlyphName;
  tone: Tone;
  label: string;
  startLabel: string;
};

export const PICTURE_SOURCES: SourceLook[] = [
  {
    source: "library",
    icon: "image-outline",
    tone: "pine",
    label: "Choose a picture",
    startLabel: "Start with a picture",
  },
  {
    source: "camera",
    icon: "camera-outline",
    tone: "berry",
    label: "Take a photo",
    startLabel: "Start with the camera",
  },
  {
    source: "toys",
    icon: "teddy-bear",
    tone: "gold",
    label: "Pick a toy",
    startLabel: "Start with a toy",
  },
];
