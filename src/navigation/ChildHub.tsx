import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { StaticScreenProps } from "@react-navigation/native";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";

import { AdventScreen } from "@/src/features/advent/AdventScreen";
import { CountdownScreen } from "@/src/features/countdown/CountdownScreen";
import { LetterScreen } from "@/src/features/letters/LetterScreen";
import { SealFirstScreen } from "@/src/features/postboxes/SealFirstScreen";
import { WishListScreen } from "@/src/features/wishes/WishListScreen";
import { usePostbox } from "@/src/hooks/usePostbox";
import { hasSealedThisSeason, useFamily } from "@/src/store/familyStore";

import { tabOptions, useTabBarOptions } from "./tabBarLook";

const TABS = [
  { name: "Wishes", icon: "gift-outline", getScreen: () => WishListScreen, needsSeal: false },
  { name: "Letter", icon: "email-outline", getScreen: () => LetterScreen, needsSeal: false },
  { name: "Countdown", icon: "weather-night", getScreen: () => CountdownScreen, needsSeal: true },
  { name: "Calendar", icon: "calendar-star", getScreen: () => AdventScreen, needsSeal: true },
] as const;

type TabName = (typeof TABS)[number]["name"];

// Already so on phones. In a browser it hides the other tabs, which a keyboard could still reach.
if (Platform.OS === "web") enableScreens();

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

export function ChildHub({ route }: StaticScreenProps<{ postboxId: string; screen?: TabName }>) {
  const postbox = usePostbox(route.params.postboxId);
  const hasSealed = useFamily((family) => postbox && hasSealedThisSeason(family, postbox));
  const barOptions = useTabBarOptions();
  if (!postbox) return null;

  return (
    <Tabs.Navigator backBehavior="none" screenOptions={barOptions}>
      {TABS.map(({ name, icon, getScreen, needsSeal }) => {
        const isLocked = needsSeal && !hasSealed;
        return (
          <Tabs.Screen
            key={name}
            name={name}
            options={({ navigation }) =>
              tabOptions(name, icon, isLocked, () => navigation.navigate(name))
            }
          >
            {({ navigation }) => {
              if (isLocked) {
                const write = () => navigation.navigate("Letter");
                return <SealFirstScreen postbox={postbox} title={name} onWrite={write} />;
              }
              const Screen = getScreen();
              return <Screen postbox={postbox} />;
            }}
          </Tabs.Screen>
        );
      })}
    </Tabs.Navigator>
  );
}
