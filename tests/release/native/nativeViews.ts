/** What native views do once mounted: refuse bad props, and report layouts, loads and scrolls. */
import { imageSize } from "image-size";

import { isScroller, SCREEN } from "./layout";
import { isAndroid, phone } from "../../jest/fakes/phone";

export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SLIDE_MS = 350;

/** Each names props on which the view's Kotlin throws. */
const ANDROID_REFUSALS = {
  RNGestureHandlerRootView: ({ moduleId }) =>
    typeof moduleId !== "number" && "Tried to access a non-existent registry",
  RCTText: ({ fontSize }) => fontSize <= 0 && "FontSize should be a positive value",
};

export const isPicture = ({ name }) => name.includes("ExpoImage");

/** `uri` is an address, or the id of a picture in memory. */
function loadPicture(tree, view, uri) {
  if (typeof uri === "number" && !phone.liveImageRefs.has(tree.sharedImages[uri - 1]))
    tree.loop.faults.push("An image view was given a picture that had been released.");
  if (!String(uri).startsWith("file:")) return;
  const bytes = phone.files.get(uri.replace(phone.container, ""));
  view.loadedAddress = bytes?.length ? uri : null;
  if (!view.loadedAddress) return tree.send(view, "topError", { error: "No such file" });
  const { width, height } = imageSize(bytes);
  tree.send(view, "topLoad", { cacheType: "none", source: { url: uri, width, height } });
}

export function scrollTo(tree, view, y) {
  const contentSize = view.node.children[0].view.frame;
  view.scrolled = Math.max(0, Math.min(y, contentSize.height - view.frame.height));
  tree.send(view, "topScroll", {
    contentOffset: { x: 0, y: view.scrolled },
    contentInset: { top: 0, right: 0, bottom: 0, left: 0 },
    contentSize,
    layoutMeasurement: view.frame,
    zoomScale: 1,
  });
}

function slide(tree, from, to) {
  const tell = (leaving, coming) => {
    if (from && tree.views.has(from.tag)) tree.send(from, leaving);
    if (tree.views.has(to.tag)) tree.send(to, coming);
  };
  tell("topWillDisappear", "topWillAppear");
  tree.loop.post(() => tell("topDisappear", "topAppear"), from ? SLIDE_MS : 0, "native");
}

function update(tree, view, tolerated) {
  const { node, frame, mounted = {} } = view;
  const { name, props } = node;
  const place = Object.values(frame).join();
  const source = isPicture(node) ? (props.source?.[0]?.uri ?? props.source) : undefined;
  const topScreen = name === "RNSScreenStack" ? node.children.at(-1)?.view : undefined;
  view.mounted = { place, source, topScreen };

  const refusal = isAndroid && !tolerated.includes(name) && ANDROID_REFUSALS[name]?.(props);
  if (refusal) tree.loop.faults.push(`${name} would throw: ${refusal}`);
  if (props.onLayout && place !== mounted.place) tree.send(view, "topLayout", { layout: frame });
  if (source && source !== mounted.source) loadPicture(tree, view, source);
  if (topScreen && topScreen !== mounted.topScreen) slide(tree, mounted.topScreen, topScreen);
  if (name === "RNCSafeAreaProvider" && !mounted.place)
    tree.send(view, "topInsetsChange", { insets: INSETS, frame: { x: 0, y: 0, ...SCREEN } });
}

/** `tolerated` names views whose refusals pass, for timing a build that a phone would not run. */
export function runNativeViews(tree, tolerated) {
  let mountedCommits = 0;
  tree.loop.afterTask = () => {
    if (mountedCommits === tree.commits) return;
    mountedCommits = tree.commits;
    tree.layOutIfChanged();
    for (const view of tree.views.values()) update(tree, view, tolerated);
  };
  tree.onCommand = (view, command, parts) => {
    const obey = () => {
      if (!tree.views.has(view.tag) || !isScroller(view.node)) return;
      if (command === "scrollTo") scrollTo(tree, view, parts[1]);
      if (command === "scrollToEnd") scrollTo(tree, view, Infinity);
    };
    tree.loop.post(obey, 0, "native");
  };
}
