import { Notice } from "@/src/components/ui/Notice";
import { SEALED_MESSAGE } from "@/src/store/familyStore";

export function SealedNotice() {
  return <Notice tone="pine" icon="lock-outline" message={SEALED_MESSAGE} />;
}
