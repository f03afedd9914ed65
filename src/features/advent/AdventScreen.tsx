import { StyleSheet, View } from "react-native";

import scenes from "@/assets/art/scenes.json";
import { space } from "@/constants/theme";
import { ChildPage } from "@/src/components/ChildPage";
import { Artwork } from "@/src/components/ui/Artwork";
import { canOpenDoor, dayOfDecember } from "@/src/domain/christmasDates";
import type { AdventContent, Postbox } from "@/src/domain/records";
import { usePostboxPart } from "@/src/hooks/usePostbox";
import { showDialog } from "@/src/store/dialogStore";
import { openDoor } from "@/src/store/doorActions";
import { attempt, hideToast, showToast } from "@/src/store/toastStore";
import { useToday } from "@/src/store/todayStore";

import adventContent from "./adventContent.json";
import { AdventDoor, type DoorState } from "./components/AdventDoor";

const DOORS = adventContent as AdventContent[];

const TYPE_TITLES: Record<AdventContent["type"], string> = {
  activity: "Something to do",
  kindness: "A kind idea",
  joke: "A festive joke",
};

function knock(postboxId: string, { day, type, text }: AdventContent) {
  if (!openDoor(postboxId, day)) {
    showToast(`Opens on ${day} December`);
    return false;
  }
  hideToast();
  void showDialog({
    illustration: <Artwork source={scenes[type]} width={72} />,
    title: TYPE_TITLES[type],
    message: text,
    choices: [],
    dismissLabel: "Close",
  });
  return true;
}

export function AdventScreen({ postbox }: { postbox: Postbox }) {
  const today = useToday();
  const opened = usePostboxPart(postbox.id, "openedDoors");
  const stateOf = (day: number): DoorState => {
    if (opened?.includes(day)) return "opened";
    return canOpenDoor(day, today) ? "ready" : "locked";
  };
  return (
    <ChildPage postbox={postbox} title="Advent calendar" aboveTabs>
      <View style={styles.grid}>
        {DOORS.map((door) => (
          <AdventDoor
            key={door.day}
            day={door.day}
            state={stateOf(door.day)}
            isToday={door.day === dayOfDecember(today)}
            picture={scenes[door.type]}
            onKnock={() => attempt(() => knock(postbox.id, door))}
          />
        ))}
      </View>
    </ChildPage>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
