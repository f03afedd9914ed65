import { NavigationContainer } from "@react-navigation/native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { ChildHub } from "./ChildHub";
import { FamilyStack } from "./FamilyStack";

// Naming an import is what evaluates its module: see metro.config.js.
const NEEDED_BY_FIRST_TAP = [
  () => NavigationContainer,
  () => FamilyStack,
  () => ChildHub,
  () => useSharedValue,
  () => GestureDetector,
  () => DraggableFlatList,
];

const GAP_MS = 60;

/** Readies the large libraries while the child is still choosing, with gaps for a tap to get in. */
export function warmUp() {
  const timers = NEEDED_BY_FIRST_TAP.map((evaluate, step) =>
    setTimeout(evaluate, (step + 1) * GAP_MS),
  );
  return () => timers.forEach(clearTimeout);
}
