import { useNavigation } from "@react-navigation/native";

import { EarlyStartNotice } from "@/src/components/EarlyStartNotice";
import { NewChristmasOffer } from "@/src/components/NewChristmasOffer";
import { ParentPage } from "@/src/components/ParentPage";
import { REMINDER_LOOKS } from "@/src/components/reminderLooks";
import { InkText } from "@/src/components/ui/InkText";
import { OptionCard } from "@/src/components/ui/OptionCard";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { fullFamilyProblem, refuseIf } from "@/src/domain/inputRules";
import { seasonAfter } from "@/src/domain/seasons";
import { useAreRemindersBlocked } from "@/src/hooks/useAreRemindersBlocked";
import { useSingleAction } from "@/src/hooks/useSingleAction";
import { deleteAllData } from "@/src/store/actions/familyDeletion";
import { askToStartChristmas } from "@/src/store/actions/seasonQuestion";
import { useFamily } from "@/src/store/familyStore";
import { lockParentMode } from "@/src/store/parentGate";
import { useToday } from "@/src/store/todayStore";
import { confirmLoss } from "@/src/store/ui/dialogStore";
import { attempt } from "@/src/store/ui/toastStore";

import { PostboxCard } from "./components/PostboxCard";

async function askToDeleteAllData() {
  const message =
    "Every postbox, wish, sealed letter, picture and reminder will be deleted from this device. This cannot be undone.";
  if (await confirmLoss("Delete all data?", message, "Delete everything")) await deleteAllData();
}

export function ParentDashboardScreen() {
  const navigation = useNavigation();
  const postboxes = useFamily((family) => family.postboxes);
  const { currentSeason, reminderMode } = useFamily((family) => family.settings);
  const nextSeason = seasonAfter(currentSeason, useToday());
  const areRemindersBlocked = useAreRemindersBlocked();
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
      <NewChristmasOffer />
      <EarlyStartNotice />
      {postboxes.map((postbox) => (
        <PostboxCard
          key={postbox.id}
          postbox={postbox}
          onPress={() => navigation.navigate("PostboxDetail", { postboxId: postbox.id })}
        />
      ))}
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
        detail={
          areRemindersBlocked
            ? "Off: notifications are switched off for this app"
            : REMINDER_LOOKS[reminderMode].detail
        }
        icon={areRemindersBlocked ? "bell-off-outline" : "bell-outline"}
        tone="gold"
        onPress={() => navigation.navigate("Reminders")}
      />
      <OptionCard
        title="Start Next Christmas"
        detail={`Open every postbox for ${nextSeason}`}
        icon="pine-tree-variant-outline"
        tone="pine"
        onPress={() => run(() => askToStartChristmas())}
      />
      <OptionCard
        title="Privacy"
        detail="What is kept, and where"
        icon="shield-lock-outline"
        onPress={() => navigation.navigate("Privacy")}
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
