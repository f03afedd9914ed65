import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";

import { ChildPage } from "@/src/components/ChildPage";
import { EarlyStartNotice } from "@/src/components/EarlyStartNotice";
import { NewChristmasOffer } from "@/src/components/NewChristmasOffer";
import { PageFrame } from "@/src/components/PageFrame";
import { BatchProgress } from "@/src/components/pictures/BatchProgress";
import { SealedNotice } from "@/src/components/SealedNotice";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { EMPTY_DRAFT } from "@/src/domain/letters/draftEdits";
import { sealObstacle, sheetOfDraft } from "@/src/domain/letters/sheet";
import { useIsSealOnDisk } from "@/src/hooks/useLetters";
import { usePostbox, usePostboxPart } from "@/src/hooks/usePostbox";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { sealLetter } from "@/src/store/actions/letterActions";
import { useIsAddingPhotos } from "@/src/store/pictures/photoBatchStore";
import { useToday } from "@/src/store/todayStore";

import { SealCeremony } from "./components/ceremony/SealCeremony";
import { Keepsake } from "./components/keepsake/Keepsake";
import { ReviewAdvice } from "./components/ReviewAdvice";

export function ReviewScreen({ route }: StaticScreenProps<{ postboxId: string }>) {
  const { postboxId } = route.params;
  const navigation = useNavigation();
  const postbox = usePostbox(postboxId);
  const wishes = usePostboxPart(postboxId, "wishes");
  const draft = usePostboxPart(postboxId, "draft");
  const isOnDisk = useIsSealOnDisk(postboxId);
  const today = useToday();
  // Going back from an early start can make the postbox Sealed too, and that is no ceremony.
  const [sealingSeason, setSealingSeason] = useState<number>();
  const isAddingPhotos = useIsAddingPhotos(postboxId);
  const { run, isBusy } = useSingleAction();
  if (!postbox || !wishes || draft === undefined) return null;

  const letter = sheetOfDraft(postbox, draft, wishes);
  if (isOnDisk && sealingSeason === postbox.season) {
    const toCountdown = StackActions.popTo("ChildHub", { postboxId, screen: "Countdown" });
    return (
      <PageFrame fixed>
        <SealCeremony
          letter={letter}
          postbox={postbox}
          onDone={() => navigation.dispatch(toCountdown)}
        />
      </PageFrame>
    );
  }

  const obstacle = sealObstacle(letter, isAddingPhotos, today);
  const isWriting = postbox.status === "writing";
  const seal = () => {
    setSealingSeason(postbox.season);
    return sealLetter(postboxId);
  };
  return (
    <ChildPage
      postbox={postbox}
      title="Review and seal"
      fixed
      footer={
        <>
          <BatchProgress postboxId={postboxId} />
          <ActionButton
            label="Seal"
            icon="email-seal-outline"
            tone="berry"
            disabled={isBusy || !isWriting || obstacle !== undefined}
            onPress={() => run(seal)}
          />
        </>
      }
    >
      <Keepsake
        letter={letter}
        postbox={postbox}
        source={{ postboxId }}
        above={
          <>
            <SealedNotice postboxId={postboxId} />
            <EarlyStartNotice />
            {isWriting && <NewChristmasOffer postboxId={postboxId} />}
            {isWriting && obstacle?.cause !== "season" && (
              <ReviewAdvice
                problem={obstacle?.cause === "letter" ? obstacle.message : undefined}
                isEmpty={letter.body === ""}
                postbox={postbox}
                draft={draft ?? EMPTY_DRAFT}
                wishes={wishes}
              />
            )}
          </>
        }
      />
    </ChildPage>
  );
}
