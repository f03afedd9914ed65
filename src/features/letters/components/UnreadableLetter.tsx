import { Notice } from "@/src/components/ui/Notice";
import { useIsKeptLetterDamaged } from "@/src/hooks/useSealedLetter";

const DAMAGED =
  "Your sealed letter got damaged. Ask a grown-up to unlock your list, then seal it again.";
const NOT_READ = "Your letter could not be read just now. Go back and open your postbox again.";

/** Stands in for a child's draft or sealed letter, and says what can help. */
export function UnreadableLetter({ postboxId }: { postboxId: string }) {
  return <Notice message={useIsKeptLetterDamaged(postboxId) ? DAMAGED : NOT_READ} />;
}
