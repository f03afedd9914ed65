import { useNavigation } from "@react-navigation/native";

import { ParentPage } from "@/src/components/ParentPage";
import { PostboxAvatar } from "@/src/components/PostboxAvatar";
import { STATUS_LOOKS } from "@/src/components/postboxStatus";
import { REMINDER_LOOKS } from "@/src/components/reminderLooks";
import { InkText } from "@/src/components/ui/InkText";
import { Notice } from "@/src/components/ui/Notice";
import { OptionCard } from "@/src/components/ui/OptionCard";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { seasonAt } from "@/src/domain/christmasDates";
import { fullFamilyProblem, refuseIf } from "@/src/domain/inputRules";
import { countInWords } from "@/src/domain/text";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { useFamily } from "@/src/store/familyStore";
import { lockParentMode } from "@/src/store/parentGate";
import { attempt } from "@/src/store/toastStore";
import { useToday } from "@/src/store/todayStore";

import { askToDeleteAllData, askToStartChristmas } from "./familyQuestions";

export function ParentDashboardScreen() {
  const navigation = useNavigation();
  const postboxes = useFamily((family) => family.postboxes);
  const letterIndex = useFamily((family) => family.letterIndex);
  const { currentSeason, reminderMode } = useFamily((family) => family.settings);
  const hasChristmasPassed = seasonAt(useToday()) > currentSeason;
  const { run } = useSingleAction();

  const lock = () => {
    lockParentMode();
    navigation.goBack();
  };
  const startPostbox = () => {
    refuseIf(fullFamilyProblem(postboxes.length));
    navigation.navigate("PostboxForm", {});
  };

  return (
    <ParentPage
      title="Parent Dashboard"
      subtitle={`Christmas ${currentSeason}`}
      trailing={<RoundButton label="Lock" icon="lock-outline" onPress={lock} />}
    >
      {hasChristmasPassed && (
        <Notice
          tone="gold"
          icon="pine-tree-variant-outline"
          message={`Christmas ${currentSeason} is over. Start the next one whenever your family is ready.`}
        />
      )}
      {postboxes.map((postbox) => {
        const { label, tone } = STATUS_LOOKS[postbox.status];
        const letters = letterIndex.filter(({ postboxId }) => postboxId === postbox.id);
        return (
          <OptionCard
            key={postbox.id}
            title={postbox.nickname}
            detail={`${label} · ${countInWords(letters.length, "letter")} kept`}
            tone={tone}
            picture={<PostboxAvatar postbox={postbox} />}
            onPress={() => navigation.navigate("PostboxDetail", { postboxId: postbox.id })}
          />
        );
      })}
      <OptionCard
        title="Create Postbox"
        detail="One for each child"
        icon="plus"
        onPress={() => attempt(startPostbox)}
      />
      <InkText look="strong" role="heading">
        For the whole family
      </InkText>
      <OptionCard
        title="Reminders"
        detail={REMINDER_LOOKS[reminderMode].detail}
        icon="bell-outline"
        tone="gold"
        onPress={() => navigation.navigate("Reminders")}
      />
      <OptionCard
        title="Start Next Christmas"
        detail={`Open every postbox for ${currentSeason + 1}`}
        icon="pine-tree-variant-outline"
        tone="pine"
        onPress={() => run(() => askToStartChristmas(currentSeason + 1))}
      />
      <OptionCard
        title="Delete All Data"
        detail="Remove everything from this device"
        icon="trash-can-outline"
        tone="berry"
        onPress={() => run(askToDeleteAllData)}
      />
    </ParentPage>
  );
}
