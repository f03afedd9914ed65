import { StyleSheet, View } from "react-native";

import { space } from "@/constants/theme";
import { OpenSettingsButton } from "@/src/components/OpenSettingsButton";
import { ParentPage } from "@/src/components/ParentPage";
import { REMINDER_LOOKS } from "@/src/components/reminderLooks";
import { InkText } from "@/src/components/ui/InkText";
import { Notice } from "@/src/components/ui/Notice";
import { OptionCard } from "@/src/components/ui/OptionCard";
import { reminderDates, seasonAt } from "@/src/domain/christmasDates";
import { REMINDER_MODES } from "@/src/domain/records";
import { useAreRemindersBlocked } from "@/src/hooks/useAreRemindersBlocked";
import { deliveryCaveat } from "@/src/services/reminderService";
import { chooseReminders } from "@/src/store/actions/reminderActions";
import { useFamily } from "@/src/store/familyStore";
import { useToday } from "@/src/store/todayStore";
import { attempt } from "@/src/store/ui/toastStore";

export function RemindersScreen() {
  const chosen = useFamily((family) => family.settings.reminderMode);
  const isDenied = useAreRemindersBlocked();
  const today = useToday();
  const hasNoneLeft = chosen !== "off" && reminderDates(chosen, today).length === 0;
  return (
    <ParentPage title="Reminders">
      {isDenied && (
        <Notice message="Notifications are switched off for this app, so no reminder will arrive.">
          <OpenSettingsButton />
        </Notice>
      )}
      <InkText ink="muted">A nudge to open the Advent calendar, from 1 to 24 December.</InkText>
      <View role="radiogroup" aria-label="How often" style={styles.choices}>
        {REMINDER_MODES.map((mode) => (
          <OptionCard
            key={mode}
            {...REMINDER_LOOKS[mode]}
            tone={mode === chosen ? "pine" : "primary"}
            isChosen={mode === chosen}
            onPress={() => attempt(() => chooseReminders(mode))}
          />
        ))}
      </View>
      {hasNoneLeft && (
        <Notice
          icon="information-outline"
          message={`No ${chosen === "weekly" ? "Sunday" : "evening"} is left before Christmas this year. The next reminders are in December ${seasonAt(today) + 1}.`}
        />
      )}
      {deliveryCaveat !== null && (
        <Notice tone="primary" icon="information-outline" message={deliveryCaveat} />
      )}
    </ParentPage>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.md },
});
