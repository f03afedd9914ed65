import { StackActions, useNavigation, type StaticScreenProps } from "@react-navigation/native";

import { ChildPage } from "@/src/components/ChildPage";
import { PageFrame } from "@/src/components/PageFrame";
import { ActionButton } from "@/src/components/ui/ActionButton";
import { Notice } from "@/src/components/ui/Notice";
import { WishReading } from "@/src/components/wishes/WishReading";
import { letterProblem } from "@/src/domain/inputRules";
import { tidyParagraphs } from "@/src/domain/text";
import { usePostbox, usePostboxPart } from "@/src/hooks/usePostbox";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { sealLetter } from "@/src/store/letterActions";
import { useWriteQueue } from "@/src/store/persistence/writeQueue";

import { LetterSheet } from "./components/LetterSheet";
import { SealCeremony } from "./components/SealCeremony";

export function ReviewScreen({ route }: StaticScreenProps<{ postboxId: string }>) {
  const { postboxId } = route.params;
  const navigation = useNavigation();
  const postbox = usePostbox(postboxId);
  const wishes = usePostboxPart(postboxId, "wishes");
  const draft = usePostboxPart(postboxId, "draft");
  const isSealed = postbox?.status === "sealed";
  const isOnDisk = useWriteQueue((queue) => isSealed && queue.waiting.length === 0);
  const { run, isBusy } = useSingleAction();
  if (!postbox || !wishes || draft === undefined) return null;

  if (isOnDisk) {
    const toCountdown = StackActions.popTo("ChildHub", { postboxId, screen: "Countdown" });
    return (
      <PageFrame>
        <SealCeremony onDone={() => navigation.dispatch(toCountdown)} />
      </PageFrame>
    );
  }

  const problem = letterProblem(draft);
  return (
    <ChildPage
      postbox={postbox}
      title="Review and seal"
      fixed
      footer={
        <ActionButton
          label="Seal"
          icon="email-seal-outline"
          tone="berry"
          disabled={problem !== undefined || isBusy || isSealed}
          onPress={() => run(() => sealLetter(postboxId))}
        />
      }
    >
      <WishReading
        wishes={wishes}
        above={[
          problem === undefined ? (
            <Notice
              key="advice"
              tone="primary"
              icon="shield-account-outline"
              message="Read it with a grown-up, then seal it together."
            />
          ) : (
            <Notice key="problem" message={problem} />
          ),
          <LetterSheet
            key="letter"
            body={tidyParagraphs(draft)}
            nickname={postbox.nickname}
            season={postbox.season}
          />,
        ]}
      />
    </ChildPage>
  );
}
