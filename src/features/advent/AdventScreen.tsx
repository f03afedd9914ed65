import { StyleSheet, View } from "react-native";

import scenes from "@/assets/art/scenes.json";
import { space } from "@/constants/theme";
import { ChildPage } from "@/src/components/ChildPage";
import { NewChristmasOffer } from "@/src/components/NewChristmasOffer";
import { Artwork } from "@/src/components/ui/Artwork";
import { dayOfDecember } from "@/src/domain/christmasDates";
import { doorsOpenAt, doorState } from "@/src/domain/doors";
import type { AdventContent, Postbox } from "@/src/domain/records";
import { usePostboxPart } from "@/src/hooks/usePostbox";
import { openDoor } from "@/src/store/actions/doorActions";
import { useToday } from "@/src/store/todayStore";
import { showDialog } from "@/src/store/ui/dialogStore";
import { attempt, hideToast, showToast } from "@/src/store/ui/toastStore";

import adventContent from "./adventContent.json";
import { AdventDoor } from "./components/AdventDoor";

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
  const opened = doorsOpenAt(today, usePostboxPart(postbox.id, "doors") ?? null);
  return (
    <ChildPage postbox={postbox} title="Advent calendar" aboveTabs>
      <NewChristmasOffer />
      <View style={styles.grid}>
        {DOORS.map((door) => (
          <AdventDoor
            key={door.day}
            day={door.day}
            state={doorState(door.day, postbox.season, opened, today)}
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
