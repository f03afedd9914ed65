import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";

import { ChildPage } from "@/src/components/ChildPage";
import { NewChristmasOffer } from "@/src/components/NewChristmasOffer";
import { PageFrame } from "@/src/components/PageFrame";
import { BatchProgress } from "@/src/components/pictures/BatchProgress";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { letterProblem } from "@/src/domain/inputRules";
import { useIsSealOnDisk } from "@/src/hooks/useLetters";
import { usePostbox, usePostboxPart } from "@/src/hooks/usePostbox";
import { useIsSeasonOver } from "@/src/hooks/useSeason";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { sealLetter } from "@/src/store/actions/letterActions";
import { useIsAddingPhotos } from "@/src/store/pictures/photoBatchStore";

import { SealCeremony } from "./components/ceremony/SealCeremony";
import { Keepsake, sheetOfDraft } from "./components/keepsake/Keepsake";
import { ReviewAdvice } from "./components/ReviewAdvice";

export function ReviewScreen({ route }: StaticScreenProps<{ postboxId: string }>) {
  const { postboxId } = route.params;
  const navigation = useNavigation();
  const postbox = usePostbox(postboxId);
  const wishes = usePostboxPart(postboxId, "wishes");
  const draft = usePostboxPart(postboxId, "draft");
  const isOnDisk = useIsSealOnDisk(postboxId);
  const isSeasonOver = useIsSeasonOver();
  const isAddingPhotos = useIsAddingPhotos(postboxId);
  const { run, isBusy } = useSingleAction();
  if (!postbox || !wishes || draft === undefined) return null;

  const letter = sheetOfDraft(postbox, draft, wishes);
  if (isOnDisk) {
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

  const problem = letterProblem(letter.body);
  const isWriting = postbox.status === "writing";
  const isReady = isWriting && !isSeasonOver && !isAddingPhotos && problem === undefined;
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
            disabled={isBusy || !isReady}
            onPress={() => run(() => sealLetter(postboxId))}
          />
        </>
      }
    >
      <Keepsake
        letter={letter}
        postbox={postbox}
        source={{ postboxId }}
        above={
          isWriting &&
          (isSeasonOver ? (
            <NewChristmasOffer postboxId={postboxId} />
          ) : (
            <ReviewAdvice
              problem={problem}
              isEmpty={letter.body === ""}
              postboxId={postboxId}
              draft={draft}
              wishes={wishes}
            />
          ))
        }
      />
    </ChildPage>
  );
}
