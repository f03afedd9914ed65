import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "./App";
import { openFamily } from "./src/store/lifecycle/launch";

void preventAutoHideAsync();
// Once per process: Android can mount the app again while writes are still waiting.
void openFamily();
registerRootComponent(App);
