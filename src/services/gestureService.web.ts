import { InteractionManager } from "react-native-web";

import type * as Phone from "./gestureService";

/**
 * A list draws its next rows in idle time, and Chromium grants none while a finger is down. Given
 * a deadline, it uses a timer as a phone does.
 */
export const startGestures: typeof Phone.startGestures = () =>
  void InteractionManager.setDeadline(16);
