/** Compares the screens that have been shown with those that the app's own navigators list. */
import { shownNodes } from "./screenReader";

const listed = new Set();
const opened = new Set();

function sceneAround(fiber) {
  const { route, navigation } = fiber.memoizedProps ?? {};
  return route && navigation ? { route, navigation } : sceneAround(fiber.return);
}

export function noteScreens(tree) {
  for (const { view } of shownNodes(tree).filter(({ name }) => name === "RNSScreen")) {
    const { routeNames, routes, index } = sceneAround(view.handle).navigation.getState();
    for (const name of routeNames) listed.add(name);
    opened.add(routes[index].name);
  }
}

export const screensNeverOpened = () =>
  listed.size === 0 ? ["all of them"] : [...listed].filter((name) => !opened.has(name));
