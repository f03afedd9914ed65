import type { Tone } from "@/constants/theme";
import { useIsSealOnDisk } from "@/src/hooks/useLetters";
import { usePostbox } from "@/src/hooks/usePostbox";

const STATUS_LOOKS = {
  writing: { label: "Writing", tone: "primary" },
  unsaved: { label: "Not saved yet", tone: "berry" },
  sealed: { label: "Sealed", tone: "pine" },
} satisfies Record<string, { label: string; tone: Tone }>;

export function useStatusLook(postboxId: string) {
  const isWriting = usePostbox(postboxId)?.status !== "sealed";
  const isOnDisk = useIsSealOnDisk(postboxId);
  if (isWriting) return STATUS_LOOKS.writing;
  return isOnDisk ? STATUS_LOOKS.sealed : STATUS_LOOKS.unsaved;
}
