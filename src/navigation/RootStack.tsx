import { DefaultTheme, NavigationContainer, type InitialState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";

import { usePalette } from "@/src/components/ui/themed";
import { PostboxPickerScreen } from "@/src/features/postboxes/PostboxPickerScreen";
import { WelcomeScreen } from "@/src/features/setup/WelcomeScreen";
import { useFamily } from "@/src/store/familyStore";
import { useParentGate } from "@/src/store/parentGate";

import { later } from "./loadLater";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

const ChildHub = later((all) => all.ChildHub);
const WishEditor = later((all) => all.WishEditorScreen);
const Pictures = later((all) => all.PictureViewerScreen);
const Review = later((all) => all.ReviewScreen);
const ParentGuard = later((all) => all.ParentGuard);
const ParentDashboard = later((all) => all.ParentDashboardScreen);
const PostboxForm = later((all) => all.PostboxFormScreen);
const PostboxDetail = later((all) => all.PostboxDetailScreen);
const DeletePostbox = later((all) => all.DeletePostboxScreen);
const SealedLetter = later((all) => all.SealedLetterScreen);
const Reminders = later((all) => all.RemindersScreen);

/** What lies over the picker at the start: setup's second step, or a wish that was cut off. */
function startingState(): InitialState | undefined {
  const { interruptedWish, postboxes } = useFamily.getState();
  const over = (...routes: InitialState["routes"]) => ({ routes: [{ name: "Picker" }, ...routes] });
  if (interruptedWish) {
    const { postboxId, wishId } = interruptedWish;
    return over(
      { name: "ChildHub", params: { postboxId } },
      { name: "WishEditor", params: { postboxId, wishId, startWith: "interruptedPick" } },
    );
  }
  const hasJustSetUp = postboxes.length === 0 && useParentGate.getState().session !== null;
  return hasJustSetUp ? over({ name: "PostboxForm", params: { isSetupStep: true } }) : undefined;
}

/** There is no linking, so no address, history entry or notification leads to any screen. */
function FamilyStack() {
  const palette = usePalette();
  const [initialState] = useState(startingState);
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Picker" component={PostboxPickerScreen} />
        <Stack.Screen name="ChildHub" component={ChildHub} />
        <Stack.Screen name="WishEditor" component={WishEditor} />
        <Stack.Screen name="Pictures" component={Pictures} />
        <Stack.Screen name="Review" component={Review} />
        <Stack.Group screenLayout={({ children }) => <ParentGuard>{children}</ParentGuard>}>
          <Stack.Screen name="ParentDashboard" component={ParentDashboard} />
          <Stack.Screen name="PostboxForm" component={PostboxForm} />
          <Stack.Screen name="PostboxDetail" component={PostboxDetail} />
          <Stack.Screen name="DeletePostbox" component={DeletePostbox} />
          <Stack.Screen name="SealedLetter" component={SealedLetter} />
          <Stack.Screen name="ParentPictures" component={Pictures} />
          <Stack.Screen name="Reminders" component={Reminders} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootStack() {
  const isSetUp = useFamily((family) => family.settings.setupComplete);
  return isSetUp ? <FamilyStack /> : <WelcomeScreen />;
}
