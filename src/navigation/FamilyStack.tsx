import {
  DefaultTheme,
  NavigationContainer,
  useNavigation,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { GoBack } from "@/src/components/PageHeader";
import { usePalette } from "@/src/components/ui/themed";
import { ReviewScreen } from "@/src/features/letters/ReviewScreen";
import { SealedLetterScreen } from "@/src/features/letters/SealedLetterScreen";
import { DeletePostboxScreen } from "@/src/features/parent/DeletePostboxScreen";
import { ParentDashboardScreen } from "@/src/features/parent/ParentDashboardScreen";
import { PostboxDetailScreen } from "@/src/features/parent/PostboxDetailScreen";
import { PictureViewerScreen } from "@/src/features/pictures/PictureViewerScreen";
import { PostboxFormScreen } from "@/src/features/postboxes/PostboxFormScreen";
import { PostboxPickerScreen } from "@/src/features/postboxes/PostboxPickerScreen";
import { RemindersScreen } from "@/src/features/reminders/RemindersScreen";
import { WishEditorScreen } from "@/src/features/wishes/WishEditorScreen";

import { ChildHub } from "./ChildHub";
import { ParentGuard } from "./ParentGuard";
import type { Route, Routes } from "./routes";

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

/** There is no linking, so no address, history entry or notification leads to any screen. */
export function FamilyStack({ overPicker }: { overPicker: Route[] }) {
  const palette = usePalette();
  const container = useNavigationContainerRef();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
  return (
    <GoBack value={() => container.goBack()}>
      <NavigationContainer
        ref={container}
        theme={theme}
        initialState={{ routes: [{ name: "Picker" }, ...overPicker] }}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Picker" component={Picker} />
          <Stack.Screen name="ChildHub" component={ChildHub} />
          <Stack.Screen name="WishEditor" component={WishEditorScreen} />
          <Stack.Screen name="Pictures" component={PictureViewerScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Group screenLayout={({ children }) => <ParentGuard>{children}</ParentGuard>}>
            <Stack.Screen name="ParentDashboard" component={ParentDashboardScreen} />
            <Stack.Screen name="PostboxForm" component={PostboxFormScreen} />
            <Stack.Screen name="PostboxDetail" component={PostboxDetailScreen} />
            <Stack.Screen name="DeletePostbox" component={DeletePostboxScreen} />
            <Stack.Screen name="SealedLetter" component={SealedLetterScreen} />
            <Stack.Screen name="ParentPictures" component={PictureViewerScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </NavigationContainer>
    </GoBack>
  );
}
