import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect } from "react";

import { ParentPage } from "@/src/components/ParentPage";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Notice } from "@/src/components/ui/Notice";
import { renderWishLink } from "@/src/components/wishes/WishLink";
import { WishReading } from "@/src/components/wishes/WishReading";
import { momentLabel } from "@/src/domain/dateLabels";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { useFamily } from "@/src/store/familyStore";
import { useIsParentMode } from "@/src/store/parentGate";
import { openSealedLetter, sendCopy } from "@/src/store/sealedLetterActions";
import { attempt } from "@/src/store/toastStore";

import { EmailLog } from "./components/EmailLog";
import { LetterSheet } from "./components/LetterSheet";

export function SealedLetterScreen({ route }: StaticScreenProps<{ letterKey: string }>) {
  const { letterKey } = route.params;
  const letter = useFamily((family) => family.letters[letterKey]);
  const isParentMode = useIsParentMode();
  const { run, isBusy } = useSingleAction();

  useEffect(() => {
    if (isParentMode) void attempt(() => openSealedLetter(letterKey));
  }, [isParentMode, letterKey]);

  if (!letter) {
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
      title={`${letter.nickname}'s letter`}
      subtitle={`Sealed ${momentLabel(letter.sealedAt)}`}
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
      <WishReading
        wishes={letter.wishSnapshot}
        renderLink={renderWishLink}
        above={[
          <LetterSheet
            key="letter"
            body={letter.body}
            nickname={letter.nickname}
            season={letter.season}
          />,
          ...(letter.emailLog.length > 0 ? [<EmailLog key="log" entries={letter.emailLog} />] : []),
        ]}
      />
    </ParentPage>
  );
}
