import type { Tone } from "@/constants/theme";
import type { Postbox } from "@/src/domain/records";

export const STATUS_LOOKS: Record<Postbox["status"], { label: string; tone: Tone }> = {
  writing: { label: "Writing", tone: "primary" },
  sealed: { label: "Sealed", tone: "pine" },
};
