import { ChildPage } from "@/src/components/ChildPage";
import { OnceSeen } from "@/src/components/OnceSeen";
import { SealedNotice } from "@/src/components/SealedNotice";
import { Notice } from "@/src/components/ui/Notice";
import type { Postbox } from "@/src/domain/records";
import { useIsDraftUnreadable, useIsSealOnDisk } from "@/src/hooks/useLetters";
import { usePostboxPart } from "@/src/hooks/usePostbox";
import { useKeptLetter } from "@/src/hooks/useSealedLetter";

import { Keepsake } from "./components/keepsake/Keepsake";
import { LETTER_PAGE, LetterEditor } from "./components/LetterEditor";

type Props = { postbox: Postbox };

export function LetterScreen({ postbox }: Props) {
  return postbox.status === "sealed" ? (
    <OnceSeen>
      <KeptLetter postbox={postbox} />
    </OnceSeen>
  ) : (
    <Draft postbox={postbox} />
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
  const isOnDisk = useIsSealOnDisk(postbox.id);
  if (kept === null && isOnDisk) return <Unreadable postbox={postbox} />;
  return (
    <ChildPage {...LETTER_PAGE} postbox={postbox} fixed>
      {kept && isOnDisk && (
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

function Unreadable({ postbox }: Props) {
  return (
    <ChildPage {...LETTER_PAGE} postbox={postbox}>
      <Notice message="Your letter could not be read just now. Go back and open your postbox again." />
    </ChildPage>
  );
}
