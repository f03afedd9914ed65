import type { StaticScreenProps } from "@react-navigation/native";

import { ParentPage } from "@/src/components/ParentPage";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Notice } from "@/src/components/ui/Notice";
import { momentLabel } from "@/src/domain/dateLabels";
import { usePostbox } from "@/src/hooks/usePostbox";
import { useSealedLetter } from "@/src/hooks/useSealedLetter";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { sendCopy } from "@/src/store/actions/sealedLetterActions";

import { EmailLog } from "./components/EmailLog";
import { Keepsake } from "./components/keepsake/Keepsake";

export function SealedLetterScreen({ route }: StaticScreenProps<{ letterKey: string }>) {
  const { letterKey } = route.params;
  const letter = useSealedLetter(letterKey);
  const postbox = usePostbox(letter?.postboxId);
  const { run, isBusy } = useSingleAction();

  if (!letter || !postbox) {
    return (
      <ParentPage title="Sealed letter">
        {letter === null && (
          <Notice message="This letter could not be read. What was stored has been kept." />
        )}
      </ParentPage>
    );
  }
  return (
    <ParentPage
      title="Sealed letter"
      subtitle={momentLabel(letter.sealedAt)}
      fixed
      footer={
        <ActionButton
          label="Send Copy"
          icon="send-outline"
          disabled={isBusy}
          onPress={() => run(() => sendCopy(letterKey))}
        />
      }
    >
      <Keepsake
        letter={letter}
        postbox={postbox}
        source={{ letterKey }}
        isParents
        above={letter.emailLog.length > 0 && <EmailLog entries={letter.emailLog} />}
      />
    </ParentPage>
  );
}
