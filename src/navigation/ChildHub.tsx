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

import { HubTabBar } from "./HubTabBar";

const TABS = [
  { name: "Wishes", icon: "gift-outline", Screen: WishListScreen, needsSeal: false },
  { name: "Letter", icon: "email-outline", Screen: LetterScreen, needsSeal: false },
  { name: "Countdown", icon: "weather-night", Screen: CountdownScreen, needsSeal: true },
  { name: "Calendar", icon: "calendar-star", Screen: AdventScreen, needsSeal: true },
] as const;

type TabName = (typeof TABS)[number]["name"];

// Already so on phones. In a browser it hides the other tabs, which a keyboard could still reach.
if (Platform.OS === "web") enableScreens();

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

export function ChildHub({ route }: StaticScreenProps<{ postboxId: string; screen?: TabName }>) {
  const postbox = usePostbox(route.params.postboxId);
  const hasSealed = useFamily((family) => postbox && hasSealedThisSeason(family, postbox));
  if (!postbox) return null;
  const tabs = TABS.map((tab) => ({ ...tab, isLocked: tab.needsSeal && !hasSealed }));

  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <HubTabBar {...bar} tabs={tabs} />}
    >
      {tabs.map(({ name, Screen, isLocked }) => (
        <Tabs.Screen key={name} name={name}>
          {({ navigation }) =>
            isLocked ? (
              <SealFirstScreen
                postbox={postbox}
                title={name}
                onWrite={() => navigation.navigate("Letter")}
              />
            ) : (
              <Screen postbox={postbox} />
            )
          }
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
