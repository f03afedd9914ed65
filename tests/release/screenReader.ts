/** What a person could find on the screen, by the names that a screen reader gives. */
import { textOf } from "./native/layout";

const isHidden = ({ props }) =>
  props.display === "none" ||
  props.activityState === 0 ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === "no-hide-descendants";

const isModal = ({ name, props }) => name === "RCTModalHostView" || props.accessibilityViewIsModal;

function shownBelow(node, shown = []) {
  if (isHidden(node)) return shown;
  shown.push(node);
  const children = node.name === "RNSScreenStack" ? node.children.slice(-1) : node.children;
  for (const child of children) shownBelow(child, shown);
  return shown;
}

export const shownNodes = (tree) => shownBelow(tree.root);

/** A dialog keeps touches from what is behind it. */
export function reachableNodes(tree) {
  const shown = shownNodes(tree);
  const dialog = shown.findLast(isModal);
  return dialog ? shownBelow(dialog) : shown;
}

export const isField = ({ name }) => name.includes("TextInput");

export const roleOf = (node) =>
  isField(node) ? "textbox" : (node.props.role ?? node.props.accessibilityRole);

export const nameOf = (node) =>
  node.props.accessibilityLabel || (roleOf(node) ? textOf(node) : undefined);

export const matches = (text, wanted) =>
  text !== undefined && (wanted instanceof RegExp ? wanted.test(text) : text === wanted);

export const textsIn = (nodes) => nodes.filter(({ name }) => name === "RCTText").map(textOf);

/** What Android may say of its own accord, on top of what the app announces. */
export const liveRegions = (tree) =>
  shownNodes(tree)
    .filter(({ props }) => (props.accessibilityLiveRegion ?? "none") !== "none")
    .map(textOf);
