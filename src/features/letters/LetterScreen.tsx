import { ChildPage } from "@/src/components/ChildPage";
import { OnceSeen } from "@/src/components/OnceSeen";
import { SealedNotice } from "@/src/components/SealedNotice";
import { sheetOfDraft } from "@/src/domain/letters/sheet";
import type { Postbox } from "@/src/domain/records";
import { useIsDraftUnreadable, useIsSealOnDisk } from "@/src/hooks/useLetters";
import { usePostboxPart } from "@/src/hooks/usePostbox";
import { useKeptLetter } from "@/src/hooks/useSealedLetter";

import { Keepsake } from "./components/keepsake/Keepsake";
import { LETTER_PAGE, LetterEditor } from "./components/LetterEditor";
import { UnreadableLetter } from "./components/UnreadableLetter";

type Props = { postbox: Postbox };

export function LetterScreen({ postbox }: Props) {
  const isOnDisk = useIsSealOnDisk(postbox.id);
  if (postbox.status === "writing") return <Draft postbox={postbox} />;
  return (
    <OnceSeen>
      {isOnDisk ? <KeptLetter postbox={postbox} /> : <UnsavedLetter postbox={postbox} />}
    </OnceSeen>
  );
}

function Draft({ postbox }: Props) {
  const draft = usePostboxPart(postbox.id, "draft");
  if (useIsDraftUnreadable(postbox.id)) return <Unreadable postbox={postbox} />;
  if (draft === undefined) return <ChildPage {...LETTER_PAGE} postbox={postbox} />;
  return <LetterEditor postbox={postbox} saved={draft} />;
}

function KeptLetter({ postbox }: Props) {
  const kept = useKeptLetter(postbox.id);
  if (kept === null) return <Unreadable postbox={postbox} />;
  return (
    <ChildPage {...LETTER_PAGE} postbox={postbox} fixed>
      {kept && (
        <Keepsake
          letter={kept.letter}
          postbox={postbox}
          source={{ letterKey: kept.letterKey }}
          above={<SealedNotice postboxId={postbox.id} />}
        />
      )}
    </ChildPage>
  );
}

/** Sealed, but waiting for the disk: it has no wax yet. */
function UnsavedLetter({ postbox }: Props) {
  const draft = usePostboxPart(postbox.id, "draft") ?? null;
  const wishes = usePostboxPart(postbox.id, "wishes") ?? [];
  return (
    <ChildPage {...LETTER_PAGE} postbox={postbox} fixed>
      <Keepsake
        letter={sheetOfDraft(postbox, draft, wishes)}
        postbox={postbox}
        source={{ postboxId: postbox.id }}
      />
    </ChildPage>
  );
}

function Unreadable({ postbox }: Props) {
  return (
    <ChildPage {...LETTER_PAGE} postbox={postbox}>
      <UnreadableLetter postboxId={postbox.id} />
    </ChildPage>
  );
}
