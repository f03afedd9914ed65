import { useNavigation } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { NamePhotosScreen } from "@/src/features/letters/NamePhotosScreen";
import { ReviewScreen } from "@/src/features/letters/ReviewScreen";
import { SealedLetterScreen } from "@/src/features/letters/SealedLetterScreen";
import { DeletePostboxScreen } from "@/src/features/parent/DeletePostboxScreen";
import { ParentDashboardScreen } from "@/src/features/parent/ParentDashboardScreen";
import { PostboxDetailScreen } from "@/src/features/parent/PostboxDetailScreen";
import { PictureViewerScreen } from "@/src/features/pictures/PictureViewerScreen";
import { PostboxFormScreen } from "@/src/features/postboxes/PostboxFormScreen";
import { PostboxPickerScreen } from "@/src/features/postboxes/PostboxPickerScreen";
import { RemindersScreen } from "@/src/features/reminders/RemindersScreen";
import { PrivacyScreen } from "@/src/features/setup/PrivacyScreen";
import { WelcomeScreen } from "@/src/features/setup/WelcomeScreen";
import { WishEditorScreen } from "@/src/features/wishes/WishEditorScreen";

import { ChildHub } from "./ChildHub";
import { ChildSide } from "./ChildSide";
import { ParentGuard } from "./ParentGuard";
import type { Routes } from "./routes";

const Stack = createNativeStackNavigator<Routes>();

// iOS 26 swipes back from anywhere, which would fight the crop frame and the picture viewer.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function Picker() {
  const navigation = useNavigation();
  return (
    <PostboxPickerScreen
      onPostbox={(postboxId) => navigation.navigate("ChildHub", { postboxId })}
      onParent={() => navigation.navigate("ParentDashboard")}
    />
  );
}

/** With `getComponent` and inlined requires, a screen's code is evaluated when it first opens. */
export function FamilyStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Group screenLayout={({ children }) => <ChildSide>{children}</ChildSide>}>
        <Stack.Screen name="Picker" component={Picker} />
        <Stack.Screen name="ChildHub" getComponent={() => ChildHub} />
        <Stack.Screen name="WishEditor" getComponent={() => WishEditorScreen} />
        <Stack.Screen name="Pictures" getComponent={() => PictureViewerScreen} />
        <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
        <Stack.Screen name="NamePhotos" getComponent={() => NamePhotosScreen} />
      </Stack.Group>
      <Stack.Group screenLayout={({ children }) => <ParentGuard>{children}</ParentGuard>}>
        <Stack.Screen name="ParentDashboard" getComponent={() => ParentDashboardScreen} />
        <Stack.Screen name="PostboxForm" getComponent={() => PostboxFormScreen} />
        <Stack.Screen name="PostboxDetail" getComponent={() => PostboxDetailScreen} />
        <Stack.Screen name="DeletePostbox" getComponent={() => DeletePostboxScreen} />
        <Stack.Screen name="SealedLetter" getComponent={() => SealedLetterScreen} />
        <Stack.Screen name="ParentPictures" getComponent={() => PictureViewerScreen} />
        <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
