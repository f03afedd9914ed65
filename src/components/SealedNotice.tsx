import { SEALED_MESSAGE } from "@/src/store/familyStore";

import { Notice } from "./ui/Notice";

export function SealedNotice() {
  return <Notice tone="pine" icon="lock-outline" message={SEALED_MESSAGE} />;
}
